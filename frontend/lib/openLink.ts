import { openURL } from "expo-linking";

import { i18n } from "./i18n";
import { raiseToast } from "./stores/toast";

/** Hands a link to the app that takes it: the browser, the dialler, mail, WhatsApp or maps. */
export function openLink(url: string) {
  openURL(url).catch(() => raiseToast({ tone: "danger", message: i18n.t("errors.noAppForLink") }));
}
