import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/constants/spacing";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CollapsibleProps {
  title: string;
  /** The current choice, so that nobody opens the card just to check. */
  summary?: string;
  icon?: IconName;
  /** Give `open` and `onToggle` to control the card; otherwise it starts closed and keeps its own state. */
  open?: boolean;
  onToggle?: (open: boolean) => void;
  children: ReactNode;
}

export function Collapsible({ title, summary, icon, open, onToggle, children }: CollapsibleProps) {
  const [ownOpen, setOwnOpen] = useState(false);
  const expanded = open ?? ownOpen;
  const toggle = () => {
    setOwnOpen(!expanded);
    onToggle?.(!expanded);
  };
  return (
    <View style={layout.surface}>
      <Touchable
        aria-label={summary ? `${title}: ${summary}` : title}
        aria-expanded={expanded}
        onPress={toggle}
        style={[layout.row, styles.header]}
      >
        {icon && <Icon name={icon} />}
        <View style={[layout.fill, layout.spread]}>
          <Text variant={summary ? "detail" : "strong"} style={layout.shrink}>
            {title}
          </Text>
          {summary ? (
            <Text variant="strong" style={layout.shrink}>
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={expanded ? "chevron-up" : "chevron-down"} tone="secondary" />
      </Touchable>
      {expanded && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.card },
  body: { gap: space.md, padding: space.md, paddingTop: space.xs },
});
