import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChoiceProps } from "@/components/ui/choice";
import { ChoiceList } from "@/components/ui/ChoiceList";
import { Collapsible } from "@/components/ui/Collapsible";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";

interface CodeFieldProps extends ChoiceProps<string> {
  error?: string;
  /** Shown in place of an empty list. */
  whenEmpty?: string;
}

/** Picks one code of a SAT catalog. The list folds away once a choice is made. */
export function CodeField({ error, whenEmpty, onChange, ...choice }: CodeFieldProps) {
  const { t } = useTranslation("invoices");
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  const choose = (code: string) => {
    setOpen(false);
    onChange(code);
  };
  return (
    <View style={styles.field}>
      <Collapsible
        title={choice.label}
        summary={chosen?.label ?? t("editor.choose")}
        open={open}
        onToggle={setOpen}
      >
        {choice.options.length > 0 ? (
          <ChoiceList {...choice} onChange={choose} />
        ) : (
          <Text variant="detail">{whenEmpty}</Text>
        )}
      </Collapsible>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
