import { screen } from '@testing-library/react-native';

import { buildTransaction } from '../../testing/builders/account';
import { buildCharge, buildPixKey, buildReceivingOverview } from '../../testing/builders/payment';
import { buildRefusal, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, renderScreen } from '../../testing/renderApp';

function openReceive(responses) {
  return renderScreen('Receive', { responses: { 'GET /receiving': buildReceivingOverview(), ...responses } });
}

describe('Receive', () => {
  test('shows a skeleton while it loads', async () => {
    await openReceive({ 'GET /receiving': NO_RESPONSE });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after a 503', async () => {
    await openReceive({ 'GET /receiving': SERVER_ERROR });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('invites a customer with no keys to add one', async () => {
    await openReceive({ 'GET /receiving': buildReceivingOverview({ keys: [] }) });

    expect(screen.getByText('No Pix keys yet')).toBeVisible();
  });

  test('disables new charges offline', async () => {
    await renderScreen('Receive', { cache: { receiving: buildReceivingOverview() }, isOffline: true });

    expect(screen.getByRole('button', { name: 'Create charge' })).toBeDisabled();
  });

  test('copies a key with its punctuation', async () => {
    const { adapters } = await openReceive();

    await pressButton('Copy key 123.456.789-09');

    expect(adapters.clipboard.setText).toHaveBeenCalledWith('123.456.789-09');
  });

  test('shares the account details for a wire', async () => {
    const { adapters } = await openReceive();

    await pressButton('Share');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'Bank: 999 · Porteira\nBranch: 0001\nAccount: 100001-2\nAccount holder: Marta Albuquerque\nCPF: 123.456.789-09',
    );
  });
});

describe('keys', () => {
  test('says why a key cannot be added', async () => {
    await openReceive();

    await pressButton('Add key');

    expect(screen.getByText('You already have this key.')).toBeVisible();
  });

  test('lists a key after it is added', async () => {
    const phoneKey = buildPixKey({ type: 'phone', value: '+5566999000187' });
    const { api } = await openReceive({ 'POST /pix/keys': phoneKey });
    await pressButton('Add key');
    await pressButton(/Mobile number/);
    api.responses['GET /receiving'] = buildReceivingOverview({ keys: [phoneKey] });

    await pressButton('Confirm with passkey');

    expect(screen.getByRole('button', { name: 'Copy key (66) 99900-0187' })).toBeVisible();
  });

  test('deletes a key with a passkey confirmation', async () => {
    const { api } = await openReceive({ 'DELETE /pix/keys/key-1': buildPixKey() });
    await pressButton(/CPF/);
    await pressButton('Delete key');

    await pressButton('Confirm with passkey');

    expect(api.listRequests('DELETE /pix/keys/key-1')[0].headers['Passkey-Confirmation']).toBeDefined();
  });
});

describe('e-mail key', () => {
  const emailCode = { id: 'code-1', email: 'marta@fazenda.example' };

  async function requestCode(responses) {
    const app = await renderScreen('PixKeyEmail', { responses: { 'POST /pix/email-codes': emailCode, ...responses } });
    await fillField('E-mail', emailCode.email);
    await pressButton('Send code');
    return app;
  }

  async function submitCode() {
    await fillField('Code', '482913');
    await pressButton('Continue');
  }

  test('is registered with its verified code', async () => {
    const { api } = await requestCode({ 'POST /pix/email-codes/code-1/verify': emailCode });
    await submitCode();

    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /pix/keys')[0].body).toEqual({ type: 'email', emailCodeId: 'code-1' });
  });

  test('shows that a code is incorrect', async () => {
    const refusal = buildRefusal('email_code_incorrect', 'Incorrect code.', { fields: { code: 'Incorrect code.' } });
    await requestCode({ 'POST /pix/email-codes/code-1/verify': refusal });

    await submitCode();

    expect(screen.getByText('Incorrect code.')).toBeVisible();
  });

  test('verifies the newest code after a resend', async () => {
    const { api } = await requestCode();
    api.responses['POST /pix/email-codes'] = { ...emailCode, id: 'code-2' };
    await pressButton('Send a new code');

    await submitCode();

    expect(api.listRequests('POST /pix/email-codes/code-2/verify')).toHaveLength(1);
  });
});

describe('charges', () => {
  async function submitCharge(response) {
    const keys = [
      buildPixKey(),
      buildPixKey({ id: 'key-2', type: 'random', value: '123e4567-e89b-12d3-a456-426655440000' }),
    ];
    const app = await renderScreen('ChargeForm', { params: { keys }, responses: { 'POST /pix/charges': response } });
    await fillField('Amount', '4500');
    await pressButton('Create QR code');
    return app;
  }

  function openCharge() {
    return renderScreen('Charge', {
      params: { chargeId: 'charge-1' },
      responses: { 'GET /pix/charges/charge-1': buildCharge() },
    });
  }

  test('uses the random key by default', async () => {
    const { api } = await submitCharge(buildCharge());

    expect(api.listRequests('POST /pix/charges')[0].body).toEqual({
      pixKeyId: 'key-2',
      amountCents: 4_500_00,
      description: '',
    });
  });

  test('shows the QR code of a new charge', async () => {
    await submitCharge(buildCharge());

    expect(screen.getByRole('img', { name: 'Pix QR code' })).toBeVisible();
  });

  test('retries with the same idempotency key after a timeout', async () => {
    const { api } = await submitCharge(TIMEOUT);

    await pressButton('Create QR code');

    const [first, second] = api.listRequests('POST /pix/charges');
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  test.each(['Copy code', 'Pix code to copy'])('copies the code from the button "%s"', async (buttonName) => {
    const { adapters } = await openCharge();

    await pressButton(buttonName);

    expect(adapters.clipboard.setText).toHaveBeenCalledWith(buildCharge().brCode);
  });

  test('shows the payment at the next poll', async () => {
    const { api } = await openCharge();
    api.responses['GET /pix/charges/charge-1'] = buildCharge({ status: 'paid', transaction: buildTransaction() });

    await advanceTime(10_000);

    expect(screen.getByText('Payment received')).toBeVisible();
  });

  test('shows a charge as cancelled after the confirmation', async () => {
    const { api } = await openCharge();
    await pressButton('Cancel charge');
    api.responses['POST /pix/charges/charge-1/cancel'] = buildCharge({ status: 'cancelled' });
    api.responses['GET /pix/charges/charge-1'] = NO_RESPONSE;

    await pressButton('Yes, cancel it');

    expect(screen.getByText('Charge cancelled')).toBeVisible();
  });

  test('explains an empty list', async () => {
    await renderScreen('ChargeList', { responses: { 'GET /pix/charges': { items: [], nextCursor: null } } });

    expect(screen.getByText('No charges yet')).toBeVisible();
  });

  test('loads older charges', async () => {
    const firstPage = { items: [buildCharge()], nextCursor: 'cursor-1' };
    const lastPage = {
      items: [buildCharge({ id: 'charge-2', description: 'Frete', status: 'cancelled' })],
      nextCursor: null,
    };
    await renderScreen('ChargeList', {
      responses: { 'GET /pix/charges': ({ params }) => (params.cursor ? lastPage : firstPage) },
    });

    await pressButton('Show older charges');

    expect(screen.getByRole('button', { name: /^Frete Cancelled/ })).toBeVisible();
  });
});
