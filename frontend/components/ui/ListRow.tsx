import { use } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";
import { InGroup } from "./Group";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { layout } from "./layout";
import { Pill, type PillProps } from "./Pill";
import { Text, type TextTone } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  icon?: IconName;
  /** Tints the icon; `danger` tints the title too. */
  tone?: Tone;
  /** One line or several; empty ones are left out. */
  details?: string | readonly (string | null | undefined | false)[];
  pill?: PillProps;
  amount?: string;
  amountTone?: TextTone;
  onPress?: () => void;
  /** Shown on a pressable row; null for none. */
  trailingIcon?: IconName | null;
  role?: "button" | "link";
  disabled?: boolean;
  "aria-label"?: string;
  testID?: string;
}

/** A card of its own, or a plain row when inside a `Group`. */
export function ListRow({
  title,
  icon,
  tone,
  details,
  pill,
  amount,
  amountTone,
  onPress,
  trailingIcon = "chevron-right",
  ...rest
}: ListRowProps) {
  const look = [layout.row, use(InGroup) ? styles.grouped : [layout.surface, styles.alone]];
  const lines = [details].flat().filter(Boolean);
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={[layout.fill, styles.words]}>
        <View style={layout.spread}>
          <Text variant="strong" tone={tone === "danger" ? tone : undefined} style={layout.shrink}>
            {title}
          </Text>
          {amount ? (
            <Text variant="strong" tone={amountTone}>
              {amount}
            </Text>
          ) : null}
        </View>
        {lines.map((line, index) => (
          <Text key={index} variant="detail">
            {line}
          </Text>
        ))}
        {pill && <Pill {...pill} />}
      </View>
      {onPress && trailingIcon && <Icon name={trailingIcon} tone="secondary" />}
    </>
  );
  if (!onPress)
    return (
      <View accessible testID={rest.testID} style={look}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} {...rest} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alone: { padding: space.md },
  grouped: { paddingVertical: space.xs, borderRadius: radius.control },
  words: { gap: space.xxs },
});
