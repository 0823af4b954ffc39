import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// The setting is read asynchronously. Sharing it lets a component that mounts later start with it.
const useMotionStore = create(() => ({ isReduced: false }));

function setIsReduced(isReduced) {
  useMotionStore.setState({ isReduced });
}

export function useReducedMotion() {
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return useMotionStore((state) => state.isReduced);
}
