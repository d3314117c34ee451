import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui/Icon";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/colors";
import { radius, space, stroke } from "@/constants/spacing";
import { largeTypeMaxScale } from "@/constants/typography";

interface Tab {
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** Takes its height from its labels, so that large text is never cut off. */
export function TabBar({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.readable, styles.tabs]}>
        {tabs.map(({ icon, label, selected, onPress }) => {
          const tone = selected ? "brand" : "secondary";
          return (
            <Touchable
              key={icon}
              role="tab"
              aria-label={label}
              aria-selected={selected}
              onPress={onPress}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selectedPill]}>
                <Icon name={icon} tone={tone} />
              </View>
              <Text
                variant={selected ? "label" : "detail"}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={largeTypeMaxScale}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: stroke.thin, borderTopColor: colors.hairline },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", paddingTop: space.sm, paddingBottom: space.xs },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: colors.brandTint },
});
