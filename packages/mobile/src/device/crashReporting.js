import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';

const SCREEN_CATEGORY = 'navigation.screen';

// No pattern can find a customer's free text inside a message, so only these known forms are sent.
const SAFE_MESSAGE_PATTERNS = [
  /^operation failed: kind=[a-z]+ code=[a-z_]+$/i,
  /^Cannot (read|set) property '[a-z_$]+' of (null|undefined)$/i,
  /^Property '[a-z_$]+' doesn't exist$/i,
  /^[a-z_$.]+ is not a function( \(it is [a-z]+\))?$/i,
];

function redactException({ type, value, stacktrace, mechanism }) {
  const isSafe = SAFE_MESSAGE_PATTERNS.some((pattern) => pattern.test(value));
  return { type, value: isSafe ? value : '[redacted]', stacktrace, mechanism };
}

/** Rebuilds an event from an allowlist, so that a field added by a later SDK version is not sent. */
function redactEvent(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    breadcrumbs: event.breadcrumbs,
    exception: { values: event.exception?.values.map(redactException) },
  };
}

/** Starts reporting unhandled errors. Without a DSN Sentry has no client, and `crashReporting` does nothing. */
export function startCrashReporting({ dsn, release }) {
  if (!dsn) {
    return;
  }
  init({
    dsn,
    release,
    // The native SDKs bypass beforeSend, record request URLs and queue events on disk.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === SCREEN_CATEGORY ? breadcrumb : null),
    beforeSend: redactEvent,
  });
}

export const crashReporting = {
  reportError: (error) => captureException(error),
  recordNavigation: (routeName) =>
    addBreadcrumb({ type: 'navigation', category: SCREEN_CATEGORY, data: { to: routeName } }),
};
