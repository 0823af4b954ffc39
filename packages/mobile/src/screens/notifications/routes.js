import { listNotificationPreferences, listNotifications } from '../../services/api/notifications';

export const notificationsRoutes = [
  {
    name: 'NotificationList',
    path: 'notifications',
    prefetch: { notifications: listNotifications },
    getComponent: () => require('./NotificationListScreen').NotificationListScreen,
  },
  {
    name: 'NotificationPreferences',
    path: 'notifications/preferences',
    prefetch: { notificationPreferences: listNotificationPreferences },
    getComponent: () => require('./NotificationPreferencesScreen').NotificationPreferencesScreen,
  },
];
