import { screen } from '@testing-library/react-native';

import { formatCalculation } from './contractTerms';
import { buildTransaction } from '../../testing/builders/account';
import { buildHedge, buildHedgeContract, buildHedgeQuote, buildQuotedHedge } from '../../testing/builders/hedge';
import { buildRefusal, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const GET_HEDGE = 'GET /hedges/hedge-1';
const ACCEPT_QUOTE = 'POST /quotes/quote-1/accept';

function renderDetail(hedge, responses) {
  return renderScreen('HedgeDetail', {
    params: { hedgeId: 'hedge-1' },
    responses: { [GET_HEDGE]: hedge, ...responses },
  });
}

/** Makes a write respond with `hedge`, which later reads then return too. */
function stubWrite(api, route, hedge) {
  api.responses[route] = () => {
    api.responses[GET_HEDGE] = hedge;
    return hedge;
  };
}

describe('request', () => {
  test('shows a quote that arrives by polling', async () => {
    const { api } = await renderDetail(buildHedge());
    api.responses[GET_HEDGE] = buildQuotedHedge();

    await advanceTime(10_000);

    expect(screen.getByText('R$330.00 per arroba')).toBeVisible();
  });

  test('is cancelled after a confirmation', async () => {
    const { api } = await renderDetail(buildHedge());
    stubWrite(
      api,
      'POST /hedges/hedge-1/cancel',
      buildHedge({ status: 'cancelled', closedAt: '2027-01-08T13:00:00Z' }),
    );

    await pressButton('Cancel request');
    await pressButton('Yes, cancel');

    expect(screen.getByText('Cancelled by you')).toBeVisible();
  });

  test("shows the advisor's reason for declining", async () => {
    await renderDetail(
      buildHedge({ status: 'cancelled', closedAt: '2027-01-08T13:00:00Z', declineReason: 'Larger than your herd.' }),
    );

    expect(screen.getByText('Larger than your herd.')).toBeVisible();
  });
});

describe('quote', () => {
  test('counts down the last minute in seconds', async () => {
    await renderDetail(buildQuotedHedge({ quote: buildHedgeQuote({ expiresAt: '2027-01-08T13:01:00Z' }) }));

    await advanceTime(5_000);

    expect(screen.getByText('Expires in 55 s')).toBeVisible();
  });

  test("counts down by the server's clock when the phone's is ahead", async () => {
    const { api } = await renderDetail(buildQuotedHedge());
    api.getServerTime = () => '2027-01-08T13:00:10Z';
    jest.setSystemTime(Date.parse('2027-01-08T16:00:00Z'));

    await advanceTime(11_000);

    expect(screen.getByText('Expires in 12 min')).toBeVisible();
  });

  test('describes the comparison chart', async () => {
    await renderDetail(buildQuotedHedge());

    expect(
      screen.getByRole('img', { name: /stays at R\$1,089,000\.00.* from R\$871,200\.00 to R\$1,306,800\.00/ }),
    ).toBeVisible();
  });

  test('shows "Quote expired" when accept is tapped after expiry', async () => {
    await renderDetail(buildQuotedHedge({ status: 'expired' }));

    await pressButton('Accept quote');

    expect(screen.getByText('Quote expired')).toBeVisible();
  });

  test('is not reviewed when a newer one has replaced it', async () => {
    const { api } = await renderDetail(buildQuotedHedge());
    api.responses[GET_HEDGE] = buildQuotedHedge({ quote: buildHedgeQuote({ id: 'quote-2' }) });

    await pressButton('Accept quote');

    expect(screen.getByText('This request has just changed. Check it again.')).toBeOnTheScreen();
    expect(screen.queryByText('Review contract')).toBeNull();
  });

  test('is requested again with one tap after expiry', async () => {
    const { api } = await renderDetail(buildQuotedHedge({ status: 'expired' }));
    stubWrite(api, 'POST /hedges/hedge-1/requote', buildHedge());

    await pressButton('Request new quote');

    expect(screen.getByText('Waiting')).toBeVisible();
  });

  test('cannot be accepted offline', async () => {
    const cache = { 'hedges/hedge-1': buildQuotedHedge() };
    await renderScreen('HedgeDetail', { params: { hedgeId: 'hedge-1' }, cache, isOffline: true });

    expect(screen.getByRole('button', { name: 'Accept quote' })).toBeDisabled();
  });
});

describe('quote review', () => {
  async function openReview(responses) {
    const rendered = await renderDetail(buildQuotedHedge(), responses);
    await pressButton('Accept quote');
    return rendered;
  }

  async function confirmAcceptance() {
    await pressControl('checkbox', /I understand the risks/);
    await pressButton('Confirm with passkey');
  }

  test('lists the four scenarios', async () => {
    await openReview();

    expect(screen.getAllByText(/^If it (falls|rises) [12]0%$/)).toHaveLength(4);
  });

  test('states the risks', async () => {
    await openReview();

    expect(screen.getByText(/You may owe money: if the market ends above/)).toBeVisible();
    expect(screen.getByText(/The price in your region can differ/)).toBeVisible();
  });

  test('needs the acknowledgement', async () => {
    await openReview();

    expect(screen.getByRole('button', { name: 'Confirm with passkey' })).toBeDisabled();
  });

  test("ends on the contract's estimated result", async () => {
    const { api } = await openReview();
    stubWrite(api, ACCEPT_QUOTE, buildHedgeContract());

    await confirmAcceptance();

    expect(screen.getByText('+R$24,750.00')).toBeVisible();
  });

  test('offers the way back after a refusal for expiry', async () => {
    await openReview({ [ACCEPT_QUOTE]: buildRefusal('quote_expired', 'Quote expired') });

    await confirmAcceptance();

    expect(screen.getByRole('button', { name: 'Back to the request' })).toBeVisible();
  });

  test('says that the outcome is unknown after a timeout', async () => {
    await openReview({ [ACCEPT_QUOTE]: TIMEOUT });

    await confirmAcceptance();

    expect(screen.getByText('We do not know the result yet')).toBeVisible();
  });
});

describe('contract', () => {
  const settledContract = buildHedgeContract({
    status: 'settled',
    closedAt: '2027-01-08T09:00:00Z',
    transactionId: 'transaction-1',
  });

  test('says that a matured contract waits for its fixing', async () => {
    await renderDetail(buildHedgeContract({ maturity: '2027-01-08', fixingDate: '2027-01-07' }));

    expect(screen.getByText(/as soon as the price of 7 Jan 2027 is confirmed/)).toBeVisible();
  });

  test('shows the calculation of a settlement', async () => {
    await renderDetail(settledContract);

    expect(screen.getByText('(R$330.00 − R$322.50) × 3,300 = +R$24,750.00')).toBeVisible();
  });

  test('writes the calculation of a swap purchase with its interest', () => {
    const contract = buildHedgeContract({
      kind: 'swap',
      underlying: 'USD',
      direction: 'buy',
      quantity: '100000',
      quote: buildHedgeQuote({ price: '8', initialPtax: '5.2', businessDayCount: 124 }),
      result: { marketPrice: '5.1', amountCents: -30_069_88 },
    });

    expect(formatCalculation(contract)).toBe('(R$5.1000 − R$5.2000 × (1 + 8.00%)^(124/252)) × 100,000 = −R$30,069.88');
  });

  test('opens the receipt of a settlement', async () => {
    await renderDetail(settledContract, { 'GET /transactions/transaction-1': buildTransaction() });

    await pressButton('Receipt');

    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
  });

  test('is shared as a PDF', async () => {
    const { adapters } = await renderDetail(buildHedgeContract());

    await pressButton('Share PDF');

    expect(adapters.sharing.sharePdf.mock.calls[0][0].html).toContain('Sale of 3,300 arrobas of cattle');
  });
});
