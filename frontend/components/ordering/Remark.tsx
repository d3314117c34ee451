import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text, type TextTone } from "@/components/ui/Text";
import { space } from "@/constants/spacing";

interface RemarkProps {
  icon: IconName;
  text: string;
  tone?: TextTone;
}

/** A line worth knowing that needs no answer, and so takes less room than a notice. */
export function Remark({ icon, text, tone = "secondary" }: RemarkProps) {
  return (
    <View style={styles.remark}>
      <Icon name={icon} size="sm" tone={tone} />
      <Text variant="detail" tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.xs },
});
