/** From Home, enters a Pix and presses Review. */
async function enterPix(app, pixKey, amount) {
  const { t } = app;
  await app.pressButton(t('home.shortcuts.transfer'));
  await app.fillField(t('transfer.pixKey'), pixKey);
  await app.pressButton(t('common.continue'));
  await app.fillField(t('common.amount'), amount);
  await app.pressButton(t('common.review'));
}

module.exports = { enterPix };
