import { useEffect, useState } from 'react';

import { getCachedData } from './threadQuery';
import { createMessage } from '../../services/api/support';
import { getDeviceAdapters } from '../../services/deviceAdapters';
import { reportUnexpectedError } from '../../services/errors';
import { invalidateQueries, setQueryData, useQueryCacheStore } from '../../stores/queryCacheStore';

const OUTBOX_KEY = 'messages/outbox';

function listOutboxEntries() {
  return getCachedData(OUTBOX_KEY) ?? [];
}

function removeOutboxEntry({ idempotencyKey }) {
  setQueryData(
    OUTBOX_KEY,
    listOutboxEntries().filter((entry) => entry.idempotencyKey !== idempotencyKey),
  );
}

function isInThread(entry, thread) {
  return thread?.items.some((message) => message.idempotencyKey === entry.idempotencyKey);
}

/**
 * Keeps each outgoing message in the encrypted cache until the thread lists it. A retry therefore
 * has the same idempotency key, even after a restart. Nothing is resent without the customer.
 *
 * @param {import('../../services/api/schema').SupportMessagePage} [thread]
 */
export function useOutbox(thread) {
  const storedEntries = useQueryCacheStore((state) => state.entries[OUTBOX_KEY]?.data) ?? [];
  const [deliveriesByKey, setDeliveriesByKey] = useState({});

  useEffect(() => {
    listOutboxEntries()
      .filter((entry) => isInThread(entry, thread))
      .forEach(removeOutboxEntry);
  }, [thread]);

  async function sendEntry({ request, idempotencyKey }) {
    const setDelivery = (delivery) => setDeliveriesByKey((current) => ({ ...current, [idempotencyKey]: delivery }));
    setDelivery({ status: 'sending' });
    try {
      await createMessage(request, idempotencyKey);
      setDelivery({ status: 'sent' });
      invalidateQueries();
    } catch (error) {
      reportUnexpectedError(error);
      setDelivery({ status: 'failed', error });
    }
  }

  function sendMessage(request) {
    const entry = { request, idempotencyKey: getDeviceAdapters().crypto.createUuid() };
    setQueryData(OUTBOX_KEY, [entry, ...listOutboxEntries()]);
    return sendEntry(entry);
  }

  const entries = storedEntries
    .filter((entry) => !isInThread(entry, thread))
    .map((entry) => ({ ...entry, status: 'failed', ...deliveriesByKey[entry.idempotencyKey] }));
  return { entries, sendMessage, resendEntry: sendEntry, discardEntry: removeOutboxEntry };
}
