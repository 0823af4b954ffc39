export function buildNotification(overrides) {
  return {
    id: 'notification-1',
    category: 'payments',
    title: 'Money received',
    body: 'Jonas Ribeiro sent you R$2,800.00.',
    link: 'transactions/transaction-1',
    createdAt: '2027-01-08T12:41:07Z',
    isRead: false,
    ...overrides,
  };
}

export function buildNotificationPreference(overrides) {
  return { category: 'consortium', isEnabled: true, isMandatory: false, ...overrides };
}

export function buildReminder(overrides) {
  return {
    id: 'instalment-1',
    category: 'consortium',
    remindAt: '2027-01-14T12:00:00Z',
    title: 'Instalment due tomorrow',
    body: 'An instalment of your cattle consortium is due on 15 Jan 2027.',
    link: 'quotas',
    ...overrides,
  };
}
