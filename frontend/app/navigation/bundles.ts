import { lazyComponent } from "@/components/shell/lazyComponent";

// Parts that the sign-in form does not need, so the web build fetches them later.
export const SignedIn = lazyComponent(async () => (await import("./signedInParts")).SignedInApp);
export const Console = lazyComponent(async () => (await import("./signedInParts")).ConsoleScreen);
export const PaymentReturn = lazyComponent(
  async () => (await import("./PaymentReturnPage")).PaymentReturnPage,
);
