import { fullAddress } from "@gas-delivery/domain/address-text";
import { messageFor } from "@gas-delivery/domain/messages";
import { groupThousands } from "@gas-delivery/domain/money";
import { MAX_ADDRESSES } from "@gas-delivery/domain/schemas/address";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "@/components/shell/LastUpdated";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";

import type { ScreenProps } from "../navigation/routes";

export function AddressesScreen({ navigation }: ScreenProps<"Addresses">) {
  const { t } = useTranslation("addresses");
  const language = useLanguage();
  const home = useHome();
  const addresses = home.data?.addresses ?? [];
  const add = { label: t("add"), icon: "plus", onPress: () => navigation.navigate("AddressEditor") } as const;

  if (addresses.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="map-marker-plus-outline"
          title={t("list.emptyTitle")}
          message={t("list.emptyMessage")}
          action={add}
        />
      </Screen>
    );
  }

  const footer =
    addresses.length < MAX_ADDRESSES ? (
      <Button {...add} />
    ) : (
      <Text variant="detail" align="center">
        {messageFor("address_limit", language, { max: MAX_ADDRESSES })}
      </Text>
    );
  return (
    <Screen onRefresh={home.refetch} footer={footer}>
      <LastUpdated query={home} />
      {addresses.map((address) => (
        <ListRow
          key={address.id}
          icon={address.zone ? "map-marker-outline" : "map-marker-off-outline"}
          tone={address.zone ? undefined : "warning"}
          title={address.label}
          amount={address.isDefault ? t("isDefault") : undefined}
          amountTone="brand"
          details={[
            fullAddress(address),
            address.tankCapacityL !== null &&
              t("list.tank", { liters: groupThousands(address.tankCapacityL) }),
          ]}
          pill={address.zone ? undefined : { label: t("uncovered"), tone: "warning" }}
          onPress={() => navigation.navigate("AddressEditor", { addressId: address.id })}
        />
      ))}
    </Screen>
  );
}
