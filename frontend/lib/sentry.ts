import * as Sentry from "@sentry/react-native";

import { withoutPersonalData } from "./crashEvent";
import { settings } from "./settings";

Sentry.init({
  dsn: settings.sentryDsn,
  sendDefaultPii: false,
  // Breadcrumbs record URLs, tapped labels and console output, all of which can name a person or a home.
  maxBreadcrumbs: 0,
  // Nothing is sent while nothing goes wrong.
  enableAutoSessionTracking: false,
  sendClientReports: false,
  beforeSend: withoutPersonalData,
});

export function capture(error: unknown) {
  Sentry.captureException(error);
}
