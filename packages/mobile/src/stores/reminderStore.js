import { create } from 'zustand';

/** @typedef {'granted' | 'requestable' | 'denied'} ReminderPermission Only the phone's settings can undo `denied`. */

export const useReminderStore = create(() => ({
  /** @type {ReminderPermission | null} Null until the phone has reported it. */
  permission: null,
}));
