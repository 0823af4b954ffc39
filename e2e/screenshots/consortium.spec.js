const {
  enterEmbeddedBid,
  enterInvoice,
  getCurrentPath,
  openDrawResult,
  openNewQuota,
} = require('../support/consortiumFlow');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

const LONG_SELLER_NAME = 'Agropecuária Nossa Senhora Aparecida do Vale do Araguaia S.A.';

/** Waits for a text, scrolls it into view and captures the screen. */
async function captureWithText(app, text, name) {
  await app.getText(text).last().scrollIntoViewIfNeeded();
  await captureScreen(app.page, `consortium-${name}`);
}

test('catalogue and joining', async ({ app, dev }) => {
  const { t } = app;
  await app.signIn(await dev.createCustomer({ legalName: 'Marta Albuquerque', balanceCents: 5_000_00 }));
  await app.restartApp('quotas');
  await captureWithText(app, t('quotas.emptyTitle'), 'join-1-empty');
  await app.pressButton(t('quotas.browseGroups'));
  await captureWithText(app, 'Recria 60', 'join-2-catalogue');
  await app.pressButton(/^Gado 100/);
  await captureWithText(app, t('groups.split.title'), 'join-3-group');
  await captureWithText(app, t('groups.explanation.buy.text'), 'join-4-group-explanation');

  const group = await dev.sendRequest('POST', '/groups');
  await app.restartApp(`groups/${group.id}`);
  await app.pressButton(t('groups.join'));
  await captureWithText(app, t('groups.firstInstalment'), 'join-5-review');
  await app.pressButton(t('groups.acceptContract'));
  await captureWithText(app, t('common.sharePdf'), 'join-6-contract');
});

test('seeded quotas', async ({ app }) => {
  const { t } = app;
  await app.signIn(seededLogins.rancher);
  await app.restartApp('quotas');
  await captureWithText(app, t('quotas.status.active'), 'quota-1-list');
  await app.pressButton(/^Gado 100/);
  await captureWithText(app, t('quotas.detailTitle'), 'quota-2-detail');
  await captureWithText(app, t('draws.commitmentHint'), 'quota-3-draws');
  await app.pressButton(/25%/);
  await captureWithText(app, t('draws.awards'), 'draw-1-not-awarded');
  await app.pressButton(t('draws.verify'));
  await captureWithText(app, t('draws.verificationResult.success'), 'draw-2-verified');
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(`^${t('instalments.title')}`));
  await captureWithText(app, t('instalments.filter.paid'), 'quota-4-instalments');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('quotaCancellation.title'));
  await captureWithText(app, t('quotaCancellation.refund'), 'quota-5-cancellation');
  await app.pressButton(t('common.back'));

  await enterEmbeddedBid(app, '35');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await captureScreen(app.page, 'consortium-bid-1-refused');
  await app.fillField(t('bids.pct'), '28');
  await expect(app.getText(/72.000/)).toBeVisible();
  await captureScreen(app.page, 'consortium-bid-2-simulator');
  await app.pressButton(t('bids.helpTitle'));
  await captureWithText(app, t('bids.help.free.text'), 'bid-3-help');

  await app.restartApp('quotas');
  await app.pressButton(t('letters.use'));
  await captureWithText(app, t('letters.available'), 'letter-1-summary');
  await app.waitUntilCacheIsStored();
  await app.disconnectApi();
  await app.restartApp('quotas');
  await captureWithText(app, t('offline.banner'), 'quota-6-offline');
});

test('bid and award', async ({ app, dev }) => {
  const { t } = app;
  const quota = await openNewQuota(app, dev, 'active');
  await enterEmbeddedBid(app, '30');
  await app.pressButton(t('bids.review'));
  await captureWithText(app, t('bids.ifItWins'), 'bid-4-review');
  await app.pressButton(t('bids.confirm'));
  await captureWithText(app, t('bids.placed'), 'bid-5-receipt');
  await app.restartApp(`quotas/${quota.id}`);
  await captureWithText(app, t('bids.withdraw'), 'bid-6-open');
  await app.pressButton(t('bids.withdraw'));
  await captureWithText(app, t('bids.withdrawTitle'), 'bid-7-withdrawal');
  await openDrawResult(app, dev, quota);
  await captureWithText(app, t('draws.awards'), 'draw-3-awarded');
});

