import type { Address } from "@gas-delivery/domain/schemas/address";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AddressForm } from "@/components/addresses/AddressForm";
import { SavedUncovered } from "@/components/addresses/SavedUncovered";
import { BarButton } from "@/components/shell/BarButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useHome } from "@/hooks/useHome";

import type { ScreenProps } from "../navigation/routes";

export function AddressEditorScreen({ route, navigation }: ScreenProps<"AddressEditor">) {
  const { t } = useTranslation("addresses");
  const { addressId, first } = route.params ?? {};
  const home = useHome();
  const stored = home.data?.addresses.find(({ id }) => id === addressId);
  // Remembered, so that an address deleted meanwhile does not take the form and its text away.
  const [address, setAddress] = useState<Address | undefined>(stored);
  if (stored && stored !== address) setAddress(stored);
  const [savedUncovered, setSavedUncovered] = useState<Address | null>(null);

  const skippable = Boolean(first) && !savedUncovered;
  const title = savedUncovered ? "saved" : addressId ? "titleEdit" : first ? "titleFirst" : "titleNew";
  useLayoutEffect(() => {
    navigation.setOptions({
      title: t(`editor.${title}`),
      headerRight: skippable
        ? () => <BarButton label={t("editor.notNow")} onPress={() => navigation.goBack()} />
        : undefined,
    });
  }, [navigation, t, title, skippable]);

  if (savedUncovered) {
    const fixPin = () => navigation.replace("AddressEditor", { addressId: savedUncovered.id });
    return <SavedUncovered address={savedUncovered} onFixPin={fixPin} />;
  }
  if (addressId && address?.id !== addressId) {
    const back = { label: t("editor.goneAction"), onPress: () => navigation.goBack() };
    return (
      <Screen>
        {home.isFetching ? (
          <Skeleton />
        ) : (
          <EmptyState icon="map-marker-off-outline" title={t("editor.gone")} action={back} />
        )}
      </Screen>
    );
  }
  return (
    <AddressForm
      key={addressId}
      address={addressId ? address : undefined}
      onSavedUncovered={setSavedUncovered}
    />
  );
}
