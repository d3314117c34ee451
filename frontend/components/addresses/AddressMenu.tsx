import { streetLine } from "@gas-delivery/domain/address-text";
import { MAX_ADDRESSES } from "@gas-delivery/domain/schemas/address";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ChoiceList } from "@/components/ui/ChoiceList";
import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { colors } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";
import { useHome } from "@/hooks/useHome";
import { selectAddress } from "@/lib/stores/selectedAddress";

/** The customer's addresses in a panel at the bottom, within a thumb's reach. */
export function AddressMenu({ selectedId, onClose }: { selectedId: string; onClose: () => void }) {
  const { t } = useTranslation(["addresses", "ui"]);
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const addresses = useHome().data?.addresses ?? [];

  function open(screen: "AddressEditor" | "Addresses") {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("switcher.title")}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          onAccessibilityEscape={onClose}
          style={[layout.readable, styles.panel, { paddingBottom: space.lg + bottom }]}
        >
          <View style={layout.row}>
            <Text variant="heading" style={layout.fill}>
              {t("switcher.title")}
            </Text>
            <IconButton icon="close" label={t("ui:close")} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.choices}>
            <ChoiceList
              label={t("switcher.caption")}
              value={selectedId}
              options={addresses.map((address) => ({
                value: address.id,
                label: address.label,
                detail: address.zone ? streetLine(address) : `${streetLine(address)} · ${t("uncovered")}`,
                icon: address.zone ? undefined : "map-marker-off-outline",
              }))}
              onChange={(addressId) => {
                selectAddress(addressId);
                onClose();
              }}
            />
            <ButtonRow>
              {addresses.length < MAX_ADDRESSES && (
                <Button
                  variant="secondary"
                  icon="plus"
                  label={t("add")}
                  onPress={() => open("AddressEditor")}
                />
              )}
              <Button variant="quiet" label={t("switcher.manage")} onPress={() => open("Addresses")} />
            </ButtonRow>
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layout.fill} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the focus starts in the panel and not on the backdrop above it.
  scrim: { flex: 1, flexDirection: "column-reverse", backgroundColor: colors.scrim },
  panel: {
    maxHeight: "85%",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  choices: { gap: space.md },
});
