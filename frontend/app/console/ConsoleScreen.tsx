import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { columns, THREE_COLUMNS_WIDTH } from "@/components/console/columns";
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
  const { t } = useTranslation("console");
  const [selectedId, select] = useState<string | null>(null);
  const narrow = useWindowDimensions().width < THREE_COLUMNS_WIDTH;
  const showsList = !narrow || !selectedId;
  useConsoleUpdates();

  return (
    <>
      {showsList && <TopBar />}
      <View style={columns.all}>
        {showsList && (
          <View style={narrow ? layout.fill : columns.side}>
            <ConversationList selectedId={selectedId} onSelect={select} />
          </View>
        )}
        {selectedId && (
          <OpenConversation
            key={selectedId}
            conversationId={selectedId}
            narrow={narrow}
            onLeave={() => select(null)}
          />
        )}
        {!selectedId && !narrow && (
          <View style={columns.middle}>
            <EmptyState icon="headset" title={t("chooseTitle")} message={t("chooseMessage")} />
          </View>
        )}
      </View>
    </>
  );
}

function TopBar() {
  const { t } = useTranslation(["console", "shell"]);
  return (
    <View style={[columns.bar, layout.spread]}>
      <View style={[layout.row, layout.shrink]}>
        <BrandMark size={badgeSize.row} />
        <Text variant="title" style={layout.shrink}>
          {t("title")}
        </Text>
      </View>
      <View style={[layout.spread, layout.shrink]}>
        <LanguageButton />
        <Button variant="quiet" icon="logout" label={t("shell:signOut")} onPress={signOut} />
      </View>
    </View>
  );
}
