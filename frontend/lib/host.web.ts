import type { Surface } from "./host";

const page = window.location.pathname.split("/")[2];

export const surface: Surface = page === "console" || page === "payment-return" ? page : "app";

export const serverUrl = window.location.origin;

export const paymentReturnUrl = `${serverUrl}/app/payment-return`;

// expo-localization would also load each language's number formats, which delays the first screen.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split("-")[0]);

export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
