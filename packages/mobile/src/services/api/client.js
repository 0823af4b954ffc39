import { create as createAxios } from 'axios';
import i18next from 'i18next';

import { REQUEST_TIMEOUT_MS } from '../../constants/timing';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { clearSession, requireSignIn, useSessionStore } from '../../stores/sessionStore';
import { setServerTime } from '../../utils/serverClock';
import { ExpectedError } from '../errors';

export const httpClient = createAxios({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: () => true,
  transitional: { clarifyTimeoutError: true },
});

/**
 * Sends a request and returns the response body. Every failure is an `ExpectedError`.
 * @param {import('axios').AxiosRequestConfig & {isPublic?: boolean, idempotencyKey?: string}} request
 */
export async function sendRequest({ isPublic = false, idempotencyKey, headers, ...config }) {
  const token = isPublic ? null : useSessionStore.getState().token;
  const response = await fetchResponse({
    ...config,
    headers: {
      'Accept-Language': i18next.language,
      Authorization: token ? `Bearer ${token}` : undefined,
      'Idempotency-Key': idempotencyKey,
      ...headers,
    },
  });
  if (response.status < 300) {
    return response.data;
  }

  const { code, message, fields } = response.data ?? {};
  // A late 401 for an earlier token must not end the current session.
  if (response.status === 401 && token && token === useSessionStore.getState().token) {
    await endRejectedSession(code);
  }
  const isRefusal = response.status < 500 && Boolean(code);
  throw new ExpectedError(isRefusal ? 'refused' : 'server', {
    code,
    message,
    fields,
    requestId: response.headers['x-request-id'],
  });
}

async function fetchResponse(config) {
  const deadline = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await httpClient.request(config);
    useConnectivityStore.setState({ isApiReachable: true });
    // An error page from a proxy has no Server-Time.
    if (response.headers['server-time']) {
      setServerTime(response.headers['server-time']);
    }
    return response;
  } catch (error) {
    // Android reports an expired timeout as a network error.
    if (error.code === 'ETIMEDOUT' || Date.now() >= deadline) {
      throw new ExpectedError('timeout');
    }
    useConnectivityStore.setState({ isApiReachable: false });
    throw new ExpectedError('unreachable');
  }
}

async function endRejectedSession(code) {
  const isRevoked = code === 'session_revoked';
  requireSignIn(isRevoked ? 'revoked' : 'expired');
  if (isRevoked) {
    await clearSession();
  }
}

export function checkHealth() {
  return sendRequest({ url: '/healthz', isPublic: true });
}
