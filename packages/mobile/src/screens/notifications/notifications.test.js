import { act, screen } from '@testing-library/react-native';

import { signOut, startSession } from '../../services/session';
import { requireSignIn } from '../../stores/sessionStore';
import { buildSessionToken, buildTransaction } from '../../testing/builders/account';
import { buildNotification, buildNotificationPreference, buildReminder } from '../../testing/builders/notifications';
import { createFakeAdapters } from '../../testing/fakeAdapters';
import { NO_RESPONSE, SERVER_ERROR } from '../../testing/fakeApi';
import { advanceTime, pressButton, pressControl, renderScreen } from '../../testing/renderApp';

const PAGE = { items: [buildNotification()], nextCursor: null };
const RESPONSES = {
  'GET /notifications': PAGE,
  'POST /notifications/read': '',
  'GET /notification-preferences': [
    buildNotificationPreference({ category: 'security', isMandatory: true }),
    buildNotificationPreference(),
  ],
  'PATCH /notification-preferences': [buildNotificationPreference({ isEnabled: false })],
  'GET /reminders': [buildReminder()],
  'GET /transactions/transaction-1': buildTransaction({ kind: 'pix_in', amountCents: 2_800_00 }),
};

function renderWithResponses(routeName, { responses, permission = 'requestable', ...options } = {}) {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen(routeName, { adapters, responses: { ...RESPONSES, ...responses }, ...options });
}

