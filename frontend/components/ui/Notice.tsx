import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, type Tone } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { toneIcons } from "./toneIcons";
import { useAnnouncement } from "./useAnnouncement";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = "info", icon, action, style }: NoticeProps) {
  const isError = tone === "danger";
  useAnnouncement(isError ? [title, message].filter(Boolean).join("\n") : undefined);
  return (
    <View
      role={isError ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[tone].fill, borderColor: colors[tone].border }, style]}
    >
      <View style={styles.line}>
        <Icon name={icon ?? toneIcons[tone]} tone={tone} />
        <View style={[layout.fill, styles.words]}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail" tone={tone}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: stroke.thin,
  },
  line: { flexDirection: "row", gap: space.sm },
  words: { paddingVertical: space.xxs },
});
