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

/** Takes its size from its labels, so that large text is never cut off: at worst it folds into two rows. */
export function TabBar({ tabs }: { tabs: Tab[] }) {
  const insets = useSafeAreaInsets();
  const middle = Math.ceil(tabs.length / 2);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.readable, styles.halves]}>
        {[tabs.slice(0, middle), tabs.slice(middle)].map((half, index) => (
          <View key={index} style={styles.half}>
            {half.map((tab) => (
              <TabButton key={tab.icon} {...tab} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function TabButton({ icon, label, selected, onPress }: Tab) {
  const tone = selected ? "brand" : "secondary";
  return (
    <Touchable role="tab" aria-label={label} aria-selected={selected} onPress={onPress} style={styles.tab}>
      <View style={[styles.pill, selected && styles.selectedPill]}>
        <Icon name={icon} tone={tone} />
      </View>
      <Text variant="label" tone={tone} maxFontSizeMultiplier={largeTypeMaxScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: stroke.thin, borderTopColor: colors.hairline },
  halves: { flexDirection: "row", flexWrap: "wrap" },
  half: { flexGrow: 1, flexDirection: "row" },
  tab: { flexGrow: 1, alignItems: "center", padding: space.xs, paddingTop: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: colors.brandTint },
});
