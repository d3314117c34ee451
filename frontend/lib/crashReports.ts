import { settings } from "./settings";

/** Loads Sentry, which is heavy, only in builds that have a DSN. */
const loadReporter = async () => (settings.sentryDsn ? import("./sentry") : null);

export function startCrashReports() {
  loadReporter().catch(() => {});
}

export function reportError(error: unknown) {
  loadReporter()
    .then((reporter) => reporter?.capture(error))
    .catch(() => {});
}
