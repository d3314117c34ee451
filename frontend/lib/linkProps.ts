import { openLink } from "./openLink";

/** Spread on a button or row to make it a link out of the app. */
export const linkProps = (url: string) => ({ role: "link" as const, onPress: () => openLink(url) });
