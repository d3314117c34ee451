import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AddressSwitcher } from "@/components/addresses/AddressSwitcher";
import { NextOrderLine } from "@/components/home/NextOrderLine";
import { OpenOrders } from "@/components/home/OpenOrders";
import { PointsCard } from "@/components/home/PointsCard";
import { PriceCard } from "@/components/home/PriceCard";
import { UnsettledOrder } from "@/components/home/UnsettledOrder";
import { ChannelList } from "@/components/referral/ChannelList";
import { ReferralNotice } from "@/components/referral/ReferralNotice";
import { LastUpdated } from "@/components/shell/LastUpdated";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SectionCaption } from "@/components/ui/SectionCaption";
import { space, touchTarget } from "@/constants/spacing";
import { useHome } from "@/hooks/useHome";
import { useOnline } from "@/hooks/useOnline";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";
import { selectAddress } from "@/lib/stores/selectedAddress";

export function HomeScreen() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const query = useHome();
  const address = useSelectedAddress();
  const online = useOnline();
  const home = query.data;
  if (!home) return null;

  const zone = address?.zone;
  const isReferred = address !== undefined && !zone?.price;
  // An order that is still coming to this address matters more than how to place the next.
  const referralFirst = isReferred && !home.openOrders.some(({ addressId }) => addressId === address.id);
  const orderGas = (
    <Button
      icon="fire"
      label={t("orderGas")}
      variant={isReferred ? "secondary" : "brand"}
      disabled={!address}
      // Where it leads to the company's channels, it works offline too.
      needsConnection={!isReferred}
      onPress={() => navigation.navigate("NewOrder")}
      actsOnLift
      style={!isReferred && styles.mainAction}
    />
  );
  const openOrders = (
    <OpenOrders
      orders={home.openOrders}
      onShowAll={() => navigation.navigate("Tabs", { screen: "Orders" })}
    />
  );
  return (
    <Screen frame="tab" onRefresh={query.refetch}>
      <AddressSwitcher />
      <LastUpdated query={query} />
      <UnsettledOrder />
      {!address && (
        <Card>
          <EmptyState
            icon="map-marker-plus-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{
              label: t("empty.add"),
              icon: "plus",
              onPress: () => navigation.navigate("AddressEditor"),
            }}
          />
          {orderGas}
        </Card>
      )}
      {address && zone?.price && (
        <PriceCard zoneName={zone.name} price={zone.price}>
          <NextOrderLine home={home} address={address} />
          {orderGas}
        </PriceCard>
      )}
      {!referralFirst && openOrders}
      {isReferred && (
        <>
          <ReferralNotice address={address} onChooseAddress={selectAddress} />
          {orderGas}
        </>
      )}
      {referralFirst && openOrders}
      {!online && !isReferred && (
        <>
          <SectionCaption>{t("offline")}</SectionCaption>
          <ChannelList address={address} />
        </>
      )}
      <PointsCard
        balance={home.user.pointsBalance}
        expireOn={home.pointsExpireOn}
        onPress={() => navigation.navigate("Tabs", { screen: "Points" })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="gas-station-outline"
          label={t("stations")}
          onPress={() => navigation.navigate("Stations")}
        />
        <Button
          variant="secondary"
          icon="chat-outline"
          label={t("chat")}
          onPress={() => navigation.navigate("Chat")}
        />
      </ButtonRow>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mainAction: { minHeight: touchTarget + space.sm },
});
