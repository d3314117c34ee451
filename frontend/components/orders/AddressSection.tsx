import { fullAddress } from "@gas-delivery/domain/address-text";
import type { AddressCopy } from "@gas-delivery/domain/schemas/address";
import { useTranslation } from "react-i18next";

import { Group } from "@/components/ui/Group";
import { ListRow } from "@/components/ui/ListRow";

export function AddressSection({ address }: { address: AddressCopy }) {
  const { t } = useTranslation("orders");
  return (
    <Group caption={t("address")}>
      <ListRow
        icon="map-marker-outline"
        title={address.label}
        details={[fullAddress(address), address.references]}
      />
    </Group>
  );
}
