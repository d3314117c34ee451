import type { AddressInput } from "@gas-delivery/domain/schemas/address";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { Text } from "@/components/ui/Text";
import type { TextFieldProps } from "@/components/ui/TextField";
import { space } from "@/constants/spacing";
import type { SchemaForm } from "@/hooks/useSchemaForm";
import type { AddressFormValues } from "@/lib/addressForm";

const ORDER = [
  "street",
  "extNumber",
  "intNumber",
  "neighborhood",
  "postalCode",
  "city",
  "references",
  "label",
] as const;
type Name = (typeof ORDER)[number];

const NARROWEST_FIELD = 128;

interface AddressFieldsProps {
  form: SchemaForm<AddressFormValues, AddressInput>;
  partRef: (name: Name) => Ref<View>;
}

export function AddressFields({ form, partRef }: AddressFieldsProps) {
  const { t } = useTranslation("addresses");
  const optional = t("fields.optional");
  // Two fields share a line only while each has room for its text.
  const cell = { flexGrow: 1, flexBasis: NARROWEST_FIELD * useWindowDimensions().fontScale };

  function field(name: Name, props: Partial<TextFieldProps> = {}) {
    const next = ORDER[ORDER.indexOf(name) + 1];
    return (
      <View ref={partRef(name)} collapsable={false} style={cell}>
        <FormField
          control={form.control}
          name={name}
          label={t(`fields.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType={next ? "next" : "done"}
          submitBehavior={next ? "submit" : "blurAndSubmit"}
          onSubmitEditing={() => next && form.setFocus(next)}
          {...props}
        />
      </View>
    );
  }

  return (
    <Card>
      <Text variant="heading">{t("fields.heading")}</Text>
      <View style={styles.line}>{field("street")}</View>
      <View style={styles.line}>
        {field("extNumber", { autoCapitalize: "characters" })}
        {field("intNumber", { autoCapitalize: "characters", placeholder: optional })}
      </View>
      <View style={styles.line}>{field("neighborhood")}</View>
      <View style={styles.line}>
        {field("postalCode", { inputMode: "numeric", autoComplete: "postal-code" })}
        {field("city")}
      </View>
      <View style={styles.line}>
        {field("references", {
          autoCapitalize: "sentences",
          placeholder: optional,
          hint: t("fields.referencesHint"),
        })}
      </View>
      <View style={styles.line}>{field("label", { hint: t("fields.labelHint") })}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
});
