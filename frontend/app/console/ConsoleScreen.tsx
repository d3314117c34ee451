import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { columns } from "@/components/console/columns";
import { ConsoleSignIn } from "@/components/console/ConsoleSignIn";
import { ConversationList } from "@/components/console/ConversationList";
import { OpenConversation } from "@/components/console/OpenConversation";
import { LanguageButton } from "@/components/shell/LanguageButton";
import { OfflineFrame } from "@/components/shell/OfflineFrame";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { badgeSize } from "@/constants/spacing";
import { useConsoleUpdates } from "@/hooks/useConsole";
import { signOut, useSignedIn } from "@/hooks/useSession";

export function ConsoleScreen() {
  const signedIn = useSignedIn();
  return <OfflineFrame>{signedIn ? <Desk /> : <ConsoleSignIn />}</OfflineFrame>;
}

function Desk() {
  const { t } = useTranslation(["console", "shell"]);
  const [selectedId, select] = useState<string | null>(null);
  useConsoleUpdates();

  return (
    <>
      <View style={columns.bar}>
        <BrandMark size={badgeSize.row} />
        <Text variant="title" style={layout.fill}>
          {t("title")}
        </Text>
        <LanguageButton />
        <Button variant="quiet" icon="logout" label={t("shell:signOut")} onPress={signOut} />
      </View>
      <View style={columns.all}>
        <View style={columns.side}>
          <ConversationList selectedId={selectedId} onSelect={select} />
        </View>
        {selectedId ? (
          <OpenConversation key={selectedId} conversationId={selectedId} onClosed={() => select(null)} />
        ) : (
          <View style={columns.middle}>
            <EmptyState icon="headset" title={t("chooseTitle")} message={t("chooseMessage")} />
          </View>
        )}
      </View>
    </>
  );
}
