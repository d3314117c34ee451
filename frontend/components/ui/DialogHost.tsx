import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { colors } from "@/constants/colors";
import { maxWidth, space } from "@/constants/spacing";
import { answerDialog, useDialogStore } from "@/lib/stores/dialog";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { layout } from "./layout";
import { Text } from "./Text";

/** Draws the question of `askToConfirm`. Mount once. The safe answer comes first, so it takes the focus. */
export function DialogHost() {
  const { t } = useTranslation("ui");
  const question = useDialogStore((state) => state.open);
  if (!question) return null;

  const decline = () => answerDialog(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={decline}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View onAccessibilityEscape={decline} style={[layout.surface, layout.floating, styles.dialog]}>
          <Text variant="heading">{question.title}</Text>
          {question.message ? <Text tone="secondary">{question.message}</Text> : null}
          <ButtonRow>
            <Button variant="secondary" label={question.cancelLabel ?? t("cancel")} onPress={decline} />
            <Button
              variant={question.destructive ? "danger" : "brand"}
              label={question.confirmLabel}
              onPress={() => answerDialog(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  dialog: { width: "100%", maxWidth: maxWidth.overlay, gap: space.md, padding: space.xl },
});
