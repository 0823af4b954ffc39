import { screen } from '@testing-library/react-native';

import { getCurrentPeriod } from './period';
import { buildTransaction } from '../../testing/builders/account';
import { buildCashBook, buildCategoryTotals, buildUnclassifiedOverview } from '../../testing/builders/cashBook';
import { NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const CROP_YEAR = { from: '2026-07-01', to: '2027-06-30' };
const PARAMS = { category: 'feed', period: { kind: 'crop', startYear: 2026 } };
const OFFLINE = { isOffline: true, cache: { 'cash-book/2026-07-01/2027-06-30': buildCashBook() } };

function openCashBook(responses, options) {
  return renderScreen('CashBook', { responses: { 'GET /cash-book': buildCashBook(), ...responses }, ...options });
}

describe.each([
  [
    'CashBook',
    'GET /cash-book',
    buildCashBook({ categories: [], unclassified: buildCategoryTotals() }),
    'No entries in this period',
  ],
  ['CategoryEntries', 'GET /cash-book/entries', { items: [], nextCursor: null }, 'No entries here'],
  [
    'Unclassified',
    'GET /cash-book/unclassified',
    buildUnclassifiedOverview({ entryCount: 0, counterparties: [] }),
    'Everything is classified',
  ],
  ['PropertyList', 'GET /properties', [], 'No properties yet'],
])('%s', (routeName, apiRoute, emptyResponse, emptyTitle) => {
  test('shows a skeleton on the first load', async () => {
    await renderScreen(routeName, { params: PARAMS, responses: { [apiRoute]: NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows its empty state', async () => {
    await renderScreen(routeName, { params: PARAMS, responses: { [apiRoute]: emptyResponse } });

    expect(screen.getByRole('heading', { name: emptyTitle })).toBeOnTheScreen();
  });

  test('offers a retry after a failure', async () => {
    await renderScreen(routeName, { params: PARAMS, responses: { [apiRoute]: SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('reports a missing cache offline', async () => {
    await renderScreen(routeName, { params: PARAMS, isOffline: true });

    expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});

describe('period', () => {
  test.each([
    ['2027-06-30T15:00:00Z', 2026],
    ['2027-07-01T15:00:00Z', 2027],
  ])('at %s the crop year starts in %i', (currentTime, expectedYear) => {
    jest.setSystemTime(Date.parse(currentTime));

    expect(getCurrentPeriod('crop').startYear).toBe(expectedYear);
  });

  test('the current crop year is prefetched', async () => {
    const { api } = await renderScreen('Home');

    await advanceTime(2_000);

    expect(api.listRequests('GET /cash-book')[0].params).toEqual(CROP_YEAR);
  });

  test('an earlier calendar year can be chosen', async () => {
    const { api } = await openCashBook();

    await pressControl('radio', 'Calendar year');
    await pressButton('Previous year');

    expect(api.listRequests('GET /cash-book').at(-1).params).toEqual({ from: '2025-01-01', to: '2025-12-31' });
  });

  test('a future year cannot be chosen', async () => {
    await openCashBook();

    expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
  });
});

describe('totals', () => {
  test('the result is shown from the cache offline', async () => {
    await openCashBook({}, OFFLINE);

    expect(screen.getByText('R$73,650.00')).toBeOnTheScreen();
  });

  test.each([
    ['Category', 'Outside the result'],
    ['Month', 'January 2027'],
    ['Property', 'No property'],
  ])('the breakdown by %s shows "%s"', async (dimension, expectedText) => {
    await openCashBook();

    await pressControl('radio', dimension);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a category opens its entries', async () => {
    await openCashBook({
      'GET /cash-book/entries': { items: [buildTransaction({ counterparty: 'Nutrição' })], nextCursor: null },
    });

    await pressButton(/^Feed/);

    expect(screen.getByRole('button', { name: /^Nutrição/ })).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares a file named as a draft', async () => {
    const { adapters } = await openCashBook({ 'GET /cash-book/csv': 'DATA' });
    await pressButton('Export for the accountant');

    await pressButton('Share draft');

    expect(adapters.sharing.shareTextFile).toHaveBeenCalledWith({
      text: '\uFEFFDATA',
      fileName: 'cash-book-draft_2026-07-01_2027-06-30.csv',
      mimeType: 'text/csv',
    });
  });

  test('warns of the unclassified entries', async () => {
    await openCashBook();

    await pressButton('Export for the accountant');

    expect(screen.getByText('3 unclassified entries are left out of the file.')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await openCashBook({}, OFFLINE);

    await pressButton('Export for the accountant');

    expect(screen.getByRole('button', { name: 'Share draft' })).toBeDisabled();
  });
});

describe('classification by counterparty', () => {
  async function classifyAsLabour(response) {
    const rendered = await openCashBook({
      'GET /cash-book/unclassified': buildUnclassifiedOverview(),
      'POST /cash-book/classifications': response,
    });
    await pressButton(/^3 unclassified entries/);
    await pressButton(/^Jonas Ribeiro/);
    await pressControl('radio', 'Labour');
    return rendered;
  }

  test('sends the period, the category and the only property', async () => {
    const { api } = await classifyAsLabour({ entryCount: 3 });

    expect(api.listRequests('POST /cash-book/classifications')[0].body).toEqual({
      ...CROP_YEAR,
      transactionId: 'transaction-1',
      category: 'labour',
      propertyId: 'property-1',
    });
  });

  test('shows a failure in the sheet', async () => {
    await classifyAsLabour(SERVER_ERROR);

    expect(screen.getByText(/Porteira is unavailable/)).toBeOnTheScreen();
  });
});
