/** `reminders` is what the phone has scheduled, and `tapReminder` taps one. */
export function createFakeNotifications() {
  let reportTap = null;
  const notifications = {
    reminders: [],
    getPermission: jest.fn(async () => 'requestable'),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    async replaceReminders(reminders) {
      notifications.reminders = reminders;
    },
    async clearReminders() {
      notifications.reminders = [];
    },
    watchReminderTaps(onTap) {
      reportTap = onTap;
      return () => (reportTap = null);
    },
    tapReminder: (link) => reportTap(link),
  };
  return notifications;
}
