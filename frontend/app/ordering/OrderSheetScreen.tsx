import { isOpen } from "@gas-delivery/domain/order-status";
import type { Order } from "@gas-delivery/domain/schemas/order";
import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { Activity, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { OrderFlow } from "@/components/ordering/OrderFlow";
import { Sheet } from "@/components/ordering/Sheet";
import { SheetHeader } from "@/components/ordering/SheetHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useDrawnAhead } from "@/hooks/useDrawnAhead";
import { useHome } from "@/hooks/useHome";
import { usePastOrder } from "@/hooks/usePastOrder";
import { useSelectedAddress } from "@/hooks/useSelectedAddress";
import { errorMessage } from "@/lib/errors";
import { unfinishedDraft, useDraftStore } from "@/lib/ordering/draftStore";

import type { ScreenProps } from "../navigation/routes";

export function OrderSheetScreen() {
  const { t } = useTranslation(["shell", "home"]);
  const { params } = useRoute<ScreenProps<"NewOrder">["route"]>();
  const navigation = useNavigation<ScreenProps<"NewOrder">["navigation"]>();
  const active = useIsFocused();
  // The sheet opens on what is already known; the server checks every order anyway.
  const { data: home } = useHome({ refetchOnMount: false });
  const selected = useSelectedAddress();
  const past = usePastOrder(params?.reorderId);
  const address = home?.addresses.find(({ id }) => id === params?.addressId) ?? selected;
  const saved = unfinishedDraft(useDraftStore.getState());
  const { isOpened, edition } = useDrawnAhead([home, address, past.data, saved]);
  const leave = useCallback(() => navigation.goBack(), [navigation]);

  function showOrder({ id, status }: Order) {
    navigation.replace("OrderDetail", {
      orderId: id,
      justPlaced: isOpen(status) && status !== "pending_payment",
    });
  }

  function standIn() {
    if (!address) {
      const add = { label: t("home:empty.add"), onPress: () => navigation.navigate("AddressEditor") };
      return <EmptyState icon="map-marker-plus-outline" title={t("home:empty.title")} action={add} />;
    }
    if (past.error)
      return <ErrorState message={errorMessage(past.error)} onRetry={() => void past.refetch()} />;
    return <Skeleton />;
  }

  if (!isOpened && !address?.zone?.price) return null;
  // Hidden, it runs no effect: it is not measured, asks for nothing and announces nothing. A browser would
  // measure a covered sheet as having no height, and it would then grow back with Confirm sweeping down.
  const isShown = Platform.OS === "web" ? active : isOpened;
  return (
    <Activity mode={isShown ? "visible" : "hidden"}>
      <Sheet key={edition} label={t("titles.NewOrder")} active={active} onClosed={leave}>
        {home && address && (past.data || !params?.reorderId) ? (
          <OrderFlow
            home={home}
            address={address}
            pastOrder={past.data}
            active={active}
            onMove={(addressId) => navigation.setParams({ addressId })}
            onOrder={showOrder}
          />
        ) : (
          <>
            <SheetHeader />
            {standIn()}
          </>
        )}
      </Sheet>
    </Activity>
  );
}
