const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');
const { enterAmount, enterPix, enterPixKey, fillWireAccount, openWires } = require('../support/transferFlow');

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

test('pix code from another institution', async ({ app, dev, page }) => {
  const { t } = app;
  const brCode =
    '00020126410014br.gov.bcb.pix0119fazenda@example.com52040000530398654071170.005802BR5913Fulano de Tal6008BRASILIA62070503***63046841';
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
  await enterPixKey(app, brCode.slice(0, -10));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'pix-code-1-incomplete');
  await app.fillField(t('transfer.pixKey'), brCode);
  await app.pressButton(t('common.continue'));
  await expect(app.getText(t('transfer.checkCharge'))).toBeVisible();
  await captureScreen(page, 'pix-code-2-amount');
  await app.pressButton(t('common.review'));
  await expect(app.getButton(t('confirmation.confirm'))).toBeVisible();
  await captureScreen(page, 'pix-code-3-review');
});

test('wire recipients', async ({ app, dev, page }) => {
  const { t } = app;
  await dev.sendRequest('PUT', '/clock/wire-window');
  await app.signIn(seededLogins.rancher);
  await openWires(app);
  await captureScreen(page, 'wire-1-recipients');
  await app.pressButton(new RegExp(`^${t('wire.scheduledTitle')}`));
  await captureScreen(page, 'wire-2-none-scheduled');
  await app.pressButton(t('wire.send'));
  await app.pressButton(t('bankAccount.bank'));
  await captureScreen(page, 'wire-3-banks');
});

test('scheduled wire', async ({ app, dev, page }) => {
  const { t } = app;
  const name = 'Cooperativa Agroindustrial dos Produtores do Vale do Araguaia';
  await dev.setTimeOfDay('17:10');
  await app.signIn(await dev.createCustomer({ balanceCents: 999_999_999_99 }));
  await fillWireAccount(app);
  await app.fillField(t('bankAccount.holder'), name);
  await app.fillField(t('bankAccount.branch'), '0812345');
  await app.pressButton(t('common.continue'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'wire-4-account');
  await app.fillField(t('bankAccount.branch'), '0812');
  await app.pressButton(t('common.continue'));
  await enterAmount(app, '999.999.999,99');
  await expect(app.getButton(t('confirmation.confirm'))).toBeVisible();
  await captureScreen(page, 'wire-5-review');
  await app.pressButton(t('confirmation.confirm'));
  await expect(app.getButton(t('common.done'))).toBeVisible();
  await captureScreen(page, 'wire-6-receipt');
  await app.pressButton(t('common.done'));
  await openWires(app);
  await expect(app.getText(t('wire.scheduledCount', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'wire-7-window-closed');
  await app.pressButton(new RegExp(`^${t('wire.scheduledTitle')}`));
  await captureScreen(page, 'wire-8-scheduled');
  await app.pressButton(t('wire.cancelSummary', { name }));
  await captureScreen(page, 'wire-9-cancel');
});
