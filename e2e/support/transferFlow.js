/** From Home, enters a Pix and presses Review. */
async function enterPix(app, pixKey, amount) {
  await enterPixKey(app, pixKey);
  await enterAmount(app, amount);
}

/** From Home, enters a key or a BR Code and presses Continue. */
async function enterPixKey(app, pixKeyOrBrCode) {
  const { t } = app;
  await app.pressButton(t('home.shortcuts.transfer'));
  await app.fillField(t('transfer.pixKey'), pixKeyOrBrCode);
  await app.pressButton(t('common.continue'));
}

async function enterAmount(app, amount) {
  await app.fillField(app.t('common.amount'), amount);
  await app.pressButton(app.t('common.review'));
}

/** From Home, opens the wire side of Transfer. */
async function openWires(app) {
  await app.pressButton(app.t('home.shortcuts.transfer'));
  await app.chooseOption(app.t('transfer.type.ted'));
}

/** From Home, fills in an account of Sementes Horizonte at Sicredi. */
async function fillWireAccount(app) {
  const { t } = app;
  await openWires(app);
  await app.pressButton(t('wire.newRecipient'));
  await app.pressButton(t('bankAccount.bank'));
  await app.fillField(t('common.search'), 'sicredi');
  await app.chooseOption('748 · Sicredi');
  await app.getControl('textbox', t('common.search')).waitFor({ state: 'hidden' });
  await app.fillField(t('bankAccount.branch'), '812');
  await app.fillField(t('bankAccount.accountWithDigit'), '20.871-4');
  await app.fillField(t('bankAccount.holder'), 'Sementes Horizonte');
  await app.fillField(t('common.taxId'), '12345678000195');
}

/** From Home, enters a wire to Sementes Horizonte and presses Review. */
async function enterWire(app, amount) {
  await fillWireAccount(app);
  await app.pressButton(app.t('common.continue'));
  await enterAmount(app, amount);
}

/** From a review, confirms and returns to Home. */
async function confirmTransfer(app) {
  await app.pressButton(app.t('confirmation.confirm'));
  await app.pressButton(app.t('common.done'));
}

/** From Home, pays a BR Code that has an amount. */
async function payBrCode(app, brCode) {
  await enterPixKey(app, brCode);
  await app.pressButton(app.t('common.review'));
  await confirmTransfer(app);
}

module.exports = {
  confirmTransfer,
  enterAmount,
  enterPix,
  enterPixKey,
  enterWire,
  fillWireAccount,
  openWires,
  payBrCode,
};
