import { groupThousands } from "@gas-delivery/domain/money";
import type { Home, HomeAddress } from "@gas-delivery/domain/schemas/home";
import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import { sameChoices, usualDraft } from "@/lib/ordering/draft";
import { unfinishedDraft, useDraftStore } from "@/lib/ordering/draftStore";
import { reviewDraft } from "@/lib/ordering/review";

interface NextOrderLineProps {
  home: Home;
  address: HomeAddress;
}

const ignoreChanges = () => () => {};

/** Says what "Order gas" will open with, so that the second tap is never a surprise. */
export function NextOrderLine({ home, address }: NextOrderLineProps) {
  const { t } = useTranslation("home");
  // Under the sheet, each step of the amount would redraw this line unseen.
  const saved = useSyncExternalStore(useIsFocused() ? useDraftStore.subscribe : ignoreChanges, () =>
    unfinishedDraft(useDraftStore.getState()),
  );
  const draft =
    saved?.addressId === address.id && !sameChoices(saved, usualDraft(saved.id, address, home))
      ? saved
      : null;
  const { lastOrder } = address;

  function words() {
    if (!draft) {
      return (
        lastOrder &&
        t("lastTime", {
          liters: groupThousands(lastOrder.liters),
          method: t(`methods.${lastOrder.paymentMethod}`),
        })
      );
    }
    const liters = reviewDraft(draft, address, home, null)?.amount.liters;
    if (!liters) return t("unfinishedPlain");
    return t("unfinished", { liters: groupThousands(liters), method: t(`methods.${draft.paymentMethod}`) });
  }
  const line = words();
  if (!line) return null;

  const tone = draft ? "info" : "secondary";
  return (
    <View style={styles.line}>
      <Icon name={draft ? "pencil-outline" : "history"} size="sm" tone={tone} />
      <Text tone={tone} style={layout.fill}>
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
