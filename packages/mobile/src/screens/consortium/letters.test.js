import { screen } from '@testing-library/react-native';

import {
  buildAwardedQuota,
  buildCreditLetter,
  buildDisbursement,
  buildQuota,
  buildQuotaDetail,
} from '../../testing/builders/consortium';
import { buildRefusal } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const RESPONSES = {
  'GET /quotas/quota-1': buildQuotaDetail(),
  'GET /quotas/quota-1/credit-letter': buildCreditLetter(),
  'POST /quotas/quota-1/credit-letter/remainder': buildQuota({ status: 'letter_used' }),
  'GET /partners': [
    { id: 'partner-1', kind: 'auction_house', name: 'Leilões Três Porteiras', region: 'Mato Grosso' },
    { id: 'partner-2', kind: 'association', name: 'Criadores do Vale', region: 'Goiás' },
  ],
  'POST /disbursements/preview': {
    seller: 'Fazenda Santa Luzia',
    sellerTaxId: '12.345.678/0001-95',
    availableAfterCents: 8_000_00,
  },
  'POST /disbursements': buildDisbursement(),
  'GET /disbursements/disbursement-1': buildDisbursement(),
};
const INVOICE = { quotaId: 'quota-1', invoiceNumber: '4821', invoiceCents: 20_000_00 };

function openScreen(routeName, responses) {
  return renderScreen(routeName, {
    params: { quotaId: 'quota-1', disbursementId: 'disbursement-1' },
    responses: { ...RESPONSES, ...responses },
  });
}

async function enterInvoice() {
  await pressButton('Pay a seller');
  await fillField('Invoice amount', '20000');
  await fillField('Invoice number', '4821');
}

async function choosePartner() {
  await pressButton('Auction house');
  await pressControl('radio', 'Leilões Três Porteiras');
}

describe('credit letter', () => {
  test('lists each request with its status', async () => {
    await openScreen('CreditLetter');

    expect(screen.getByRole('button', { name: /Fazenda Santa Luzia/ })).toHaveTextContent(
      /In review · today.*R\$42,000\.00/,
    );
  });

  test('explains a letter with no requests', async () => {
    await openScreen('CreditLetter', { 'GET /quotas/quota-1/credit-letter': buildCreditLetter({ disbursements: [] }) });

    expect(screen.getByText('No payments yet')).toBeVisible();
  });

  test('shares the available credit as a PDF', async () => {
    const { adapters } = await openScreen('CreditLetter');

    await pressButton(/Proof of credit/);

    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith({
      fileName: 'porteira-credit-quota-42.pdf',
      html: expect.stringContaining('R$28,000.00'),
    });
  });

  test('cannot pay a seller while an instalment is overdue', async () => {
    await openScreen('CreditLetter', {
      'GET /quotas/quota-1/credit-letter': buildCreditLetter({ quota: buildAwardedQuota({ overdueCount: 1 }) }),
    });

    expect(screen.getByRole('button', { name: 'Pay a seller' })).toBeDisabled();
  });

  test('shows how the remainder would shorten the schedule', async () => {
    await openScreen('CreditLetter');

    await pressButton(/Apply to the debt/);

    expect(screen.getByText('67 instead of 90')).toBeVisible();
  });

  test('applies the remainder that was reviewed', async () => {
    const { api } = await openScreen('RemainderReview');

    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /quotas/quota-1/credit-letter/remainder')[0].body).toEqual({
      amountCents: 28_000_00,
    });
  });
});

describe('paying a seller', () => {
  test('offers no association as a seller', async () => {
    await openScreen('CreditLetter');
    await pressButton('Pay a seller');

    await pressButton('Auction house');

    expect(screen.getByText('Leilões Três Porteiras')).toBeOnTheScreen();
    expect(screen.queryByText('Criadores do Vale')).toBeNull();
  });

  test('requests a payment to a partner', async () => {
    const { api } = await openScreen('CreditLetter');
    await enterInvoice();
    await choosePartner();
    await pressButton('Review');

    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /disbursements')[0].body).toEqual({
      ...INVOICE,
      sellerKind: 'partner',
      partnerId: 'partner-1',
    });
  });

  test('sends only the chosen payment method', async () => {
    const { api } = await openScreen('CreditLetter');
    await enterInvoice();
    await pressControl('radio', 'Dealer');
    await fillField("Seller's name", 'Agro Norte');
    await fillField('CPF or CNPJ', '12345678000195');
    await pressControl('radio', 'Bank account');
    await pressControl('radio', 'Pix');
    await fillField('Pix key', 'vendas@agronorte.example');

    await pressButton('Review');

    expect(api.listRequests('POST /disbursements/preview')[0].body).toEqual({
      ...INVOICE,
      sellerKind: 'dealer',
      seller: 'Agro Norte',
      taxId: '12.345.678/0001-95',
      pixKey: 'vendas@agronorte.example',
    });
  });

  test('shows a refused amount under its field', async () => {
    const message = 'Your letter has R$8,000.00 available.';
    await openScreen('CreditLetter', {
      'POST /disbursements/preview': buildRefusal('disbursement_exceeds_letter', message, {
        fields: { invoiceCents: message },
      }),
    });
    await enterInvoice();
    await choosePartner();

    await pressButton('Review');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('request status', () => {
  test('updates by itself when the seller is paid', async () => {
    const { api } = await openScreen('Disbursement');
    api.responses['GET /disbursements/disbursement-1'] = buildDisbursement({ status: 'paid' });

    await advanceTime(10_000);

    expect(screen.getByText('Seller paid')).toBeVisible();
  });

  test('gives the reason for a refusal', async () => {
    await openScreen('Disbursement', {
      'GET /disbursements/disbursement-1': buildDisbursement({ status: 'refused', refusalReason: 'Nota cancelada' }),
    });

    expect(screen.getByText('Nota cancelada')).toBeVisible();
  });
});
