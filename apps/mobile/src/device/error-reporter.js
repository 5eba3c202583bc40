import { captureException, init } from "@sentry/react-native";
import { scrubEvent } from "./scrub-event.js";

/** Reports crashes and errors to Sentry. Without a `dsn` it does nothing. */
export function createErrorReporter({ dsn }) {
  if (!dsn) return { reportError() {} };

  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold tile and feed URLs, which reveal a position, and native crash reports
    // bypass beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void captureException(error) };
}
