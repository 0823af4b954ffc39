import { buildSessionToken } from './builders/account';
import { pressButton } from './renderApp';

export const PASSKEY_RESPONSES = {
  'POST /auth/passkey/enrolment': { challengeId: 'enrolment-challenge', options: {} },
  'POST /auth/passkey/challenge': { challengeId: 'sign-in-challenge', options: {} },
  'POST /auth/passkey/verify': buildSessionToken(),
};

export async function completeDocumentStep() {
  await pressButton('Take photo');
  await pressButton('Continue');
}

/** Returns the multipart fields of each request to a route. */
export function listUploadedFields(api, route) {
  return api.listRequests(route).map(({ body }) => Object.fromEntries(body.entries()));
}
