import { act, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { buildLinking } from './linking';
import { signOut } from '../services/session';
import { buildSessionToken, buildTransaction } from '../testing/builders/account';
import { createFakeAdapters } from '../testing/fakeAdapters';
import { buildRefusal, NO_RESPONSE } from '../testing/fakeApi';
import { advanceTime, fillField, pressButton, renderApp, renderScreen, restartApp } from '../testing/renderApp';

const MINUTE_MS = 60_000;
const BALANCE = 'R$184,320.55';
const EXPIRED = buildRefusal('session_expired', 'Expired', { status: 401 });
const REVOKED = buildRefusal('session_revoked', 'Revoked', { status: 401 });
const SIGN_IN_RESPONSES = {
  'POST /auth/passkey/challenge': { challengeId: 'challenge', options: {} },
  'POST /auth/passkey/verify': buildSessionToken(),
};

beforeEach(() => AppState.addEventListener.mockClear());

function changeAppState(appState) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

async function stayInBackground(durationMs) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

/** Opens Home, and answers its next refresh with a 401. */
async function rejectSession(refusal) {
  const app = await renderScreen('Home', { responses: SIGN_IN_RESPONSES });
  app.api.responses['GET /home'] = refusal;
  await advanceTime(10_000);
  await advanceTime(500);
  return app;
}

function hasStoredCache(adapters) {
  return adapters.storage.items.has('queryCache.customer-1');
}

describe('sign-in', () => {
  test('leads to Home', async () => {
    await renderApp({ responses: SIGN_IN_RESPONSES });

    await fillField('CPF or CNPJ', '123.456.789-09');
    await pressButton('Sign in with passkey');

    expect(screen.getByText(BALANCE)).toBeVisible();
  });

  test('is in Portuguese on a Portuguese phone', async () => {
    const adapters = createFakeAdapters();
    adapters.deviceInfo.getLanguageCode.mockReturnValue('pt');

    await renderApp({ adapters });

    expect(screen.getByRole('button', { name: 'Entrar com chave de acesso' })).toBeVisible();
  });

  test("does not show the previous customer's cache", async () => {
    const { api } = await rejectSession(EXPIRED);
    api.responses['POST /auth/passkey/verify'] = buildSessionToken({ id: 'customer-2', legalName: 'Tiago Moreira' });
    api.responses['GET /home'] = NO_RESPONSE;

    await pressButton('Sign in with passkey');

    expect(screen.getByText('Tiago')).toBeVisible();
    expect(screen.queryByText(BALANCE)).toBeNull();
  });
});

describe('end of a session', () => {
  test('a 401 leads to sign-in with the tax ID filled in', async () => {
    await rejectSession(EXPIRED);

    expect(screen.getByLabelText('CPF or CNPJ')).toHaveDisplayValue('123.456.789-09');
  });

  test('an expired token keeps the cache', async () => {
    const { adapters } = await rejectSession(EXPIRED);

    await restartApp({ adapters, isOffline: true });

    expect(screen.getByText(BALANCE)).toBeVisible();
  });

  test('a revoked session deletes the cache', async () => {
    const { adapters } = await rejectSession(REVOKED);

    expect(hasStoredCache(adapters)).toBe(false);
  });

  test('sign-out deletes the cache', async () => {
    const { adapters } = await renderScreen('Home');
    await advanceTime(500);
    expect(hasStoredCache(adapters)).toBe(true);

    await act(signOut);

    expect(hasStoredCache(adapters)).toBe(false);
  });

  test('the token is renewed while the app is in use', async () => {
    const { api } = await renderScreen('Home', {
      responses: { 'POST /auth/session/renew': { ...buildSessionToken(), token: 'token-2' } },
    });

    await advanceTime(3 * MINUTE_MS);

    expect(api.listRequests('GET /home').at(-1).headers.Authorization).toBe('Bearer token-2');
  });
});

describe('lock', () => {
  async function renderHomeThatStaysLocked() {
    const app = await renderScreen('Home');
    app.adapters.localAuthentication.verifyUser.mockResolvedValue('cancelled');
    return app;
  }

  test('a cold start hides the balance until unlocked', async () => {
    const { adapters } = await renderHomeThatStaysLocked();

    await restartApp({ adapters });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
    expect(screen.queryByText(BALANCE)).toBeNull();
  });

  test.each([
    ['five minutes in the background', 5 * MINUTE_MS],
    ['a clock set back in the background', -60 * MINUTE_MS],
  ])('%s locks the app', async (_, durationMs) => {
    await renderHomeThatStaysLocked();

    await stayInBackground(durationMs);

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
  });

  test('a shorter absence does not lock the app', async () => {
    await renderHomeThatStaysLocked();

    await stayInBackground(5 * MINUTE_MS - 1);

    expect(screen.getByText(BALANCE)).toBeVisible();
  });

  test('unlocking keeps what was typed', async () => {
    await renderScreen('TransferRecipient', { responses: { 'GET /pix/recent-recipients': [] } });
    await fillField('Pix key', 'ana@example.com');

    await stayInBackground(6 * MINUTE_MS);

    expect(await screen.findByLabelText('Pix key')).toHaveDisplayValue('ana@example.com');
  });

  test('the app switcher shows the cover', async () => {
    await renderScreen('Home');

    await changeAppState('inactive');

    expect(screen.getByRole('heading', { name: 'Porteira' })).toBeVisible();
  });

  test('nothing is polled in the background', async () => {
    const { api } = await renderScreen('Home');

    await changeAppState('background');
    await advanceTime(MINUTE_MS);

    expect(api.listRequests('GET /home')).toHaveLength(1);
  });
});

describe('deep links', () => {
  function resolveLink(link) {
    const linking = buildLinking();
    return linking.getStateFromPath(link, linking.config)?.routes.at(-1);
  }

  test('a link passes its path parameter', () => {
    expect(resolveLink('/transactions/abc-1')).toMatchObject({ name: 'Receipt', params: { transactionId: 'abc-1' } });
  });

  test('a link opened while signed out is shown after sign-in', async () => {
    Linking.getInitialURL.mockResolvedValue('porteira://transactions/abc-1');
    await renderApp({ responses: { ...SIGN_IN_RESPONSES, 'GET /transactions/abc-1': buildTransaction() } });

    await fillField('CPF or CNPJ', '123.456.789-09');
    await pressButton('Sign in with passkey');

    expect(await screen.findByText('Pix sent')).toBeVisible();
  });

  test('a link cannot fill in a form', () => {
    expect(resolveLink('/transfer?pixKey=x&amountCents=100').params).toBeUndefined();
  });

  test.each(['/TransferReview', '/transactions/..%2Faccount'])('%s opens nothing', (link) => {
    expect(resolveLink(link)).toBeUndefined();
  });
});
