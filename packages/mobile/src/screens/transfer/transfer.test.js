import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildTransaction } from '../../testing/builders/account';
import { buildRefusal } from '../../testing/fakeApi';
import { fillField, pressButton, renderScreen } from '../../testing/renderApp';
import { buildResolution, openPixReview, PIX_RESPONSES } from '../../testing/transferFlow';

const EXTERNAL_RESOLUTION = buildResolution({ keyType: 'email', pixKey: 'venda@example.com', recipient: null });

describe('recipient step', () => {
  test('shows the holder of a typed key', async () => {
    await renderScreen('TransferRecipient', { responses: PIX_RESPONSES });

    await fillField('Pix key', '66 99900-0142');
    await pressButton('Continue');

    expect(screen.getByText('CPF •••.482.117-•• · Porteira')).toBeVisible();
  });

  test('looks up a recent recipient by the formatted key', async () => {
    const responses = {
      ...PIX_RESPONSES,
      'GET /pix/recent-recipients': [{ name: 'Ana Ferreira', pixKey: '65999900026' }],
    };
    const { api } = await renderScreen('TransferRecipient', { responses });

    await pressButton(/Ana Ferreira/);

    expect(api.listRequests('POST /pix/resolve')[0].body).toEqual({ pixKeyOrBrCode: '659.999.000-26' });
  });

  test('lets the customer say that an ambiguous number is a phone', async () => {
    const refusal = buildRefusal('ambiguous_pix_key', 'Which?', { fields: { pixKeyOrBrCode: 'Which?' } });
    const { api } = await renderScreen('TransferRecipient', {
      responses: { ...PIX_RESPONSES, 'POST /pix/resolve': refusal },
    });
    await fillField('Pix key', '65999900026');
    await pressButton('Continue');

    await pressButton('It is a phone');

    expect(api.listRequests('POST /pix/resolve')[1].body).toEqual({ pixKeyOrBrCode: '(65) 99990-0026' });
  });

  test('explains an empty list of recent recipients', async () => {
    await renderScreen('TransferRecipient', { responses: PIX_RESPONSES });

    expect(screen.getByText('No recipients yet')).toBeVisible();
  });
});

describe('amount step', () => {
  test('asks for an amount', async () => {
    await renderScreen('TransferAmount', { params: { resolution: buildResolution() } });

    await pressButton('Review');

    expect(screen.getByText('Enter the amount.')).toBeVisible();
  });

  test('asks for the name when the key is at another institution', async () => {
    await renderScreen('TransferAmount', { params: { resolution: EXTERNAL_RESOLUTION } });

    expect(screen.getByLabelText("Recipient's name")).toBeVisible();
  });

  test('offers to change the limit after a night limit refusal', async () => {
    const responses = { 'POST /transfers/preview': buildRefusal('night_limit', 'The nightly limit is R$1,000.00.') };
    await renderScreen('TransferAmount', { params: { resolution: buildResolution() }, responses });
    await fillField('Amount', '1200');

    await pressButton('Review');

    expect(screen.getByRole('button', { name: 'Change limit' })).toBeVisible();
  });

  test('clears a refusal when the amount changes', async () => {
    const responses = { 'POST /transfers/preview': buildRefusal('insufficient_balance', 'Insufficient balance.') };
    await renderScreen('TransferAmount', { params: { resolution: buildResolution() }, responses });
    await fillField('Amount', '600');
    await pressButton('Review');

    await fillField('Amount', '400');

    expect(screen.queryByText('Insufficient balance.')).toBeNull();
  });
});

describe('review step', () => {
  test('warns about a first payment', async () => {
    await openPixReview();

    expect(screen.getByText(/First payment to this person/)).toBeVisible();
  });

  test('sends the reviewed transfer', async () => {
    const { api } = await openPixReview();

    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /transfers')[0].body).toMatchObject({
      type: 'pix',
      pixKey: '+5566999000142',
      amountCents: 2_800_00,
      expectedRecipientId: 'key-1',
    });
  });

  test('binds the confirmation to the exact body', async () => {
    const { api } = await openPixReview();

    await pressButton('Confirm with passkey');

    const expected = createHash('sha256').update(api.listRequests('POST /transfers')[0].config.data).digest('hex');
    expect(api.listRequests('POST /auth/confirmations')[0].body.bodySha256).toBe(expected);
  });

  test('returns from the receipt to Home, not to the review', async () => {
    await openPixReview({ responses: { 'POST /transfers': buildTransaction() } });
    await pressButton('Confirm with passkey');

    await pressButton('Done');

    expect(screen.getByText('Available balance')).toBeVisible();
  });
});
