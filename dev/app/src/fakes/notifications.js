const PERMISSION_STORAGE_NAME = 'dev.reminderPermission';
const REMINDERS_STORAGE_NAME = 'dev.reminders';

/** Keeps the schedule in localStorage, where a developer or a test can read it. It delivers nothing. */
export const fakeNotifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_STORAGE_NAME) ?? 'requestable',
  async requestPermission() {
    localStorage.setItem(PERMISSION_STORAGE_NAME, 'granted');
    return 'granted';
  },
  async openSettings() {},
  replaceReminders: async (reminders) => localStorage.setItem(REMINDERS_STORAGE_NAME, JSON.stringify(reminders)),
  clearReminders: async () => localStorage.removeItem(REMINDERS_STORAGE_NAME),
  watchReminderTaps: () => () => {},
};
