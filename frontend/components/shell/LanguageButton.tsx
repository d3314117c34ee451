import { Button } from "@/components/ui/Button";
import { useLanguage } from "@/hooks/useLanguage";
import { chooseLanguage, languageNames } from "@/lib/i18n";

/** Offers the language that is not in use. */
export function LanguageButton() {
  const other = useLanguage() === "es" ? "en" : "es";
  return (
    <Button
      variant="quiet"
      icon="translate"
      label={languageNames[other]}
      onPress={() => void chooseLanguage(other)}
    />
  );
}
