import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildTransaction } from '../../testing/builders/account';
import { buildScheduledWire, buildWireOverview, buildWireRecipient } from '../../testing/builders/payment';
import { buildRefusal } from '../../testing/fakeApi';
import { fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';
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

  test('opens the scanner for a QR code', async () => {
    await renderScreen('TransferRecipient', { responses: PIX_RESPONSES });

    await pressButton('Scan a QR code');

    expect(screen.getByRole('heading', { name: 'Scan code' })).toBeVisible();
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

describe('BR Code', () => {
  const resolution = {
    ...EXTERNAL_RESOLUTION,
    amountCents: 170_00,
    txid: 'NF2041',
    recipientName: 'Casa do Criador',
    description: 'Sal',
  };
  const openBrCode = () => renderScreen('TransferAmount', { params: { resolution }, responses: PIX_RESPONSES });

  test('fills in the transfer', async () => {
    const { api } = await openBrCode();

    await pressButton('Review');

    expect(api.listRequests('POST /transfers/preview')[0].body).toMatchObject({
      amountCents: 170_00,
      txid: 'NF2041',
      recipientName: 'Casa do Criador',
      description: 'Sal',
    });
  });

  test('locks its amount', async () => {
    await openBrCode();

    expect(screen.getByLabelText('Amount')).toBeDisabled();
  });

  test('hides the key from the review when it has a txid', async () => {
    await openBrCode();

    await pressButton('Review');

    expect(screen.getByText('NF2041')).toBeVisible();
    expect(screen.queryByText('venda@example.com')).toBeNull();
  });
});

describe('wire', () => {
  async function openWires(overview) {
    await renderScreen('TransferRecipient', {
      responses: { ...PIX_RESPONSES, 'GET /wires': buildWireOverview(overview) },
    });
    await pressControl('radio', 'Wire (TED)');
  }

  async function submitAccount() {
    await pressButton('Bank');
    await fillField('Search', 'sicredi');
    await pressControl('radio', '748 · Sicredi');
    await fillField('Branch', '812');
    await fillField('Account with check digit', '208714');
    await fillField('Account holder', 'Sementes Horizonte');
    await fillField('CPF or CNPJ', '12345678000195');
    await pressButton('Continue');
  }

  async function openWireReview(preview) {
    const app = await renderScreen('TransferAmount', {
      params: { wireRecipient: buildWireRecipient() },
      responses: {
        'POST /transfers/preview': { balanceAfterCents: 700_00, ...preview },
        'POST /transfers': buildScheduledWire(),
      },
    });
    await fillField('Amount', '9300');
    await pressButton('Review');
    return app;
  }

  test('says when a closed window opens', async () => {
    await openWires({ nextWindowAt: '2027-02-10T09:30:00Z' });

    expect(screen.getByText(/Wednesday, 10 February at 06:30/)).toBeVisible();
  });

  test('goes from a recent recipient to the amount', async () => {
    await openWires();

    await pressButton(/Sementes Horizonte/);

    expect(screen.getByText('CNPJ 12.345.678/0001-95 · Banco Cooperativo Sicredi S.A.')).toBeVisible();
  });

  test('sends the account as typed, with the bank found by search', async () => {
    const { api } = await renderScreen('WireAccount', { responses: { 'POST /wires/resolve': buildWireRecipient() } });

    await submitAccount();

    expect(api.listRequests('POST /wires/resolve')[0].body).toMatchObject({
      bankCode: '748',
      branch: '812',
      accountNumber: '208714',
    });
  });

  test("shows the server's field error with the typed value kept", async () => {
    const refusal = buildRefusal('validation_failed', 'Not valid.', {
      fields: { branch: 'A branch has up to 4 digits.' },
    });
    await renderScreen('WireAccount', { responses: { 'POST /wires/resolve': refusal } });

    await submitAccount();

    expect(screen.getByText('A branch has up to 4 digits.')).toBeVisible();
    expect(screen.getByLabelText('Branch')).toHaveDisplayValue('812');
  });

  test('says on the review when it will be sent', async () => {
    await openWireReview({ executeAt: '2027-02-10T09:30:00Z' });

    expect(screen.getByText(/It will be sent on Wednesday, 10 February at 06:30/)).toBeVisible();
  });

  test('warns that a holder at another bank is unverified', async () => {
    await openWireReview();

    expect(screen.getByText(/its holder is unverified/)).toBeVisible();
  });

  test('sends the reviewed account', async () => {
    const { api } = await openWireReview();

    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /transfers')[0].body).toEqual({
      type: 'ted',
      wireAccount: buildWireRecipient().account,
      amountCents: 9_300_00,
      description: '',
    });
  });
});

describe('scheduled wires', () => {
  const overview = buildWireOverview({ scheduledWires: [buildScheduledWire()] });

  async function cancelWire(response) {
    await renderScreen('ScheduledWires', {
      responses: { 'GET /wires': overview, 'POST /wires/wire-1/cancel': response },
    });
    await pressButton('Cancel wire to Sementes Horizonte');
    await pressButton('Confirm cancellation');
  }

  test('explains an empty list', async () => {
    await renderScreen('ScheduledWires', { responses: { 'GET /wires': buildWireOverview() } });

    expect(screen.getByText('No scheduled wires')).toBeVisible();
  });

  test('ends a cancellation on the receipt of the refund', async () => {
    await cancelWire(buildTransaction({ amountCents: 9_300_00, reversedTransactionId: 'wire-1' }));

    expect(screen.getByText('Refund received')).toBeVisible();
  });

  test('offers the receipt when the wire was already sent', async () => {
    await cancelWire(buildRefusal('wire_not_scheduled', 'Already sent.', { status: 409 }));

    expect(screen.getByRole('button', { name: 'View receipt' })).toBeVisible();
  });

  test('disables cancellation offline', async () => {
    await renderScreen('ScheduledWires', { cache: { wires: overview }, isOffline: true });

    expect(screen.getByRole('button', { name: 'Cancel wire to Sementes Horizonte' })).toBeDisabled();
  });
});
