import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildFund,
  buildLca,
  buildLot,
  buildOrder,
  buildPortfolio,
  buildPositionDetail,
  buildProductDetail,
  buildStock,
  buildSuitability,
} from '../../testing/builders/investment';
import { NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const CATALOGUE = { investorProfile: 'moderate', products: [buildLca(), buildFund(), buildStock()] };

describe.each([
  ['Portfolio', 'portfolio', 'GET /portfolio', buildPortfolio()],
  ['Position', 'positions/position-1', 'GET /positions/position-1', buildPositionDetail()],
  ['ProductList', 'products', 'GET /products', CATALOGUE],
  ['Product', 'products/fund-1', 'GET /products/fund-1', buildProductDetail()],
  ['OrderList', 'orders', 'GET /orders', { items: [buildOrder()], nextCursor: null }],
  ['Order', 'orders/order-1', 'GET /orders/order-1', buildOrder()],
  ['InvestorProfile', 'investorSuitability', 'GET /investor-profile', buildSuitability()],
])('%s screen', (routeName, queryKey, apiRoute, data) => {
  const params = { positionId: 'position-1', productId: 'fund-1', orderId: 'order-1' };

  test('shows a skeleton on first load', async () => {
    await renderScreen(routeName, { params, responses: { [apiRoute]: NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after a failure', async () => {
    await renderScreen(routeName, { params, responses: { [apiRoute]: SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('shows the age of cached data offline', async () => {
    await renderScreen(routeName, { params, cache: { [queryKey]: data }, isOffline: true });

    expect(screen.getByText(/^as of /)).toBeVisible();
  });
});

describe('portfolio', () => {
  function renderPortfolio(overrides) {
    return renderScreen('Portfolio', { responses: { 'GET /portfolio': buildPortfolio(overrides) } });
  }

  test('says when there are no investments', async () => {
    await renderPortfolio({ positions: [] });

    expect(screen.getByText('No investments')).toBeVisible();
  });

  test('lists a first order that waits for its price', async () => {
    await renderPortfolio({ positions: [], allocations: [], history: [], openOrders: [buildOrder()] });

    expect(screen.getByText('Awaiting price')).toBeVisible();
  });

  test('polls until a waiting order fills', async () => {
    const { api } = await renderPortfolio({ openOrders: [buildOrder()] });
    await advanceTime(5_000);
    api.responses['GET /portfolio'] = buildPortfolio();

    await advanceTime(5_000);

    expect(screen.queryByText('Awaiting price')).toBeNull();
  });

  test('shows a loss with a minus sign', async () => {
    await renderPortfolio({ gainCents: -120_50 });

    expect(screen.getByText('−R$120.50 return before tax')).toBeVisible();
  });

  test('shows the allocation in words', async () => {
    await renderPortfolio();

    expect(screen.getByText('Funds 100%')).toBeVisible();
  });

  test('charts the chosen period', async () => {
    await renderPortfolio();

    await pressControl('radio', '1 year');

    expect(
      screen.getByRole('img', { name: 'Chart: from R$20,000.00 on 8 Jan 2026 to R$50,000.00 today.' }),
    ).toBeVisible();
  });

  test('shows the chart point under the finger', async () => {
    await renderPortfolio();
    const chart = screen.getByRole('img', { name: /^Chart/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 10 } });

    expect(screen.getByText('on 8 Jul 2026')).toBeVisible();
    expect(screen.getByText('R$46,600.15')).toBeVisible();
  });
});

describe('position', () => {
  function renderPosition(overrides) {
    return renderScreen('Position', {
      params: { positionId: 'position-1' },
      responses: { 'GET /positions/position-1': buildPositionDetail(overrides) },
    });
  }

  test('gives the release date of a locked lot', async () => {
    await renderPosition({ lots: [buildLot({ isLocked: true, releaseDate: '2027-04-30' })] });

    expect(screen.getByText(/Unlocks on 30 Apr 2027/)).toBeVisible();
  });

  test('disables withdrawal when nothing is available', async () => {
    await renderPosition({ availableCents: 0 });

    expect(screen.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  });

  test('says when everything has been sold', async () => {
    await renderPosition({ lots: [] });

    expect(screen.getByText('Nothing is left in this investment.')).toBeVisible();
  });

  test('starts a withdrawal with the available amount', async () => {
    await renderPosition({ availableCents: 30_000_00 });

    await pressButton('Withdraw');

    expect(screen.getByText('Available: R$30,000.00')).toBeVisible();
  });
});

describe('catalogue', () => {
  function renderCatalogue(overrides) {
    return renderScreen('ProductList', { responses: { 'GET /products': { ...CATALOGUE, ...overrides } } });
  }

  function listVisibleProductNames() {
    return CATALOGUE.products.map((product) => product.name).filter((name) => screen.queryByText(name));
  }

  test('filters by type', async () => {
    await renderCatalogue();

    await pressControl('radio', 'Funds');

    expect(listVisibleProductNames()).toEqual(['Fundo Crédito Agro']);
  });

  test('filters by suitability', async () => {
    await renderCatalogue();

    await pressControl('checkbox', /Only what suits my profile/);

    expect(listVisibleProductNames()).toEqual(['LCA Plantio', 'Fundo Crédito Agro']);
  });

  test('clears filters that match nothing', async () => {
    await renderCatalogue({ products: [buildFund()] });
    await pressControl('radio', 'Stocks');

    await pressButton('Clear filters');

    expect(listVisibleProductNames()).toEqual(['Fundo Crédito Agro']);
  });

  test('says when no product is open', async () => {
    await renderCatalogue({ products: [] });

    expect(screen.getByText('No products open')).toBeVisible();
  });

  test('offers the questionnaire to a customer with no profile', async () => {
    await renderCatalogue({ investorProfile: undefined });

    expect(screen.getByRole('button', { name: 'Answer the questions' })).toBeVisible();
  });
});

describe('product', () => {
  function renderProduct(product) {
    return renderScreen('Product', {
      params: { productId: product.id },
      responses: { [`GET /products/${product.id}`]: buildProductDetail({ product }) },
    });
  }

  test.each([
    ['yield', '92% of the CDI'],
    ['risk', 'Risk 1 of 5'],
    ['minimum', 'R$1,000.00'],
    ['liquidity', 'Each deposit is locked for 6 months. A withdrawal reaches your account at once.'],
    ['taxation', 'No income tax'],
  ])('shows the %s', async (_, expectedText) => {
    await renderProduct(buildLca());

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('warns when the risk exceeds the profile', async () => {
    await renderProduct(buildStock());

    expect(screen.getByText(/^Risk 4 of 5 is more than a moderate profile calls for/)).toBeVisible();
  });

  test('offers no purchase of a closed product', async () => {
    await renderProduct(buildFund({ isOpen: false }));

    expect(screen.queryByRole('button', { name: 'Invest' })).toBeNull();
  });

  test('disables the purchase offline', async () => {
    await renderScreen('Product', {
      params: { productId: 'fund-1' },
      cache: { 'products/fund-1': buildProductDetail() },
      isOffline: true,
    });

    expect(screen.getByRole('button', { name: 'Invest' })).toBeDisabled();
  });
});
