import { streetLine } from "@gas-delivery/domain/address-text";
import type { AddressCopy } from "@gas-delivery/domain/schemas/address";
import { useTranslation } from "react-i18next";

import { ChannelList } from "@/components/referral/ChannelList";
import { CoveredAreas } from "@/components/referral/CoveredAreas";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useOrder } from "@/hooks/useOrder";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";
import { useSignedIn } from "@/hooks/useSession";

import type { ScreenProps } from "../navigation/routes";

export function ContactScreen({ route }: ScreenProps<"Contact">) {
  const { addressId, orderId } = route.params ?? {};
  const signedIn = useSignedIn();
  return (
    <Screen>
      {!signedIn ? (
        <ForVisitor />
      ) : orderId ? (
        <AboutOrder orderId={orderId} />
      ) : (
        <AboutAddress addressId={addressId} />
      )}
    </Screen>
  );
}

function ForVisitor() {
  return (
    <>
      <Channels />
      <CoveredAreas />
    </>
  );
}

function AboutAddress({ addressId }: { addressId: string | undefined }) {
  const selected = useSelectedAddress();
  const addresses = useHome().data?.addresses;
  const address = addressId ? addresses?.find(({ id }) => id === addressId) : selected;
  return (
    <>
      <Channels address={address} />
      <CoveredAreas address={address} />
    </>
  );
}

function AboutOrder({ orderId }: { orderId: string }) {
  const order = useOrder(orderId).data;
  return <Channels address={order?.address} orderNumber={order?.number} />;
}

function Channels({ address, orderNumber }: { address?: AddressCopy | null; orderNumber?: number }) {
  const { t } = useTranslation("referral");
  const written =
    orderNumber !== undefined
      ? t("contact.withOrder", { number: orderNumber })
      : address && t("contact.withAddress", { address: streetLine(address) });
  return (
    <>
      <Text variant="heading">{t("contact.title")}</Text>
      <Text tone="secondary">{written ?? t("contact.intro")}</Text>
      <ChannelList address={address} orderNumber={orderNumber} />
    </>
  );
}
