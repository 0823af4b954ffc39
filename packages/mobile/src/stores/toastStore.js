import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 3_000;

export const useToastStore = create(() => ({ message: null }));

let hideTimer = null;

/** Briefly confirms an action that has no screen of its own, such as copying. */
export function showToast(message) {
  useToastStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => useToastStore.setState({ message: null }), TOAST_DURATION_MS);
}
