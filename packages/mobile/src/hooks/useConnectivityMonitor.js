import { useEffect } from 'react';

import { useInterval } from './useInterval';
import { RECONNECT_INTERVAL_MS } from '../constants/timing';
import { checkHealth } from '../services/api/client';
import { getDeviceAdapters } from '../services/deviceAdapters';
import { reportUnexpectedError } from '../services/errors';
import { useConnectivityStore } from '../stores/connectivityStore';

/** Follows the phone's connection and, while the API is unreachable, probes it until it answers. */
export function useConnectivityMonitor() {
  useEffect(
    () => getDeviceAdapters().network.watchConnection((hasNetwork) => useConnectivityStore.setState({ hasNetwork })),
    [],
  );

  const isEnabled = useConnectivityStore((state) => state.hasNetwork && state.isForeground && !state.isApiReachable);
  useInterval(() => checkHealth().catch(reportUnexpectedError), RECONNECT_INTERVAL_MS, { isEnabled });
}
