import { addAttempt, findAttempt, updateAttempt } from '../stores/attemptStore';
import { invalidateQueries } from '../stores/queryCacheStore';
import { useSessionStore } from '../stores/sessionStore';
import { createConfirmation, getOutcome, sendConfirmedRequest } from './api/confirmations';
import { getDeviceAdapters } from './deviceAdapters';
import { reportUnexpectedError } from './errors';

/** Serializes the body once and gives the request its idempotency key. */
export function buildAttempt({ method = 'POST', path, body }, summary) {
  return {
    idempotencyKey: getDeviceAdapters().crypto.createUuid(),
    customerId: useSessionStore.getState().customer.id,
    method,
    path,
    body: body === undefined ? '' : JSON.stringify(body),
    summary,
  };
}

/**
 * Signs, stores and sends a new attempt, and records its outcome if it is known. It throws only
 * before the request is sent.
 */
export async function sendAttempt(attempt) {
  const confirmation = await signAttempt(attempt);
  try {
    await addAttempt({ ...attempt, isSending: true });
    const outcome = await requestOutcome(attempt, confirmation);
    if (outcome) {
      recordOutcome(attempt.idempotencyKey, outcome);
    }
  } finally {
    setIsSending(attempt.idempotencyKey, false);
  }
}

/** Sends a stored attempt again, with the same key and a new confirmation. */
export async function retryAttempt(attempt) {
  setIsSending(attempt.idempotencyKey, true);
  try {
    const outcome = await requestOutcome(attempt, await signAttempt(attempt));
    // A refusal here says nothing about the first request, so checkAttempt decides.
    if (outcome?.status === 'completed') {
      recordOutcome(attempt.idempotencyKey, outcome);
    }
  } finally {
    setIsSending(attempt.idempotencyKey, false);
  }
}

/** Asks the server what became of an attempt. It is a read: nothing is sent again. */
export async function checkAttempt(idempotencyKey) {
  const attemptBefore = findAttempt(idempotencyKey);
  const outcome = await getOutcome(idempotencyKey);
  const wasRetriedMeanwhile = findAttempt(idempotencyKey) !== attemptBefore;
  if (outcome.status !== 'pending' && !wasRetriedMeanwhile) {
    recordOutcome(idempotencyKey, outcome);
  }
}

async function signAttempt({ method, path, idempotencyKey, body }) {
  const { crypto, passkeys } = getDeviceAdapters();
  const { taxId } = useSessionStore.getState().customer;
  const bodySha256 = await crypto.hashSha256(body);
  const { challengeId, options } = await createConfirmation({ method, path, idempotencyKey, bodySha256 });
  return { challengeId, credential: await passkeys.getAssertion({ options, taxId }) };
}

/** Returns null after a timeout, a lost connection or a 5xx. */
async function requestOutcome(attempt, confirmation) {
  try {
    return { status: 'completed', result: await sendConfirmedRequest(attempt, confirmation) };
  } catch (error) {
    if (error.kind !== 'refused') {
      return null;
    }
    return { status: 'refused', error: { code: error.code, message: error.serverMessage, fields: error.fields } };
  }
}

function setIsSending(idempotencyKey, isSending) {
  updateAttempt(idempotencyKey, { isSending }).catch(reportUnexpectedError);
}

function recordOutcome(idempotencyKey, outcome) {
  updateAttempt(idempotencyKey, { outcome }).catch(reportUnexpectedError);
  invalidateQueries();
}
