import { buildHome, buildSessionToken } from './builders/account';

class Reply {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

/** A 4xx response. */
export function buildRefusal(code, message, { status = 422, fields } = {}) {
  return new Reply(status, { code, message, fields });
}

export const SERVER_ERROR = new Reply(503, { code: 'unavailable', message: 'Unavailable' });
export const TIMEOUT = () => Promise.reject(Object.assign(new Error('timeout'), { code: 'ETIMEDOUT' }));
export const NETWORK_ERROR = () => Promise.reject(Object.assign(new Error('network'), { code: 'ERR_NETWORK' }));
export const NO_RESPONSE = () => new Promise(() => {});

/**
 * Answers axios from `responses`, which maps "METHOD /path" to a body, a failure from this module,
 * or a function of the request. Tests may change `responses` while they run.
 */
export function createFakeApi(initialResponses) {
  const responses = {
    'GET /healthz': {},
    'GET /home': buildHome(),
    'POST /auth/confirmations': { challengeId: 'challenge', options: {} },
    'POST /auth/session/renew': buildSessionToken(),
    'DELETE /auth/session': '',
    ...initialResponses,
  };
  const requests = [];

  async function handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers, config };
    requests.push(request);

    const response =
      responses[route] ?? buildRefusal('not_found', `No fake response for route=${route}`, { status: 404 });
    const result = typeof response === 'function' ? await response(request) : response;
    const { status, data } = result instanceof Reply ? result : new Reply(200, result);
    return { status, data, config, headers: { 'x-request-id': 'REQUEST123', 'server-time': api.getServerTime() } };
  }

  const api = {
    responses,
    requests,
    handleRequest,
    getServerTime: () => new Date().toISOString(),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
  return api;
}
