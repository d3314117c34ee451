import { getLocales } from "expo-localization";

/** Which of the bundle's three faces is running. Phones only have the customer app. */
export type Surface = "app" | "console" | "payment-return";

export const surface: Surface = "app";

const address: string | undefined = process.env.EXPO_PUBLIC_API_URL;
if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build the app again.");

export const serverUrl = address.replace(/\/+$/, "");

/** Where the payment sheet sends the customer when it is done. */
export const paymentReturnUrl = "gasdelivery://payment-return";

/** Codes such as "es", the most wanted first. */
export const deviceLanguages = () => getLocales().map((locale) => locale.languageCode);

/** Phones have no page whose language must be declared. */
export function declareLanguage(_language: string) {}
