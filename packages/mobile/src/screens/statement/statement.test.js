import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { DEFAULT_FILTER, getStatementKey } from './statementQuery';
import { buildTransaction } from '../../testing/builders/account';
import { NETWORK_ERROR, NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

// Jest has no layout engine, so FlashList gets the sizes of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

function buildPage(overrides) {
  return {
    items: [buildTransaction()],
    nextCursor: null,
    totals: { inCents: 131_900_00, outCents: 69_420_00 },
    ...overrides,
  };
}

function openStatement(response = buildPage(), options) {
  return renderScreen('Statement', { responses: { 'GET /transactions': response }, ...options });
}

function getLastParams(api) {
  return api.listRequests('GET /transactions').at(-1).params;
}

async function pickRange(startDate, endDate) {
  await pressButton('Period: 30 days');
  fireEvent(screen.UNSAFE_getByType(Calendar.type), 'change', { startDate, endDate });
}

async function searchStatement(text) {
  await pressButton('Search');
  await fillField('Search the statement', text);
  await advanceTime(400);
  await advanceTime(0);
}

describe('list', () => {
  test('groups transactions by their day in Brasília', async () => {
    const times = ['2027-01-08T12:00:00Z', '2027-01-08T03:00:00Z', '2027-01-08T02:59:00Z', '2027-01-05T14:00:00Z'];

    await openStatement(buildPage({ items: times.map((createdAt) => buildTransaction({ id: createdAt, createdAt })) }));

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Statement', 'today', 'yesterday', 'Tuesday, 5 January']);
  });

  test("shows the period's totals", async () => {
    await openStatement();

    expect(screen.getByText('R$131,900.00')).toBeVisible();
    expect(screen.getByText('R$69,420.00')).toBeVisible();
  });

  test('opens the receipt of a row', async () => {
    await openStatement();

    await pressButton(/Jonas Ribeiro Pix · 09:41/);

    expect(screen.getByText('Pix sent')).toBeVisible();
  });

  test('mounts fewer than 60 of 5,000 rows', async () => {
    const items = Array.from({ length: 5_000 }, (_, index) => buildTransaction({ id: `transaction-${index}` }));

    await openStatement(buildPage({ items }));
    await advanceTime(1_000);

    expect(screen.getAllByText('Jonas Ribeiro').length).toBeLessThan(60);
  });

  test('loads the next page when the end is in view', async () => {
    const secondPage = buildPage({ items: [buildTransaction({ id: 'older', counterparty: 'Laticínio' })] });

    await openStatement(({ params }) => (params.cursor ? secondPage : buildPage({ nextCursor: 'next' })));

    expect(await screen.findByText('Laticínio')).toBeVisible();
  });

  test('reports a failed next page under the loaded rows', async () => {
    await openStatement(({ params }) => (params.cursor ? SERVER_ERROR : buildPage({ nextCursor: 'next' })));

    expect(await screen.findByText(/Porteira is unavailable/)).toBeVisible();
    expect(screen.getByText('Jonas Ribeiro')).toBeVisible();
  });

  test('refreshes when pulled', async () => {
    const { api } = await openStatement();
    api.responses['GET /transactions'] = buildPage({ items: [buildTransaction({ counterparty: 'Laticínio' })] });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Laticínio')).toBeVisible();
  });
});

describe('states', () => {
  test('shows a skeleton during the first load', async () => {
    await openStatement(NO_RESPONSE);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test.each([
    ['an empty account', buildPage({ items: [], isAccountEmpty: true }), 'No transactions yet'],
    ['an empty period', buildPage({ items: [] }), 'No transactions in this period'],
    ['a failed load', SERVER_ERROR, 'We could not load this'],
  ])('explains %s', async (_, response, expected) => {
    await openStatement(response);

    expect(screen.getByText(expected)).toBeVisible();
  });

  test('explains a search with no matches', async () => {
    await openStatement(({ params }) => buildPage(params.search && { items: [] }));

    await searchStatement('soja');

    expect(screen.getByText('Nothing found')).toBeVisible();
  });

  test('dates the cached statement offline', async () => {
    await openStatement(NO_RESPONSE, { isOffline: true, cache: { [getStatementKey(DEFAULT_FILTER)]: buildPage() } });

    expect(screen.getByText('as of 10:00, today')).toBeVisible();
  });

  test('explains a missing cache offline', async () => {
    await openStatement(NO_RESPONSE, { isOffline: true });

    expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
  });
});

describe('filters', () => {
  test('requests one direction', async () => {
    const { api } = await openStatement();

    await pressControl('radio', 'In');

    expect(getLastParams(api)).toEqual({ from: '2026-12-10', to: '2027-01-08', direction: 'in' });
  });

  test.each([
    ['7 days', '2027-01-02', '2027-01-08'],
    ['90 days', '2026-10-11', '2027-01-08'],
    ['This month', '2027-01-01', '2027-01-08'],
    ['Last month', '2026-12-01', '2026-12-31'],
  ])('requests the preset %s', async (name, from, to) => {
    const { api } = await openStatement();
    await pressButton('Period: 30 days');

    await pressControl('radio', name);

    expect(getLastParams(api)).toEqual({ from, to });
  });

  test('requests a picked range of 90 days', async () => {
    const { api } = await openStatement();
    await pickRange(new Date(2026, 0, 1), new Date(2026, 2, 31, 23, 59));

    await pressButton('Use this period');

    expect(getLastParams(api)).toEqual({ from: '2026-01-01', to: '2026-03-31' });
  });

  test('refuses a picked range of 91 days', async () => {
    await openStatement();

    await pickRange(new Date(2026, 0, 1), new Date(2026, 3, 1, 23, 59));

    expect(screen.getByText('That is 91 days. Choose up to 90.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this period' })).toBeDisabled();
  });

  test('searches once, when typing pauses', async () => {
    const { api } = await openStatement();
    await pressButton('Search');

    await fillField('Search the statement', 'so');
    await fillField('Search the statement', 'soja ');
    await advanceTime(400);

    expect(api.listRequests('GET /transactions').flatMap(({ params }) => params.search ?? [])).toEqual(['soja']);
  });

  test('drops the search when it is closed', async () => {
    const { api } = await openStatement();
    await searchStatement('soja');

    await pressButton('Close search');

    expect(getLastParams(api).search).toBeUndefined();
  });
});

describe('export', () => {
  function openExport(responses, options) {
    return renderScreen('StatementExport', { params: { period: { preset: 'lastYear' } }, responses, ...options });
  }

  test.each([
    ['dropped', 'Data;Hora'],
    ['kept', '\uFEFFData;Hora'],
  ])('shares a CSV with one byte order mark when decoding %s it', async (_, responseText) => {
    const { adapters } = await openExport({ 'GET /statement/csv': responseText });

    await pressButton('Share file');

    expect(adapters.sharing.shareTextFile.mock.lastCall[0].text).toBe('\uFEFFData;Hora');
  });

  test('shares an OFX named by its period', async () => {
    const { adapters } = await openExport({ 'GET /statement/ofx': 'OFXHEADER:100' });
    await pressControl('radio', /OFX/);

    await pressButton('Share file');

    expect(adapters.sharing.shareTextFile).toHaveBeenCalledWith({
      text: 'OFXHEADER:100',
      fileName: 'porteira-statement_2026-01-01_2026-12-31.ofx',
      mimeType: 'application/x-ofx',
    });
  });

  test('shares nothing when the download breaks', async () => {
    const { adapters } = await openExport({ 'GET /statement/csv': NETWORK_ERROR });

    await pressButton('Share file');

    expect(adapters.sharing.shareTextFile).not.toHaveBeenCalled();
  });

  test('is disabled offline', async () => {
    await openExport({}, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Share file' })).toBeDisabled();
  });
});
