import type { Order } from "@gas-delivery/domain/schemas/order";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChannelList } from "@/components/referral/ChannelList";
import { Button } from "@/components/ui/Button";
import { SectionCaption } from "@/components/ui/SectionCaption";
import { space } from "@/constants/spacing";

export function OrderHelp({ order, withChannels }: { order: Order; withChannels: boolean }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  return (
    <View style={styles.help}>
      <SectionCaption>{t("help")}</SectionCaption>
      <Button
        variant="secondary"
        icon="chat-outline"
        label={t("actions.chat")}
        onPress={() => navigation.navigate("Chat", { orderId: order.id })}
      />
      {withChannels && <ChannelList address={order.address} orderNumber={order.number} />}
    </View>
  );
}

const styles = StyleSheet.create({
  help: { gap: space.sm },
});
