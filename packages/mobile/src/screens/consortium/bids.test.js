import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBid,
  buildBidPreview,
  buildDraw,
  buildOverdueQuota,
  buildQuota,
  buildQuotaDetail,
} from '../../testing/builders/consortium';
import { buildRefusal } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const LIMIT_MESSAGE = 'An embedded bid must be above 0% and at most 30%.';
const LIMIT_REFUSAL = buildRefusal('bid_pct_out_of_range', LIMIT_MESSAGE, { fields: { pct: LIMIT_MESSAGE } });
const RESPONSES = {
  'GET /quotas/quota-1': buildQuotaDetail(),
  'POST /bids/preview': ({ body }) => (body.embedded && body.pct === '35' ? LIMIT_REFUSAL : buildBidPreview()),
  'POST /bids': buildBid(),
  'DELETE /bids/bid-1': '',
  'GET /draws/draw-1': buildDraw(),
};
const OPEN_BID_RESPONSES = {
  'GET /quotas/quota-1': buildQuotaDetail({ quota: buildQuota({ bid: buildBid({ pct: '12.5' }) }) }),
};

function openScreen(routeName, responses) {
  return renderScreen(routeName, {
    params: { quotaId: 'quota-1', drawId: 'draw-1' },
    responses: { ...RESPONSES, ...responses },
  });
}

async function enterEmbeddedBid(text) {
  await fillField('Bid percentage', text);
  await pressControl('radio', 'Embedded');
}

async function moveSlider(position) {
  fireEvent(screen.getByLabelText('Adjust the bid'), 'valueChange', position);
  await advanceTime(500);
}

describe('bid form', () => {
  test("shows the server's figures for the typed percentage", async () => {
    await openScreen('Bid');

    await enterEmbeddedBid('30');

    expect(screen.getByText('R$70,000.00')).toBeVisible();
    expect(screen.getByText('24.3%')).toBeVisible();
  });

  test('shows why a percentage above the limit is refused', async () => {
    await openScreen('Bid');

    await enterEmbeddedBid('35');

    expect(screen.getByRole('alert')).toHaveTextContent(LIMIT_MESSAGE);
  });

  test('keeps a typed percentage when the slider reports its own limit', async () => {
    await openScreen('Bid');
    await enterEmbeddedBid('35');

    await moveSlider(30);

    expect(screen.getByLabelText('Bid percentage')).toHaveDisplayValue('35');
  });

  test('drops the refusal when the bid becomes a free one', async () => {
    await openScreen('Bid');
    await enterEmbeddedBid('35');
    await pressButton('Review bid');

    await pressControl('radio', 'Free');

    expect(screen.queryByText(LIMIT_MESSAGE)).toBeNull();
  });

  test('follows the slider', async () => {
    await openScreen('Bid');

    await moveSlider(42);

    expect(screen.getByLabelText('Bid percentage')).toHaveDisplayValue('42');
  });

  test('reads a decimal comma and a percent sign', async () => {
    const { api } = await openScreen('Bid');

    await enterEmbeddedBid('12,5 %');

    expect(api.listRequests('POST /bids/preview').pop().body).toEqual({
      quotaId: 'quota-1',
      pct: '12.5',
      embedded: true,
    });
  });

  test('rejects zero', async () => {
    await openScreen('Bid');
    await fillField('Bid percentage', '0');

    await pressButton('Review bid');

    expect(screen.getByText('The number must be above zero.')).toBeVisible();
  });

  test('compares the bid with past winning bids', async () => {
    await openScreen('Bid');

    await enterEmbeddedBid('30');

    expect(screen.getByText('30% would have won 1 of these 2 draws.')).toBeVisible();
  });

  test('describes the chart to screen readers', async () => {
    await openScreen('Bid');

    expect(screen.getByRole('img', { name: 'November 2026: 34%; December 2026: 25%' })).toBeVisible();
  });

  test('is replaced by the way to pay when an instalment is overdue', async () => {
    await openScreen('Bid', { 'GET /quotas/quota-1': buildQuotaDetail({ quota: buildOverdueQuota() }) });

    expect(screen.queryByLabelText('Bid percentage')).toBeNull();
    expect(screen.getByRole('button', { name: 'Pay instalment' })).toBeVisible();
  });
});

describe('bid review', () => {
  test('warns when the balance does not cover a free bid', async () => {
    await openScreen('Bid', { 'POST /bids/preview': buildBidPreview({ isCoveredByBalance: false }) });

    await pressButton('Review bid');

    expect(screen.getByText(/Your balance does not cover this bid today/)).toBeVisible();
  });

  test('names the bid that it replaces', async () => {
    await openScreen('Bid', OPEN_BID_RESPONSES);

    await pressButton('Review bid');

    expect(screen.getByText('This replaces your bid of 12.5%.')).toBeVisible();
  });

  test('ends on a receipt', async () => {
    await openScreen('Bid');
    await pressButton('Review bid');

    await pressButton('Confirm bid');

    expect(screen.getByText('Bid placed')).toBeVisible();
  });
});

describe('open bid', () => {
  test('is withdrawn after a question', async () => {
    const { api } = await openScreen('QuotaDetail', OPEN_BID_RESPONSES);
    await pressButton('Withdraw bid');

    await pressButton('Withdraw');

    expect(api.listRequests('DELETE /bids/bid-1')).toHaveLength(1);
  });

  test('cannot be withdrawn after the cutoff', async () => {
    const quota = buildQuota({
      bid: buildBid(),
      bidRefusal: { code: 'bid_cutoff_passed', message: 'Bidding has closed.' },
    });
    await openScreen('QuotaDetail', { 'GET /quotas/quota-1': buildQuotaDetail({ quota }) });

    expect(screen.queryByRole('button', { name: 'Withdraw bid' })).toBeNull();
  });
});

describe('draw result', () => {
  test('leads the winner to the credit letter', async () => {
    await openScreen('DrawResult', { 'GET /draws/draw-1': buildDraw({ ownQuotas: [{ id: 'quota-1', number: 5 }] }) });

    expect(screen.getByRole('button', { name: 'Use credit letter' })).toBeVisible();
  });

  test('says why a bid was lost', async () => {
    const bid = buildBid({ status: 'lost', lossReason: 'insufficient_balance' });
    await openScreen('DrawResult', {
      'GET /draws/draw-1': buildDraw({ ownQuotas: [{ id: 'quota-1', number: 2, bid }] }),
    });

    expect(screen.getByText('Your balance did not cover your bid of 30%. Nothing was charged.')).toBeVisible();
  });

  test("gives the position of the member's quota", async () => {
    await openScreen('DrawResult');

    expect(screen.getByText('Your quota 2 is in position 2 of 5.')).toBeVisible();
  });

  test('verifies a correct draw', async () => {
    await openScreen('DrawResult');

    await pressButton('Verify on this phone');

    expect(screen.getByText(/^Verified on this phone/)).toBeVisible();
  });

  test.each([
    ['order', { lotteryOrder: [2, 3, 1, 5, 4] }],
    ['commitment', { commitment: '0'.repeat(64) }],
  ])('detects an altered %s', async (_, alteration) => {
    await openScreen('DrawResult', { 'GET /draws/draw-1': buildDraw(alteration) });

    await pressButton('Verify on this phone');

    expect(screen.getByText('The result does not match the seed. Contact support.')).toBeVisible();
  });
});
