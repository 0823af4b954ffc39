const {
  confirmBid,
  enterEmbeddedBid,
  enterInvoice,
  getCurrentPath,
  openDrawResult,
  openNewQuota,
} = require('../support/consortiumFlow');
const { expect, test } = require('../support/fixtures');

test('acceptance 5: the example cattle group shows an instalment of R$1,170.00', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer());
  await app.openTab('Consortium');

  await app.pressButton('Browse groups');

  await expect(app.getButton(/^Gado 100/).first()).toContainText(/R\$100,000\.00.*R\$1,170\.00.*100 months.*15%/);
});

test('acceptance 6: an embedded bid of 35% is rejected', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'active');
  await enterEmbeddedBid(app, '35');

  await app.pressButton('Review bid');

  await expect(app.getText('An embedded bid must be above 0% and at most 30%.')).toBeVisible();
  await expect(app.getControl('textbox', 'Bid percentage')).toHaveValue('35');
});

test('acceptance 6: an embedded bid of 30% is accepted with a letter of R$70,000', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'active');
  await enterEmbeddedBid(app, '30');

  await confirmBid(app);

  await expect(app.getText('Bid placed')).toBeVisible();
  await expect(app.getText('R$70,000.00')).toBeVisible();
});

test('acceptance 7: an overdue quota cannot open the bid screen', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'overdue');

  await expect(app.getButton('Place bid')).toBeDisabled();
});

test('acceptance 7: a deep link does not open the bid form of an overdue quota', async ({ app, dev }) => {
  const quota = await openNewQuota(app, dev, 'overdue');

  await app.restartApp(`quotas/${quota.id}/bid`);

  await expect(app.getText('This quota cannot bid now')).toBeVisible();
  await expect(app.getControl('textbox', 'Bid percentage')).toBeHidden();
});

test('joining a group ends on the accepted contract', async ({ app, dev }) => {
  const group = await dev.sendRequest('POST', '/groups');
  await app.signIn(await dev.createCustomer({ balanceCents: 2_000_00 }));
  await app.restartApp(`groups/${group.id}`);
  await app.pressButton('Join this group');

  await app.pressButton('Accept contract and pay');

  await expect(app.getText(/^Accepted by passkey on/)).toBeVisible();
});

test('paying the overdue instalment lets the quota bid', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'overdue');
  await app.pressButton('Pay instalment');

  await app.pressButton('Confirm with passkey');
  await app.pressButton('Done');
  await app.openTab('Consortium');

  await expect(app.getButton('Place bid')).toBeEnabled();
});

test('a passkey turns automatic debit on', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'active');
  await app.getControl('switch', 'Automatic debit').click();

  await app.pressButton('Confirm with passkey');

  await expect(app.getControl('switch', 'Automatic debit')).toBeChecked();
});

test('a new quota is cancelled with a full refund', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'active');
  await app.pressButton('Cancel quota');

  await app.pressButton('Confirm cancellation');

  await expect(app.getText(/^Refunded to your account on/)).toBeVisible();
});

test('a withdrawn bid leaves the quota free to bid again', async ({ app, dev }) => {
  const quota = await openNewQuota(app, dev, 'active');
  await enterEmbeddedBid(app, '12.5');
  await confirmBid(app);
  await app.pressButton('Done');
  await app.restartApp(`quotas/${quota.id}`);

  await app.pressButton('Withdraw bid');
  await app.pressButton('Withdraw');

  await expect(app.getButton('Place bid')).toBeVisible();
});

test('the winner of a draw verifies it on the phone', async ({ app, dev }) => {
  const quota = await openNewQuota(app, dev, 'active');
  await enterEmbeddedBid(app, '30');
  await confirmBid(app);
  await app.pressButton('Done');
  await openDrawResult(app, dev, quota);

  await app.pressButton('Verify on this phone');

  await expect(app.getText('Your quota 1 was awarded')).toBeVisible();
  await expect(app.getText(/^Verified on this phone/)).toBeVisible();
});

test('an operator approves a disbursement, which pays the auction house', async ({ app, backOffice, dev }) => {
  await openNewQuota(app, dev, 'awarded');
  await app.pressButton('Use credit letter');
  await enterInvoice(app, '42000');
  await app.pressButton('Auction house');
  await app.chooseOption('Leilões Três Porteiras');
  await app.pressButton('Review');
  await app.pressButton('Confirm with passkey');
  await expect(app.getText('Request in review')).toBeVisible();
  await backOffice.signIn('operator');
  await backOffice.openPath(getCurrentPath(app));

  await backOffice.submitForm('Approve');
  await app.restartApp(getCurrentPath(app).slice(1));

  await expect(app.getText('Seller paid')).toBeVisible();
});

test('applying the remainder to the debt uses up the letter', async ({ app, dev }) => {
  await openNewQuota(app, dev, 'awarded');
  await app.pressButton('Use credit letter');
  await app.pressButton(/^Apply to the debt/);

  await app.pressButton('Confirm with passkey');

  await expect(app.getText('R$15,830.00 left to pay')).toBeVisible();
});
