import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { Group } from "@/components/ui/Group";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useDeleteAccount } from "@/hooks/useDeleteAccount";
import { useHome } from "@/hooks/useHome";
import { errorMessage, refusalOf } from "@/lib/errors";
import { countedPoints } from "@/lib/ordering/wording";
import { askToConfirm } from "@/lib/stores/dialog";

import type { ScreenProps } from "../navigation/routes";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">) {
  const { t } = useTranslation(["account", "shell"]);
  const points = useHome().data?.user.pointsBalance ?? 0;
  const deletion = useDeleteAccount();
  const scrollRef = useRef<ScrollView>(null);
  const revealError = () => scrollRef.current?.scrollTo({ y: 0, animated: false });

  async function confirmAndDelete() {
    const confirmed = await askToConfirm({
      title: t("deletion.confirmTitle"),
      message: t("deletion.confirmMessage"),
      confirmLabel: t("deletion.confirm"),
      destructive: true,
    });
    if (confirmed) deletion.mutate(undefined, { onError: revealError });
  }

  const seeOrders = {
    label: t("deletion.seeOrders"),
    onPress: () => navigation.navigate("Tabs", { screen: "Orders" }, { pop: true }),
  };

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <Button
          variant="danger"
          label={t("shell:titles.DeleteAccount")}
          onPress={confirmAndDelete}
          loading={deletion.isPending}
          needsConnection
        />
      }
    >
      {deletion.error && (
        <Notice
          tone="danger"
          message={errorMessage(deletion.error)}
          action={refusalOf(deletion.error)?.code === "open_orders" ? seeOrders : undefined}
        />
      )}
      <Group>
        <ListRow icon="delete-outline" title={t("deletion.erased")} details={t("deletion.erasedDetail")} />
        <ListRow icon="file-document-outline" title={t("deletion.kept")} details={t("deletion.keptDetail")} />
      </Group>
      {points > 0 && <Notice tone="warning" message={t("deletion.points", countedPoints(points))} />}
    </Screen>
  );
}
