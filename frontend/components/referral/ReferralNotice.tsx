import { streetLine } from "@gas-delivery/domain/address-text";
import type { HomeAddress } from "@gas-delivery/domain/schemas/home";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Group } from "@/components/ui/Group";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { space } from "@/constants/spacing";
import { useHome } from "@/hooks/useHome";

import { ChannelList } from "./ChannelList";
import { CoveredAreas } from "./CoveredAreas";

interface ReferralNoticeProps {
  /** Outside coverage, or in a zone with no price in force. */
  address: HomeAddress;
  onChooseAddress: (addressId: string) => void;
}

/** Stands in for ordering where the app can't take an order: says why, and offers every other way to get gas. */
export function ReferralNotice({ address, onChooseAddress }: ReferralNoticeProps) {
  const { t } = useTranslation("referral");
  const served = useHome().data?.addresses.filter(({ zone }) => zone?.price) ?? [];
  const { zone } = address;
  return (
    <View testID="referral-notice" style={styles.notice}>
      <Notice
        tone="warning"
        icon={zone ? "tag-outline" : "map-marker-off-outline"}
        title={zone ? t("noPrice.title", { zone: zone.name }) : t("uncovered.title")}
        message={t(zone ? "noPrice.message" : "uncovered.message")}
      />
      <ChannelList address={address} />
      {served.length > 0 && (
        <Group caption={t("otherAddresses")}>
          {served.map((other) => (
            <ListRow
              key={other.id}
              icon="home-outline"
              tone="good"
              title={other.label}
              details={streetLine(other)}
              onPress={() => onChooseAddress(other.id)}
            />
          ))}
        </Group>
      )}
      <CoveredAreas address={address} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md },
});
