import { useNavigation } from "@react-navigation/native";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Footer } from "@/components/ui/Footer";
import { layout } from "@/components/ui/layout";
import { space } from "@/constants/spacing";
import { useChangedTerms } from "@/hooks/useChangedTerms";
import { CheckoutContext } from "@/hooks/useCheckout";
import { useOnline } from "@/hooks/useOnline";
import type { Draft } from "@/lib/ordering/draft";
import type { Review } from "@/lib/ordering/review";
import { amountError, scheduleError } from "@/lib/ordering/wording";

import { CheckoutNotice } from "./CheckoutNotice";
import { Breakdown, PointsToEarn, Total } from "./Summary";

interface OrderFooterProps {
  draft: Draft;
  review: Review;
  hasUnpaidOrder: boolean;
  /** With little room only the error, the total and Confirm stay here. */
  cramped: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function OrderFooter({ draft, review, hasUnpaidOrder, cramped, onLayout }: OrderFooterProps) {
  const { t } = useTranslation(["ordering", "shell"]);
  const navigation = useNavigation();
  const checkout = use(CheckoutContext);
  if (!checkout) throw new Error("The footer belongs in an OrderFlow.");
  const online = useOnline();
  const terms = useChangedTerms(draft.addressId, draft.usePoints, review);
  const { quote, request } = review;
  const error = (cramped ? amountError(review) : undefined) ?? scheduleError(review);
  // Once the draft is changed, the unpaid order is no longer what the customer wants to pay.
  const continues = checkout.payment.isBlocked && checkout.sentDraft === draft;

  const confirm = useLatestCallback(() => {
    if (continues) return checkout.continueToPayment();
    if (!request) return;
    terms.accept();
    checkout.confirm(draft, request);
  });
  return (
    <Footer>
      {error ? (
        <FieldMessage error={error} />
      ) : (
        <CheckoutNotice
          checkout={checkout}
          draft={draft}
          hasUnpaidOrder={hasUnpaidOrder}
          changedTerms={terms.reason}
        />
      )}
      <View onLayout={onLayout} style={styles.commit}>
        <View>
          {!cramped && <Breakdown quote={quote} />}
          <View style={layout.spread}>
            <Total quote={quote} />
            {!cramped && <PointsToEarn quote={quote} />}
          </View>
        </View>
        <Button
          variant="commit"
          label={continues ? t("payment.continue") : t("confirm")}
          onPress={confirm}
          loading={checkout.isPlacing || checkout.payment.isPaying}
          disabled={!request}
          needsConnection
        />
      </View>
      {!online && !cramped && (
        <Button
          variant="quiet"
          icon="phone-outline"
          label={t("orderByPhone")}
          onPress={() => navigation.navigate("Contact", { addressId: draft.addressId })}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  commit: { gap: space.sm },
});
