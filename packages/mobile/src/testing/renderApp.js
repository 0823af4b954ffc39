import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppShell } from '../navigation/AppShell';
import { tabRoutes } from '../navigation/routes';
import { httpClient } from '../services/api/client';
import { startSession } from '../services/session';
import { startApp } from '../services/startApp';
import { useAttemptStore } from '../stores/attemptStore';
import { useConnectivityStore } from '../stores/connectivityStore';
import { useLinkStore } from '../stores/linkStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { setQueryData, useQueryCacheStore } from '../stores/queryCacheStore';
import { useReminderStore } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { useToastStore } from '../stores/toastStore';
import { buildCustomer, buildHome, buildSessionToken } from './builders/account';
import { createFakeAdapters } from './fakeAdapters';
import { createFakeApi } from './fakeApi';

const STORES = [
  useAttemptStore,
  useConnectivityStore,
  useLinkStore,
  usePreferencesStore,
  useQueryCacheStore,
  useReminderStore,
  useSessionStore,
  useToastStore,
];
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/**
 * Starts the app from whatever `adapters` has stored, or signed in as `customer`.
 *
 * @param {object} [options]
 * @param {Record<string, unknown>} [options.responses] See `createFakeApi`.
 * @param {Record<string, unknown>} [options.cache] Query data, by key.
 * @param {object} [options.customer] Overrides for `buildCustomer`.
 */
export async function renderApp({
  responses,
  adapters = createFakeAdapters(),
  customer,
  cache = {},
  isOffline = false,
  navigationState,
} = {}) {
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  const api = createFakeApi({
    'GET /home': buildHome({ customer: buildCustomer(customer) }),
    'POST /auth/session/renew': buildSessionToken(customer),
    ...responses,
  });
  httpClient.defaults.adapter = api.handleRequest;
  adapters.network.setHasNetwork(!isOffline);
  useConnectivityStore.setState({ hasNetwork: !isOffline });

  await startApp({ deviceAdapters: adapters, apiBaseUrl: 'https://porteira.test' });
  if (customer) {
    await startSession(buildSessionToken(customer));
  }
  Object.entries(cache).forEach(([key, data]) => setQueryData(key, data));

  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppShell initialNavigationState={navigationState} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return { api, adapters };
}

/** Starts the app signed in as an account holder, on a tab or on a screen above Home. */
export function renderScreen(routeName, { params, customer = {}, ...options } = {}) {
  const route = { name: routeName, params };
  const isTab = tabRoutes.some(({ name }) => name === routeName);
  const routes = isTab ? [{ name: 'Tabs', state: { routes: [route] } }] : [{ name: 'Tabs' }, route];
  return renderApp({ ...options, customer, navigationState: { routes } });
}

/** Moves the clock and lets the resulting requests and renders finish. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses a control and waits for its requests and any screen transition. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(500);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces a field's text in one change, as pasting does. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Ends the process after its pending writes, and starts the app again on the same phone. */
export async function restartApp(options) {
  await advanceTime(500);
  screen.unmount();
  jest.clearAllTimers();
  return renderApp(options);
}
