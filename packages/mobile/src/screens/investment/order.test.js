import { screen } from '@testing-library/react-native';

import {
  buildExecution,
  buildFund,
  buildLca,
  buildOrder,
  buildOrderPreview,
  buildSaleExecution,
  buildStock,
} from '../../testing/builders/investment';
import { buildRefusal, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const BUY_REQUEST = { productId: 'fund-1', side: 'buy', amountCents: 5_000_00 };

describe('amount step', () => {
  function renderAmountStep(side, previewResponse = buildOrderPreview()) {
    return renderScreen('OrderAmount', {
      params: { side, product: buildFund(), availableCents: 50_000_00 },
      responses: { 'POST /orders/preview': previewResponse },
    });
  }

  test('asks for an amount', async () => {
    await renderAmountStep('buy');

    await pressButton('Review');

    expect(screen.getByText('Enter the amount.')).toBeVisible();
  });

  test('previews the typed amount', async () => {
    const { api } = await renderAmountStep('buy');

    await fillField('Amount', 'R$ 5.000,00');
    await pressButton('Review');

    expect(api.listRequests('POST /orders/preview')[0].body).toEqual(BUY_REQUEST);
  });

  test("shows the server's reason for refusing the amount", async () => {
    const message = 'The minimum for this product is R$1,000.00.';
    await renderAmountStep('buy', buildRefusal('order_below_minimum', message, { fields: { amountCents: message } }));

    await fillField('Amount', '500');
    await pressButton('Review');

    expect(screen.getByText(message)).toBeVisible();
  });

  test('ignores a typed amount when selling everything', async () => {
    const { api } = await renderAmountStep('sell');
    await fillField('Amount', '500');

    await pressControl('switch', 'Withdraw all');
    await pressButton('Review');

    expect(api.listRequests('POST /orders/preview')[0].body).toEqual({
      productId: 'fund-1',
      side: 'sell',
      sellAll: true,
    });
  });
});

describe('review', () => {
  function renderReview(previewOverrides, orderResponse = buildOrder()) {
    return renderScreen('OrderReview', {
      params: { orderRequest: BUY_REQUEST, preview: buildOrderPreview(previewOverrides) },
      responses: { 'POST /orders': orderResponse, 'GET /orders/order-1': buildOrder() },
    });
  }

  test('ends on the receipt', async () => {
    await renderReview();

    await pressButton('Confirm with passkey');

    expect(screen.getByText('Order placed')).toBeVisible();
  });

  test('cannot be confirmed until a risk above the profile is acknowledged', async () => {
    await renderReview({ product: buildStock(), requiresAcknowledgement: true });

    expect(screen.getByRole('button', { name: 'Confirm with passkey' })).toBeDisabled();
  });

  test('sends the acknowledgement', async () => {
    const { api } = await renderReview({ requiresAcknowledgement: true });

    await pressControl('checkbox', /I understand the risk/);
    await pressButton('Confirm with passkey');

    expect(api.listRequests('POST /orders')[0].body).toEqual({ ...BUY_REQUEST, riskAcknowledged: true });
  });

  test('offers the acknowledgement when the risk rose after the preview', async () => {
    await renderReview({}, buildRefusal('risk_acknowledgement_required', 'Confirm the risk.'));

    await pressButton('Confirm with passkey');

    expect(screen.getByRole('checkbox', { name: /I understand the risk/ })).toBeVisible();
  });

  test('gives the release date of a locked product', async () => {
    await renderReview({
      product: buildLca(),
      execution: buildExecution({ isEstimate: false, releaseDate: '2027-07-08' }),
    });

    expect(screen.getByText('You cannot withdraw this money before 8 Jul 2027.')).toBeVisible();
  });

  test.each([
    ['IOF', '−R$201.38'],
    ['income tax', '−R$23.34'],
    ['net amount', 'R$100,080.40'],
    ['payment date', '18 Jan 2027'],
  ])('shows the %s of a sale', async (_, expectedText) => {
    await renderReview({ side: 'sell', amountCents: 100_305_12, execution: buildSaleExecution() });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reports an unknown outcome after a timeout', async () => {
    await renderReview({}, TIMEOUT);

    await pressButton('Confirm with passkey');

    expect(screen.getByText('We do not know the result yet')).toBeVisible();
  });
});

describe('receipt', () => {
  function renderOrder(overrides, responses) {
    return renderScreen('Order', {
      params: { orderId: 'order-1' },
      responses: { 'GET /orders/order-1': buildOrder(overrides), ...responses },
    });
  }

  test('polls until the order fills', async () => {
    const { api } = await renderOrder();
    api.responses['GET /orders/order-1'] = buildOrder({ status: 'filled' });

    await advanceTime(10_000);

    expect(screen.getByText('Investment made')).toBeVisible();
  });

  test('says when a sale will be paid', async () => {
    await renderOrder({ side: 'sell', status: 'filled', execution: buildSaleExecution() });

    expect(screen.getByText('The money reaches your account on 18 Jan 2027.')).toBeVisible();
  });

  test('explains a rejection', async () => {
    await renderOrder({ status: 'rejected', execution: undefined });

    expect(screen.getByText(/^The amount did not buy one share/)).toBeVisible();
  });

  test('offers no cancellation once the server allows none', async () => {
    await renderOrder({ isCancellable: false });

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });

  test('cancels with the passkey', async () => {
    const cancelledOrder = buildOrder({ status: 'cancelled', execution: undefined });
    const { api } = await renderOrder({ isCancellable: true }, { 'POST /orders/order-1/cancel': cancelledOrder });
    await pressButton('Cancel order');
    api.responses['GET /orders/order-1'] = cancelledOrder;

    await pressButton('Confirm with passkey');

    expect(screen.getByText('Order cancelled')).toBeVisible();
  });

  test('shows why a cancellation was refused', async () => {
    await renderOrder(
      { isCancellable: true },
      {
        'POST /orders/order-1/cancel': buildRefusal('order_not_cancellable', 'The price is already set.', {
          status: 409,
        }),
      },
    );
    await pressButton('Cancel order');

    await pressButton('Confirm with passkey');

    expect(screen.getByText('The price is already set.')).toBeVisible();
  });
});

describe('history', () => {
  test('says when there are no orders', async () => {
    await renderScreen('OrderList', { responses: { 'GET /orders': { items: [], nextCursor: null } } });

    expect(screen.getByText('No orders yet')).toBeVisible();
  });

  test('loads older orders', async () => {
    const firstPage = { items: [buildOrder()], nextCursor: 'older' };
    const secondPage = { items: [buildOrder({ id: 'order-2', product: buildStock() })], nextCursor: null };
    await renderScreen('OrderList', {
      responses: { 'GET /orders': ({ params }) => (params.cursor ? secondPage : firstPage) },
    });

    await pressButton('Show older orders');

    expect(screen.getByText('Grãos do Cerrado')).toBeOnTheScreen();
  });

  test('opens a receipt offline', async () => {
    await renderScreen('OrderList', {
      cache: { orders: { items: [buildOrder()], nextCursor: null } },
      isOffline: true,
    });

    await pressButton(/Fundo Crédito Agro/);

    expect(screen.getByText('Order placed')).toBeVisible();
  });
});