test('overdue quota', async ({ app, dev }) => {
  const { t } = app;
  const quota = await openNewQuota(app, dev, 'overdue');
  await captureWithText(app, t('instalments.overdue'), 'overdue-1-detail');
  await app.getControl('switch', t('autoDebit.title')).click();
  await captureWithText(app, t('autoDebit.enable.title'), 'quota-7-auto-debit');
  await app.restartApp(`quotas/${quota.id}/bid`);
  await captureWithText(app, t('bids.unavailable'), 'overdue-2-bid');
  await app.pressButton(t('instalments.pay'));
  await captureWithText(app, t('instalments.fine'), 'overdue-3-payment');
  await app.restartApp(`quotas/${quota.id}`);
  await app.pressButton(t('quotaCancellation.title'));
  await app.pressButton(t('quotaCancellation.confirm'));
  await captureWithText(app, t('quotas.status.cancelled'), 'quota-8-cancelled');
});

test('credit letter', async ({ app, backOffice, dev }) => {
  const { t } = app;
  await openNewQuota(app, dev, 'awarded');
  await app.pressButton(t('letters.use'));
  await captureWithText(app, t('letters.available'), 'letter-2-unused');
  await app.pressButton(new RegExp(`^${t('letters.applyRemainder')}`));
  await captureWithText(app, t('letters.toDebt'), 'letter-3-remainder');
  await app.pressButton(t('common.back'));
  await enterInvoice(app, '42000');
  await captureWithText(app, t('disbursements.invoiceAmount'), 'letter-4-partner');
  await app.chooseOption(t('disbursements.sellerKind.other'));
  await app.fillField(t('disbursements.sellerName'), LONG_SELLER_NAME);
  await app.fillField(t('common.taxId'), '12345678000195');
  await app.fillField(t('disbursements.pixKey'), 'vendas@araguaia.example');
  await captureScreen(app.page, 'consortium-letter-5-seller');
  await app.pressButton(t('common.review'));
  await captureWithText(app, t('disbursements.sellerReceives'), 'letter-6-review');
  await app.pressButton(t('confirmation.confirm'));
  await captureWithText(app, t('disbursements.receiptTitle.requested'), 'letter-7-requested');

  await backOffice.signIn('operator');
  await backOffice.openPath('/disbursements');
  await captureScreen(backOffice.page, 'backoffice-consortium-disbursements');
  await backOffice.openPath(getCurrentPath(app));
  await captureScreen(backOffice.page, 'backoffice-consortium-disbursement');
  await backOffice.fillField(backOffice.messages['backoffice.reason'], 'A nota foi cancelada pelo emitente.');
  await backOffice.submitForm(backOffice.messages['backoffice.disbursements.refuse']);
  await app.restartApp(getCurrentPath(app).slice(1));
  await captureWithText(app, t('disbursements.receiptTitle.refused'), 'letter-8-refused');
});

test('back-office groups', async ({ backOffice }) => {
  const { messages, page } = backOffice;
  await backOffice.signIn('operator');
  await backOffice.openPath('/groups');
  await captureScreen(page, 'backoffice-consortium-groups');
  await backOffice.openLink('Picape 180');
  await captureScreen(page, 'backoffice-consortium-group');
  await backOffice.openLink(messages['backoffice.groups.view.draws']);
  await backOffice.openLink(/19:00/);
  await captureScreen(page, 'backoffice-consortium-draw');
  await backOffice.openPath('/group-advances');
  await captureScreen(page, 'backoffice-consortium-advances');
  await backOffice.openLink(/15:40/);
  await captureScreen(page, 'backoffice-consortium-advance');
});
