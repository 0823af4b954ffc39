import i18next from 'i18next';

import { useLinkStore } from '../stores/linkStore';
import { useReminderStore } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { listReminders } from './api/notifications';
import { getDeviceAdapters } from './deviceAdapters';
import { reportUnexpectedError } from './errors';

let lastScheduleChange = Promise.resolve();

/** Runs changes in sequence, so that one still in progress cannot undo a sign-out. */
function enqueueScheduleChange(changeSchedule) {
  lastScheduleChange = lastScheduleChange.then(changeSchedule).catch(reportUnexpectedError);
}

function getChannelName() {
  return i18next.t('reminders.channelName');
}

export async function refreshReminderPermission() {
  useReminderStore.setState({ permission: await getDeviceAdapters().notifications.getPermission() });
}

/** Shows the phone's prompt. Call it only from a control that explains reminders. */
export async function requestReminderPermission() {
  const permission = await getDeviceAdapters().notifications.requestPermission(getChannelName());
  useReminderStore.setState({ permission });
}

/** Replaces the phone's schedule with the server's, unless the customer signed out during the request. */
export async function syncReminders(customerId) {
  const reminders = await listReminders();
  if (useSessionStore.getState().customer?.id === customerId) {
    enqueueScheduleChange(() => getDeviceAdapters().notifications.replaceReminders(reminders, getChannelName()));
  }
}

export function clearReminders() {
  useLinkStore.setState({ lastRequest: null });
  enqueueScheduleChange(() => getDeviceAdapters().notifications.clearReminders());
}