describe('list', () => {
  test('shows a skeleton on the first load', async () => {
    await renderWithResponses('NotificationList', { responses: { 'GET /notifications': NO_RESPONSE } });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('offers a retry after an error', async () => {
    await renderWithResponses('NotificationList', { responses: { 'GET /notifications': SERVER_ERROR } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('explains an empty list', async () => {
    await renderWithResponses('NotificationList', {
      responses: { 'GET /notifications': { items: [], nextCursor: null } },
    });

    expect(screen.getByText('No notifications yet')).toBeVisible();
  });

  test('marks the notifications as read when it opens', async () => {
    const { api } = await renderWithResponses('NotificationList');

    expect(api.listRequests('POST /notifications/read').map(({ body }) => body)).toEqual([
      { newestId: 'notification-1' },
    ]);
  });

  test('keeps the unread mark during the visit', async () => {
    const readPage = { items: [buildNotification({ isRead: true })], nextCursor: null };
    const listPages = jest.fn().mockReturnValueOnce(PAGE).mockReturnValue(readPage);

    await renderWithResponses('NotificationList', { responses: { 'GET /notifications': listPages } });
    await advanceTime(100);

    expect(screen.getByRole('button', { name: /^Unread: Money received/ })).toBeVisible();
  });

  test('marks nothing as read offline', async () => {
    const { api } = await renderWithResponses('NotificationList', { cache: { notifications: PAGE }, isOffline: true });

    expect(api.listRequests('POST /notifications/read')).toEqual([]);
  });

  test('opens the subject of a notification', async () => {
    await renderWithResponses('NotificationList');

    await pressButton(/Money received/);

    expect(screen.getByText('Pix received')).toBeVisible();
  });

  test('loads older notifications', async () => {
    const olderPage = { items: [buildNotification({ id: 'notification-0', title: 'New passkey' })], nextCursor: null };
    const listPages = ({ params }) => (params.cursor ? olderPage : { ...PAGE, nextCursor: 'cursor-1' });
    await renderWithResponses('NotificationList', { responses: { 'GET /notifications': listPages } });

    await pressButton('Show older notifications');

    expect(screen.getByText('New passkey')).toBeVisible();
  });
});

describe('preferences', () => {
  test('disables a category', async () => {
    const { api } = await renderWithResponses('NotificationPreferences');

    await pressControl('switch', 'Consortiums');

    expect(api.listRequests('PATCH /notification-preferences')[0].body).toEqual({
      category: 'consortium',
      isEnabled: false,
    });
  });

  test('moves the switch before the save finishes', async () => {
    await renderWithResponses('NotificationPreferences', {
      responses: { 'PATCH /notification-preferences': NO_RESPONSE },
    });

    await pressControl('switch', 'Consortiums');

    expect(screen.getByRole('switch', { name: 'Consortiums' })).not.toBeChecked();
  });

  test('restores the switch after a failed save', async () => {
    await renderWithResponses('NotificationPreferences', {
      responses: { 'PATCH /notification-preferences': SERVER_ERROR },
    });

    await pressControl('switch', 'Consortiums');

    expect(screen.getByRole('switch', { name: 'Consortiums' })).toBeChecked();
  });

  test('has no switch for security notices', async () => {
    await renderWithResponses('NotificationPreferences');

    expect(screen.queryByRole('switch', { name: 'Security' })).toBeNull();
  });

  test('disables the switches offline', async () => {
    const cache = { notificationPreferences: [buildNotificationPreference()] };

    await renderWithResponses('NotificationPreferences', { cache, isOffline: true });

    expect(screen.getByRole('switch', { name: 'Consortiums' })).toBeDisabled();
  });
});

describe('reminder permission', () => {
  test('is not requested before the customer accepts the explanation', async () => {
    const { adapters } = await renderWithResponses('NotificationList');

    await advanceTime(2_000);

    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('schedules the reminders once granted', async () => {
    const { adapters } = await renderWithResponses('NotificationList');

    await pressButton('Remind me');
    await advanceTime(2_000);

    expect(adapters.notifications.reminders).toEqual([buildReminder()]);
  });

  test('is silent when denied', async () => {
    const { adapters } = await renderWithResponses('NotificationList');
    adapters.notifications.requestPermission.mockResolvedValue('denied');

    await pressButton('Remind me');

    expect(screen.queryByText(/remind/i)).toBeNull();
  });

  test('is not offered again after "Not now"', async () => {
    await renderWithResponses('NotificationList');

    await pressButton('Not now');

    expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
  });

  test("leads from the preferences to the phone's settings when denied", async () => {
    const { adapters } = await renderWithResponses('NotificationPreferences', { permission: 'denied' });

    await pressButton('Open phone settings');

    expect(adapters.notifications.openSettings).toHaveBeenCalled();
  });
});

describe('scheduled reminders', () => {
  async function renderWithReminders(responses) {
    const app = await renderWithResponses('NotificationPreferences', { permission: 'granted', responses });
    await advanceTime(2_000);
    return { api: app.api, notifications: app.adapters.notifications };
  }

  test('are replaced after a write', async () => {
    const { api, notifications } = await renderWithReminders();
    api.responses['GET /reminders'] = [];

    await pressControl('switch', 'Consortiums');
    await advanceTime(2_000);

    expect(notifications.reminders).toEqual([]);
  });

  test('are cancelled at sign-out', async () => {
    const { notifications } = await renderWithReminders();

    await act(signOut);

    expect(notifications.reminders).toEqual([]);
  });

  test('ignore a response that arrives after sign-out', async () => {
    let sendResponse;
    const { notifications } = await renderWithReminders({
      'GET /reminders': () => new Promise((resolve) => (sendResponse = resolve)),
    });
    await act(signOut);

    sendResponse([buildReminder()]);
    await advanceTime(0);

    expect(notifications.reminders).toEqual([]);
  });

  test('are kept when the session expires', async () => {
    const { notifications } = await renderWithReminders();

    await act(async () => requireSignIn('expired'));

    expect(notifications.reminders).toHaveLength(1);
  });

  test('open their link when tapped', async () => {
    const { notifications } = await renderWithReminders();

    act(() => notifications.tapReminder('transactions/transaction-1'));

    expect(await screen.findByText('Pix received')).toBeVisible();
  });

  test('open their link after the sign-in that an expired session requires', async () => {
    const { notifications } = await renderWithReminders();
    act(() => notifications.tapReminder('transactions/transaction-1'));
    await advanceTime(500);
    act(() => requireSignIn('expired'));
    await advanceTime(20_000);

    await act(() => startSession(buildSessionToken()));

    expect(await screen.findByText('Pix received')).toBeVisible();
  });
});
