import { memo, useCallback, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ReferralNotice } from "@/components/referral/ReferralNotice";
import { space } from "@/constants/spacing";
import { type OpenedDraft, useOrderDraft } from "@/hooks/useOrderDraft";

import { AddressChoice } from "./AddressChoice";
import { AmountPicker } from "./AmountPicker";
import { DeliveryTime } from "./DeliveryTime";
import { DraftRemarks } from "./DraftRemarks";
import { InvoiceSwitch } from "./InvoiceSwitch";
import { OrderFooter } from "./OrderFooter";
import { PaymentChoice } from "./PaymentChoice";
import { PointsSwitch } from "./PointsSwitch";
import { SheetHeader } from "./SheetHeader";
import { Breakdown, PointsToEarn } from "./Summary";
import { useCramped } from "./useCramped";

interface OrderFormProps extends OpenedDraft {
  /** The draft is being placed or paid. */
  isBusy: boolean;
  onMove: (addressId: string) => void;
}

export const OrderForm = memo(function OrderForm({ isBusy, onMove, ...start }: OrderFormProps) {
  const { home, pastOrder, unpaidOrderId } = start;
  const { draft, address, review, isResumed, change, moveTo, startOver } = useOrderDraft(start);
  const { cramped, measure } = useCramped();
  const [isChoosingAddress, setChoosingAddress] = useState(false);

  const scroll = useRef<ScrollView>(null);
  const deliveryTop = useRef(0);
  const showDelivery = useCallback(() => {
    requestAnimationFrame(() => scroll.current?.scrollTo({ y: deliveryTop.current - space.sm }));
  }, []);
  const showAddresses = useCallback((isChoosing: boolean) => {
    setChoosingAddress(isChoosing);
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, []);

  function chooseAddress(addressId: string) {
    showAddresses(false);
    if (addressId === address.id) return;
    moveTo(addressId);
    onMove(addressId);
  }

  const lostItsAddress =
    pastOrder !== undefined && !home.addresses.some(({ id }) => id === pastOrder.addressId);
  const remarks = (
    <DraftRemarks
      onStartOver={isResumed ? startOver : undefined}
      movedTo={lostItsAddress ? address.label : undefined}
      onItsWay={isBusy ? undefined : review?.onItsWay}
    />
  );
  return (
    <>
      <SheetHeader
        address={address}
        isChoosing={isChoosingAddress}
        onChoosing={home.addresses.length > 1 && !isBusy ? showAddresses : undefined}
      />
      <ScrollView
        ref={scroll}
        testID="order-form"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isBusy && styles.locked]}
      >
        {isChoosingAddress && (
          <AddressChoice addresses={home.addresses} addressId={address.id} onChoose={chooseAddress} />
        )}
        {review ? (
          <>
            {!cramped && remarks}
            <AmountPicker draft={draft} review={review} cramped={cramped} onChange={change} />
            {cramped && remarks}
            <View
              onLayout={({ nativeEvent }) => (deliveryTop.current = nativeEvent.layout.y)}
              style={styles.part}
            >
              <DeliveryTime
                schedule={draft.schedule}
                zone={review.zone}
                onChange={change}
                onGrow={showDelivery}
              />
            </View>
            <PaymentChoice
              offered={home.paymentMethods}
              method={review.paymentMethod}
              isScheduled={draft.schedule !== null}
              onChange={change}
            />
            <PointsSwitch
              isOn={draft.usePoints}
              available={review.pointsAvailable}
              usable={review.quoteWithPoints?.pointsUsed ?? null}
              onChange={change}
            />
            {home.invoicing && (
              <InvoiceSwitch profiles={home.taxProfiles} chosen={review.taxProfile} onChange={change} />
            )}
            {cramped && <Breakdown quote={review.quote} />}
            {cramped && <PointsToEarn quote={review.quote} />}
          </>
        ) : (
          <ReferralNotice address={address} onChooseAddress={chooseAddress} />
        )}
      </ScrollView>
      {review && (
        <OrderFooter
          draft={draft}
          review={review}
          hasUnpaidOrder={unpaidOrderId !== null}
          cramped={cramped}
          onLayout={measure}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  part: { gap: space.sm },
  /** What is on screen during a request is what was sent. */
  locked: { pointerEvents: "none" },
});
