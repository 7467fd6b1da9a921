import * as Sentry from '@sentry/react-native';

/** An allow-list, so that a field that a later SDK version adds is not sent either. */
function filterEvent(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    exception: {
      values: event.exception?.values.map(({ type, value, stacktrace }) => ({
        type,
        value,
        stacktrace,
      })),
    },
    user: event.user?.id ? { id: event.user.id } : undefined,
  };
}

/** Reports uncaught and passed errors to Sentry. Without a `dsn` it sends nothing. */
export function createCrashReporter({ dsn, release }) {
  if (dsn) {
    Sentry.init({
      dsn,
      release,
      // The native SDKs send their own events, with device details, past beforeSend.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      beforeSend: filterEvent,
    });
  }
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
    setUserId: id => Sentry.setUser(id ? { id } : null),
  };
}
