import Constants from "expo-constants";

const extra: { hasGoogleMapsKey?: boolean; sentryDsn?: string } = Constants.expoConfig?.extra ?? {};

/** What the build was given; see app.config.ts. */
export const settings = { hasGoogleMapsKey: extra.hasGoogleMapsKey === true, sentryDsn: extra.sentryDsn };
