import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { LocationState } from "@/hooks/useDeviceLocation";

interface OriginNoticeProps {
  status: LocationState["status"];
  /** Of the address that stands in for the phone, if the customer has one. */
  addressLabel: string | undefined;
  onLocate: () => void;
}

/** Says where the distances are measured from, and why. */
export function OriginNotice({ status, addressLabel, onLocate }: OriginNoticeProps) {
  const { t } = useTranslation("stations");
  if (status === "found") return <Text variant="detail">{t("fromPhone")}</Text>;

  const reason = t(`reason.${status === "idle" ? "locating" : status}`);
  return (
    <Notice
      icon={addressLabel ? "home-outline" : "map-marker-off-outline"}
      title={t(addressLabel ? "fromAddress" : "byName")}
      message={addressLabel ? `${t("measuredFrom", { label: addressLabel })} ${reason}` : reason}
      action={
        status === "unavailable"
          ? { label: t("locate"), icon: "crosshairs-gps", onPress: onLocate }
          : undefined
      }
    />
  );
}
