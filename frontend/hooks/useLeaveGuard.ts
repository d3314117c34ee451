import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { holdPage } from "@/lib/holdPage";
import { i18n } from "@/lib/i18n";
import { askToConfirm } from "@/lib/stores/dialog";

const askToDiscard = () =>
  askToConfirm({
    title: i18n.t("ui:discardTitle"),
    confirmLabel: i18n.t("ui:discard"),
    cancelLabel: i18n.t("ui:keepEditing"),
    destructive: true,
  });

/** Asks before a screen closes on unsaved changes. Answers a function that goes back without asking. */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  useEffect(() => (hasChanges ? holdPage() : undefined), [hasChanges]);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (finished.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    finished.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
