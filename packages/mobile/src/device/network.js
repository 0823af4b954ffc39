import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export const network = {
  /** Reports the current state and each change. Returns a function that stops watching. */
  watchConnection(onChange) {
    const reportState = (state) => onChange(state.isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
