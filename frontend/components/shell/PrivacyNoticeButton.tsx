import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useConfig } from "@/hooks/useConfig";
import { openLink } from "@/lib/openLink";

/** Shows nothing until the operator has published a notice. */
export function PrivacyNoticeButton() {
  const { t } = useTranslation();
  const url = useConfig().data?.privacyNoticeUrl;
  return url ? <Button variant="quiet" label={t("welcome.privacy")} onPress={() => openLink(url)} /> : null;
}
