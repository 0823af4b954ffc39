import { sendRequest } from './client';

/** @returns {Promise<import('./schema').NotificationPage>} */
export function listNotifications(cursor) {
  return sendRequest({ url: '/notifications', params: { cursor } });
}

/** Marks newestId and every older notification as read. */
export function markNotificationsRead(newestId) {
  return sendRequest({ method: 'POST', url: '/notifications/read', data: { newestId } });
}

/** @returns {Promise<import('./schema').NotificationPreferences>} */
export function listNotificationPreferences() {
  return sendRequest({ url: '/notification-preferences' });
}

/** @returns {Promise<import('./schema').NotificationPreferences>} */
export function updateNotificationPreference({ category, isEnabled }) {
  return sendRequest({ method: 'PATCH', url: '/notification-preferences', data: { category, isEnabled } });
}

/** @returns {Promise<import('./schema').Reminder[]>} */
export function listReminders() {
  return sendRequest({ url: '/reminders' });
}
