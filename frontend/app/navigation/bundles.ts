import { lazyComponent } from "@/components/shell/lazyComponent";

// Parts that the sign-in form does not need, so the web build fetches them later.
export const SignedIn = lazyComponent(async () => (await import("./SignedInApp")).SignedInApp);
export const Console = lazyComponent(async () => (await import("../console/ConsoleScreen")).ConsoleScreen);
export const PaymentReturn = lazyComponent(
  async () => (await import("./PaymentReturnPage")).PaymentReturnPage,
);
