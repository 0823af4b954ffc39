import { create } from 'zustand';

import { useSessionStore } from './sessionStore';
import { readEncryptedItem, writeEncryptedItem } from '../services/encryptedStorage';

const STORAGE_NAME = 'attempts';

/**
 * A confirmed request, stored from just before it is sent until the customer has seen its outcome.
 * Attempts outlive restarts and sign-out.
 *
 * @typedef {object} Attempt
 * @property {string} idempotencyKey
 * @property {string} customerId
 * @property {string} method
 * @property {string} path
 * @property {string} body The exact text that the passkey signed.
 * @property {AttemptSummary} summary
 * @property {boolean} [isSending]
 * @property {import('../services/api/schema').Outcome} [outcome] Absent while unknown.
 *
 * @typedef {object} AttemptSummary
 * @property {string} title Such as "Pix to Jonas Ribeiro".
 * @property {number} [amountCents]
 * @property {string} [recipientKey] Tells apart requests to one path, for the duplicate warning.
 */

export const useAttemptStore = create(() => ({ /** @type {Attempt[]} */ attempts: [] }));

/** Returns the signed-in customer's attempts that are not being sent right now. */
export function useCustomerAttempts() {
  const customerId = useSessionStore((state) => state.customer?.id);
  return useAttemptStore((state) => state.attempts).filter(
    (attempt) => attempt.customerId === customerId && !attempt.isSending,
  );
}

export function findAttempt(idempotencyKey) {
  return useAttemptStore.getState().attempts.find((attempt) => attempt.idempotencyKey === idempotencyKey);
}

export async function loadAttempts() {
  const attempts = (await readEncryptedItem(STORAGE_NAME)) ?? [];
  useAttemptStore.setState({ attempts: attempts.map((attempt) => ({ ...attempt, isSending: false })) });
}

export function addAttempt(attempt) {
  return replaceAttempts((attempts) => [...attempts, attempt]);
}

export function updateAttempt(idempotencyKey, changes) {
  return replaceAttempts((attempts) =>
    attempts.map((attempt) => (attempt.idempotencyKey === idempotencyKey ? { ...attempt, ...changes } : attempt)),
  );
}

export function removeAttempt(idempotencyKey) {
  return replaceAttempts((attempts) => attempts.filter((attempt) => attempt.idempotencyKey !== idempotencyKey));
}

function replaceAttempts(transformAttempts) {
  useAttemptStore.setState((state) => ({ attempts: transformAttempts(state.attempts) }));
  return writeEncryptedItem(STORAGE_NAME, useAttemptStore.getState().attempts);
}
