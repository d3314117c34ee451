import * as Sentry from "@sentry/react-native";

import { settings } from "./settings";

Sentry.init({
  dsn: settings.sentryDsn,
  sendDefaultPii: false,
  // Breadcrumbs record URLs, tapped labels and console output, all of which can name a person or a home.
  maxBreadcrumbs: 0,
  beforeSend: ({ user, request, extra, breadcrumbs, ...event }) => event,
});

export function capture(error: unknown) {
  Sentry.captureException(error);
}
