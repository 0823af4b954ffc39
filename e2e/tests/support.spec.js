const { expect, test } = require('../support/fixtures');
const {
  failNextMessage,
  openConversation,
  openSupport,
  requestAgent,
  sendMessage,
  sendReply,
} = require('../support/supportFlow');

const POLL_TIMEOUT_MS = 20_000;

test("the bot's answer links to the customer's quota", async ({ app, dev }) => {
  const customer = await dev.createCustomer({ balanceCents: 5_000_00 });
  await dev.sendRequest('POST', '/quotas', { accountId: customer.accountId, state: 'active' });
  await openSupport(app, customer);
  await sendMessage(app, 'qdo vence a parcela');
  await expect(app.getText(/^Instalment 2 of Nelore 100 is due on .*: R\$1,170\.00\.$/)).toBeVisible();

  await app.pressButton('Pay instalment');

  await expect(app.getButton('Place bid')).toBeVisible();
});

test('a message whose response was lost is stored once after a retry', async ({ app, dev, page }) => {
  await openSupport(app, await dev.createCustomer({ balanceCents: 500_00 }));
  await failNextMessage(page, { isStored: true });
  // A poll would find the stored message before the retry.
  await page.route(/\/messages\?after=/, (route) => route.fulfill({ status: 503, json: {} }));
  await sendMessage(app, 'cade meu saldo');

  const retryResponse = page.waitForResponse((response) => response.status() === 201);
  await app.pressButton('Send again');
  await retryResponse;

  await page.unrouteAll();
  await app.restartApp('support');
  await expect(app.getText('Your balance is R$500.00.')).toHaveCount(1);
});

for (const status of ['pending_review', 'rejected', 'blocked']) {
  test(`a ${status} customer reaches the queue from their start screen`, async ({ app, dev }) => {
    await app.signIn(await dev.createCustomer({ status }));

    await app.pressButton(/^Contact support/);
    await app.pressButton('Talk to a person');

    await expect(app.getText('Waiting for a person')).toBeVisible();
  });
}

test.describe('after a handoff', () => {
  test.beforeEach(async ({ app, backOffice, dev }) => {
    const customer = await dev.createCustomer();
    await openSupport(app, customer);
    await requestAgent(app);
    await openConversation(backOffice, customer);
  });

  test("an agent's reply reaches the open app", async ({ app, backOffice }) => {
    await sendReply(backOffice, 'Good morning! How many head?');

    await expect(app.getText('Good morning! How many head?')).toBeVisible({ timeout: POLL_TIMEOUT_MS });
  });

  test('a new message reaches the agent without erasing a half-typed reply', async ({ app, backOffice }) => {
    await backOffice.fillField('Reply', 'Good morn');

    await sendMessage(app, 'I have 200 head');

    await expect(backOffice.getText('I have 200 head')).toBeVisible({ timeout: POLL_TIMEOUT_MS });
    await expect(backOffice.getField('Reply')).toHaveValue('Good morn');
  });
});
