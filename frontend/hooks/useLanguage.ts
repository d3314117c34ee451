import type { Language } from "@gas-delivery/domain/messages";
import { useTranslation } from "react-i18next";

import { currentLanguage } from "@/lib/i18n";

/** The language in use; the component renders again when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
