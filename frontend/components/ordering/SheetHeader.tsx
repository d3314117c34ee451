import { streetLine } from "@gas-delivery/domain/address-text";
import { formatPesos } from "@gas-delivery/domain/money";
import type { HomeAddress } from "@gas-delivery/domain/schemas/home";
import { memo, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";

import { CloseSheet } from "./Sheet";

interface SheetHeaderProps {
  address?: HomeAddress;
  isChoosing?: boolean;
  /** Left out when there is no other address to choose. */
  onChoosing?: (isChoosing: boolean) => void;
}

export const SheetHeader = memo(function SheetHeader({
  address,
  isChoosing = false,
  onChoosing,
}: SheetHeaderProps) {
  const { t } = useTranslation(["ordering", "shell", "ui"]);
  const close = use(CloseSheet);
  const price = address?.zone?.price;
  const name = address ? `${address.label} · ${streetLine(address)}` : t("shell:titles.NewOrder");
  const perLiter = price && t("perLiter", { price: formatPesos(price.pricePerLiter) });

  const words = (
    <>
      <View style={styles.name}>
        <Text variant="heading" {...(onChoosing && { role: "none" })} numberOfLines={1} style={layout.shrink}>
          {name}
        </Text>
        {onChoosing && <Icon name={isChoosing ? "chevron-up" : "chevron-down"} />}
      </View>
      {perLiter ? (
        <Text variant="label" tone="brand">
          {perLiter}
        </Text>
      ) : null}
    </>
  );
  return (
    <View style={styles.header}>
      {onChoosing ? (
        <Touchable
          aria-label={t("changeAddress", { address: [name, perLiter].filter(Boolean).join(", ") })}
          aria-expanded={isChoosing}
          onPress={() => onChoosing(!isChoosing)}
          style={styles.words}
        >
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <IconButton icon="close" tone="secondary" label={t("ui:close")} onPress={close} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: stroke.thin,
    borderBottomColor: colors.hairline,
  },
  words: { flex: 1, paddingBottom: space.xs, justifyContent: "center", borderRadius: radius.control },
  name: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
