import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildHome } from '../../testing/builders/account';
import { NETWORK_ERROR, NO_RESPONSE, SERVER_ERROR, TIMEOUT } from '../../testing/fakeApi';
import { advanceTime, pressButton, renderScreen, restartApp } from '../../testing/renderApp';

const INSTALMENT_ITEM = {
  category: 'consortium',
  tone: 'warning',
  title: 'Instalment 19',
  subtitle: 'Cattle',
  amountCents: 1_170_00,
  link: 'quotas',
};

describe('content', () => {
  test('shows the balance', async () => {
    await renderScreen('Home');

    expect(screen.getByText('R$184,320.55')).toBeVisible();
  });

  test('describes the 30-day chart in words', async () => {
    await renderScreen('Home');

    expect(screen.getByLabelText('In 30 days the balance went from R$121,840.55 to R$184,320.55')).toBeVisible();
  });

  test('refreshes in one request', async () => {
    const { api } = await renderScreen('Home');

    expect(api.requests.map(({ route }) => route)).toEqual(['GET /home']);
  });

  test('tells a new account that it has no transactions', async () => {
    await renderScreen('Home', { responses: { 'GET /home': buildHome({ recentTransactions: [] }) } });

    expect(screen.getByText('No transactions yet')).toBeVisible();
  });

  test('disables Transfer for a blocked customer', async () => {
    await renderScreen('Home', { customer: { status: 'blocked' } });

    expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  });

  test('shows money that arrives while it is open', async () => {
    const { api } = await renderScreen('Home');
    api.responses['GET /home'] = buildHome({ account: buildAccount({ balanceCents: 200_000_00 }) });

    await advanceTime(10_000);

    expect(screen.getByText('R$200,000.00')).toBeVisible();
  });
});

describe('hide toggle', () => {
  test('hides every amount', async () => {
    const home = buildHome({ actionItems: [INSTALMENT_ITEM], account: buildAccount({ receivableCents: 500_00 }) });
    await renderScreen('Home', { responses: { 'GET /home': home } });

    await pressButton('Hide amounts');

    expect([...screen.queryAllByText(/R\$\d/), ...screen.queryAllByLabelText(/R\$\d/)]).toEqual([]);
  });

  test('is remembered after a restart', async () => {
    const { adapters } = await renderScreen('Home');
    await pressButton('Hide amounts');

    await restartApp({ adapters });

    expect(screen.getByRole('button', { name: 'Show amounts' })).toBeVisible();
  });
});

describe('loading and failure', () => {
  test('shows a skeleton on the first load', async () => {
    await renderScreen('Home', { responses: { 'GET /home': NO_RESPONSE } });

    expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
  });

  test('shows the cache without waiting for the response', async () => {
    await renderScreen('Home', { cache: { home: buildHome() }, responses: { 'GET /home': NO_RESPONSE } });

    expect(screen.getByText('R$184,320.55')).toBeVisible();
  });

  test('shows the request ID of a server error', async () => {
    await renderScreen('Home', { responses: { 'GET /home': SERVER_ERROR } });

    expect(screen.getByText('Code for support: REQUEST123')).toBeVisible();
  });

  test('loads on retry after a timeout', async () => {
    const { api } = await renderScreen('Home', { responses: { 'GET /home': TIMEOUT } });
    api.responses['GET /home'] = buildHome();

    await pressButton('Try again');

    expect(screen.getByText('R$184,320.55')).toBeVisible();
  });

  test('offers a retry when Android reports the timeout as a network error', async () => {
    const failLate = () => new Promise((resolve) => setTimeout(resolve, 15_000)).then(NETWORK_ERROR);
    await renderScreen('Home', { responses: { 'GET /home': failLate } });

    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('dates the cache when a refresh fails', async () => {
    await renderScreen('Home', { cache: { home: buildHome() }, responses: { 'GET /home': TIMEOUT } });

    expect(screen.getByText('as of 10:00, today')).toBeVisible();
  });
});

describe('offline', () => {
  test('disables Transfer', async () => {
    await renderScreen('Home', { cache: { home: buildHome() }, isOffline: true });

    expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled();
  });

  test('says when nothing is cached', async () => {
    await renderScreen('Home', { isOffline: true });

    expect(screen.getByText('Not saved on this phone yet')).toBeVisible();
  });

  test('shows the banner when the API is unreachable', async () => {
    await renderScreen('Home', { responses: { 'GET /home': NETWORK_ERROR } });

    expect(screen.getByText(/^No connection/)).toBeVisible();
  });

  test('loads by itself when the signal returns', async () => {
    const { adapters } = await renderScreen('Home', { isOffline: true });

    await act(async () => adapters.network.setHasNetwork(true));

    expect(await screen.findByText('R$184,320.55')).toBeVisible();
  });

  test('opens a main screen that was prefetched and never visited', async () => {
    const responses = { 'GET /pix/recent-recipients': [{ name: 'Ana Ferreira', pixKey: 'ana@example.com' }] };
    const { adapters } = await renderScreen('Home', { responses });
    await advanceTime(2_000);

    await restartApp({
      adapters,
      isOffline: true,
      navigationState: { routes: [{ name: 'Tabs' }, { name: 'TransferRecipient' }] },
    });

    expect(screen.getByText('Ana Ferreira')).toBeOnTheScreen();
  });
});
