import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";

/** An empty list whose next step is to order, or to add the address that ordering needs. */
export function FirstOrderPrompt(words: { icon: IconName; title: string; message: string }) {
  const { t } = useTranslation("orders");
  const navigation = useNavigation();
  const action = useSelectedAddress()
    ? { label: t("list.order"), onPress: () => navigation.navigate("NewOrder") }
    : { label: t("list.addAddress"), onPress: () => navigation.navigate("AddressEditor") };
  return <EmptyState {...words} action={{ ...action, needsConnection: true }} />;
}
