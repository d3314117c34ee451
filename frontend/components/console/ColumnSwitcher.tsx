import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { columns } from "./columns";

const COLUMNS = ["thread", "customer"] as const;
export type Column = (typeof COLUMNS)[number];

interface ColumnSwitcherProps {
  shown: Column;
  onShow: (column: Column) => void;
  onBack: () => void;
}

/** In a narrow window, the way to the two columns that are out of sight. */
export function ColumnSwitcher({ shown, onShow, onBack }: ColumnSwitcherProps) {
  const { t } = useTranslation("console");
  return (
    <View style={columns.bar}>
      <IconButton icon="arrow-left" label={t("back")} onPress={onBack} />
      <View style={layout.fill}>
        <SegmentedControl
          label={t("show")}
          options={COLUMNS.map((value) => ({ value, label: t(value) }))}
          value={shown}
          onChange={onShow}
        />
      </View>
    </View>
  );
}
