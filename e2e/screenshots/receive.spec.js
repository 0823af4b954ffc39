const { expect, seededLogins, test } = require('../support/fixtures');
const { fillCharge, readEmailCode } = require('../support/receiveFlow');
const { captureScreen } = require('../support/screenshots');

test('receive', async ({ app, page }) => {
  const { t } = app;
  await app.signIn(seededLogins.rancher);
  await app.pressButton(t('home.shortcuts.receive'));
  await captureScreen(page, 'receive-1-overview');
  await app.getButton(t('receive.copyDetails')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'receive-2-wire-details');
  await app.pressButton(t('charges.seeAll'));
  await captureScreen(page, 'receive-3-charges');
  await app.pressButton(/^Bezerro desmamado/);
  await captureScreen(page, 'receive-4-charge-paid');
});

test('new charge', async ({ app, dev, page, context }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer({ legalName: 'Marta Albuquerque' }));
  await app.pressButton(t('home.shortcuts.receive'));
  await fillCharge(app, '4500', 'Aluguel do pasto');
  await captureScreen(page, 'receive-5-charge-form');
  await app.pressButton(t('charges.generate'));
  await expect(app.getButton(t('charges.copyCode'))).toBeVisible();
  await captureScreen(page, 'receive-6-charge-open');
  await app.pressButton(t('charges.cancel'));
  await captureScreen(page, 'receive-7-charge-cancel');
  await app.pressButton(t('charges.confirmCancellation'));
  await expect(app.getText(t('charges.headline.cancelled'))).toBeVisible();
  await captureScreen(page, 'receive-8-charge-cancelled');
  await app.pressButton(t('common.back'));
  await context.setOffline(true);
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await captureScreen(page, 'receive-9-offline');
});

test('pix keys', async ({ app, dev, page }) => {
  const { t } = app;
  const email = 'marta.albuquerque@fazenda.example';
  await app.signIn(await dev.createCustomer());
  await app.pressButton(t('home.shortcuts.receive'));
  await app.pressButton(t('pixKeys.add'));
  await captureScreen(page, 'pix-key-1-type');
  await app.pressButton(new RegExp(`^${t('pixKeys.type.email')}`));
  await app.fillField(t('pixKeys.type.email'), email);
  await captureScreen(page, 'pix-key-2-email');
  await app.pressButton(t('pixKeys.sendCode'));
  await expect(app.getText(t('pixKeys.codeQuestion'))).toBeVisible();
  await app.fillField(t('pixKeys.code'), await readEmailCode(dev, email));
  await captureScreen(page, 'pix-key-3-code');
  await app.pressButton(t('common.continue'));
  await expect(app.getButton(t('confirmation.confirm'))).toBeVisible();
  await captureScreen(page, 'pix-key-4-review');

  await app.restartApp('receive');
  await app.pressButton(/^CPF/);
  await captureScreen(page, 'pix-key-5-sheet');
  await app.pressButton(t('pixKeys.delete'));
  await captureScreen(page, 'pix-key-6-delete');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getText(t('pixKeys.none'))).toBeVisible();
  await captureScreen(page, 'pix-key-7-none');
});
