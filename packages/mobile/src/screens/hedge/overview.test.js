import { screen } from '@testing-library/react-native';

import {
  buildFxRate,
  buildHedge,
  buildHedgeContract,
  buildHedgeOverview,
  buildReferencePrice,
} from '../../testing/builders/hedge';
import { NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { pressButton, pressControl, renderScreen } from '../../testing/renderApp';

function renderOverview(overrides) {
  return renderScreen('Hedge', { responses: { 'GET /hedge-overview': buildHedgeOverview(overrides) } });
}

function renderOfflineOverview(overrides) {
  return renderScreen('Hedge', { isOffline: true, cache: { hedgeOverview: buildHedgeOverview(overrides) } });
}

describe('Hedge & FX', () => {
  test('shows the dollar with its date', async () => {
    await renderOverview();

    expect(screen.getByText('R$5.4120')).toBeVisible();
    expect(screen.getByText('Reference rate of 7 Jan 2027')).toBeVisible();
  });

  test('describes the chart from the oldest rate to the newest', async () => {
    await renderOverview();

    const name = 'The rate went from R$5.3894 on 6 Jan 2027 to R$5.4120 on 7 Jan 2027.';
    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  test('shows a commodity price with its date', async () => {
    await renderOverview();

    expect(screen.getByText('R$131.40')).toBeVisible();
    expect(screen.getByText('60 kg bag · 7 Jan')).toBeVisible();
  });

  test('says when the dollar is out of date', async () => {
    await renderOverview({ referencePrices: [buildReferencePrice({ isOutdated: true })] });

    expect(screen.getByText(/A newer rate has not arrived yet/)).toBeVisible();
  });

  test('explains the absence of prices', async () => {
    await renderOverview({ referencePrices: [], dollarHistory: [] });

    expect(screen.getByText('No prices yet')).toBeVisible();
  });

  test('explains an empty list of requests', async () => {
    await renderOverview();

    expect(screen.getByText('Nothing open')).toBeVisible();
  });

  test('disables a new request while a receivable is outstanding', async () => {
    await renderOverview({ receivableCents: 42_000_00 });

    expect(screen.getByText('You owe R$42,000.00')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Lock price' })).toBeDisabled();
  });

  test('disables a new request offline', async () => {
    await renderOfflineOverview();

    expect(screen.getByRole('button', { name: 'Lock dollar' })).toBeDisabled();
  });

  test('opens a listed contract offline', async () => {
    await renderOfflineOverview({ openHedges: [buildHedgeContract()] });

    await pressButton(/3,300 arrobas of cattle/);

    expect(screen.getByText('Estimate if it settled today, before tax')).toBeVisible();
  });
});

describe('daily rates', () => {
  test('shows only the selected currency', async () => {
    const rates = [buildFxRate(), buildFxRate({ base: 'EUR', rate: '6.3048' })];
    await renderScreen('FxRates', { responses: { 'GET /fx-rates': rates } });

    await pressControl('radio', 'Euro');

    expect(screen.getByRole('img', { name: /R\$6\.3048/ })).toBeVisible();
    expect(screen.queryByText('R$5.4120')).toBeNull();
  });

  test('explains the absence of rates', async () => {
    await renderScreen('FxRates', { responses: { 'GET /fx-rates': [] } });

    expect(screen.getByText('No rates yet')).toBeVisible();
  });
});

describe('history', () => {
  test('loads older requests', async () => {
    const olderHedge = buildHedge({ id: 'hedge-2', kind: 'ndf', underlying: 'USD', unit: 'USD', quantity: '500000.5' });
    const getPage = ({ params }) =>
      params.cursor ? { items: [olderHedge], nextCursor: null } : { items: [buildHedge()], nextCursor: 'next' };
    await renderScreen('HedgeHistory', { responses: { 'GET /hedges': getPage } });

    await pressButton('Show older');

    expect(screen.getByText('NDF · US$500,000.50')).toBeVisible();
  });

  test('explains an empty history', async () => {
    await renderScreen('HedgeHistory', { responses: { 'GET /hedges': { items: [], nextCursor: null } } });

    expect(screen.getByText('No requests yet')).toBeVisible();
  });
});

describe.each([
  ['Hedge', 'GET /hedge-overview'],
  ['FxRates', 'GET /fx-rates'],
  ['HedgeHistory', 'GET /hedges'],
  ['CommodityHedge', 'GET /hedge-maturities'],
  ['HedgeDetail', 'GET /hedges/hedge-1'],
])('%s with no cache', (routeName, apiRoute) => {
  const params = { hedgeId: 'hedge-1' };

  test('shows a skeleton while loading', async () => {
    await renderScreen(routeName, { params, responses: { [apiRoute]: NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after a failure', async () => {
    await renderScreen(routeName, { params, responses: { [apiRoute]: SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});
