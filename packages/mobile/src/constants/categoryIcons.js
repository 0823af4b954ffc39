/** The icon of each `NotificationCategory`. */
export const CATEGORY_ICONS = {
  security: 'lock-closed-outline',
  payments: 'swap-horizontal-outline',
  consortium: 'calendar-outline',
  investments: 'trending-up-outline',
  insurance: 'shield-checkmark-outline',
  hedge: 'analytics-outline',
  support: 'chatbubbles-outline',
};
