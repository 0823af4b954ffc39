import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  hasNetwork: true,
  isApiReachable: true,
  isForeground: true,
}));

export function useIsOffline() {
  return useConnectivityStore((state) => !state.hasNetwork || !state.isApiReachable);
}
