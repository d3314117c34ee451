import { openAuthSessionAsync } from "expo-web-browser";

import { reportError } from "@/lib/crashReports";
import { paymentReturnUrl } from "@/lib/host";

const isBlockedPopup = (error: unknown) =>
  error instanceof Error && "code" in error && error.code === "ERR_WEB_BROWSER_BLOCKED";

const PAGE_OPTIONS = {
  // iOS would first ask whether the app may use the gateway "to sign in".
  preferEphemeralSession: true,
};

/**
 * Shows the gateway's page until the customer is back. How it closed is dropped on purpose:
 * Android reports `dismiss` after an approval, so only the server knows the outcome.
 */
export async function showApprovalPage(url: string): Promise<"closed" | "blocked"> {
  try {
    await openAuthSessionAsync(url, paymentReturnUrl, PAGE_OPTIONS);
  } catch (error) {
    if (isBlockedPopup(error)) return "blocked";
    reportError(error);
  }
  return "closed";
}
