const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');
const { enterPix } = require('../support/transferFlow');

test('recent recipients', async ({ app, page }) => {
  await app.signIn(seededLogins.rancher);
  await app.pressButton(app.t('home.shortcuts.transfer'));
  await captureScreen(page, 'pix-1-recipient');
});

test('pix', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer({ legalName: 'Marta Albuquerque', balanceCents: 184_320_55 }));
  await enterPix(app, '(66) 99900-0142', '280000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'pix-2-refused');
  await app.fillField(t('common.amount'), '2800');
  await app.fillField(t('transfer.description'), 'Conserto da cerca');
  await captureScreen(page, 'pix-3-amount');
  await app.pressButton(t('common.review'));
  await expect(app.getButton(t('confirmation.confirm'))).toBeVisible();
  await captureScreen(page, 'pix-4-review');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen(page, 'pix-5-receipt');
});

test('pix with an unknown outcome', async ({ app, dev, page }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
  await enterPix(app, '(66) 99900-0142', '2800');
  await page.route(`${API_URL}/transfers`, (route) => route.fulfill({ status: 504 }));
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getText(t('confirmation.unknownTitle'))).toBeVisible();
  await captureScreen(page, 'pix-6-unknown');
  await app.restartApp();
  await captureScreen(page, 'pix-7-unknown-on-home');
  await app.pressButton(new RegExp(t('attempt.status.unknown')));
  await captureScreen(page, 'pix-8-attempt');
});
