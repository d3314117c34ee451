import { streetLine } from "@gas-delivery/domain/address-text";
import type { Address } from "@gas-delivery/domain/schemas/address";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ReferralNotice } from "@/components/referral/ReferralNotice";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { selectAddress } from "@/lib/stores/selectedAddress";

/** What follows saving an address outside coverage: it is kept, and here is how to get gas there. */
export function SavedUncovered({ address, onFixPin }: { address: Address; onFixPin: () => void }) {
  const { t } = useTranslation(["addresses", "referral"]);
  const navigation = useNavigation();
  useAnnouncement(`${t("editor.saved")}. ${t("referral:uncovered.title")}`);

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("editor.fixPin")} onPress={onFixPin} />
          <Button label={t("editor.done")} onPress={() => navigation.goBack()} />
        </ButtonRow>
      }
    >
      <ListRow
        icon="check"
        tone="good"
        title={address.label}
        details={`${streetLine(address)}, ${address.city}`}
      />
      <ReferralNotice
        address={{ ...address, zone: null, lastOrder: null }}
        onChooseAddress={(addressId) => {
          selectAddress(addressId);
          navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
        }}
      />
    </Screen>
  );
}
