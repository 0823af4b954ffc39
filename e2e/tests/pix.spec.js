const { API_URL } = require('../support/environment');
const { expect, test } = require('../support/fixtures');
const { enterPix } = require('../support/transferFlow');

let recipient;

test.beforeEach(async ({ dev }) => {
  recipient = await dev.createCustomer({ legalName: 'Carlos Menezes' });
});

/** Lets the server commit the next transfer, and drops its response and every outcome look-up. */
async function loseTransferResponse(page) {
  await page.route(`${API_URL}/idempotency-keys/*`, () => {});
  await page.route(
    `${API_URL}/transfers`,
    async (route) => route.fulfill({ response: await route.fetch(), status: 504, body: '' }),
    { times: 1 },
  );
}

test('a confirmed Pix ends on its receipt', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await enterPix(app, recipient.taxId, '120,50');

  await app.pressButton('Confirm with passkey');

  await expect(app.getText('Pix sent')).toBeVisible();
  await expect(app.getText('R$120.50')).toBeVisible();
});

test('the recipient sees the credit', async ({ app, otherApp, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00, legalName: 'Paula Siqueira' }));
  await enterPix(app, recipient.taxId, '120,50');
  await app.pressButton('Confirm with passkey');
  await app.pressButton('Done');

  await otherApp.signIn(recipient);

  await expect(otherApp.getButton('Paula Siqueira Pix · today +R$120.50')).toBeVisible();
});

test('acceptance 2: a Pix of R$600 from R$500 is blocked for insufficient balance', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));

  await enterPix(app, recipient.taxId, '600');

  await expect(app.getText('Insufficient balance. You have R$500.00 available.')).toBeVisible();
});

test('acceptance 3: a Pix of R$1,200 at 23:00 is refused, citing the nightly limit', async ({ app, dev }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 5_000_00 }));
  await dev.setTimeOfDay('23:00');

  await enterPix(app, recipient.taxId, '1200');

  await expect(app.getText(/The nightly limit for Pix is R\$1,000\.00/)).toBeVisible();
});

test('acceptance 4: confirming twice with one idempotency key makes one transaction', async ({ app, dev, page }) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await enterPix(app, recipient.taxId, '100');
  await loseTransferResponse(page);

  await app.pressButton('Confirm with passkey');
  await app.pressButton('Try again');
  await app.pressButton('Done');

  await expect(app.getText('R$400.00')).toBeVisible();
  await expect(app.getButton(/^Carlos Menezes Pix/)).toHaveCount(1);
});

test('a response lost after the commit leads, after a restart, to the receipt of one payment', async ({
  app,
  dev,
  page,
}) => {
  await app.signIn(await dev.createCustomer({ balanceCents: 500_00 }));
  await enterPix(app, recipient.taxId, '100');
  await loseTransferResponse(page);
  await app.pressButton('Confirm with passkey');
  await expect(app.getText('We do not know the result yet')).toBeVisible();

  await page.goto('/');
  await page.unrouteAll();
  await app.pressButton('Unlock');
  await app.pressButton(/Pix to Carlos Menezes Completed/);
  await app.pressButton('View receipt');

  await expect(app.getText('Pix sent')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getText('R$400.00')).toBeVisible();
});
