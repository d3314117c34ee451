import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Language } from "@gas-delivery/domain/messages";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { declareLanguage, deviceLanguages } from "@/lib/host";

import { en, es } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "shell";
    resources: typeof en;
  }
}

/** Each language by its own name, so that it can be found from the other. */
export const languageNames: Record<Language, string> = { es: "Español", en: "English" };

const STORAGE_KEY = "language";

const isLanguage = (code: string | null): code is Language => code === "es" || code === "en";

const phoneLanguage = () => deviceLanguages().find(isLanguage) ?? "es";

export const i18n = createInstance();

i18n.on("languageChanged", declareLanguage);
void i18n.use(initReactI18next).init({
  resources: { en, es },
  lng: phoneLanguage(),
  fallbackLng: "es",
  defaultNS: "shell",
  initAsync: false,
  // React shows text as text; escaping here would print "&amp;" in an address.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === "en" ? "en" : "es");

/** Applies the language that the customer chose on this device, or else the phone's. */
export async function loadLanguage() {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY);
  await i18n.changeLanguage(isLanguage(chosen) ? chosen : phoneLanguage());
}

export async function chooseLanguage(language: Language) {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
