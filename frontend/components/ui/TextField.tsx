import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { space, touchTarget } from "@/constants/spacing";
import { fonts, textStyles } from "@/constants/typography";
import { describedBy, FieldMessage } from "./FieldMessage";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends InputProps {
  label: string;
  /** Keeps the label as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  secureTextEntry = false,
  containerStyle,
  style,
  ...rest
}: TextFieldProps) {
  const { t } = useTranslation("ui");
  const messageId = useId();
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View>
        <Input
          aria-label={label}
          secureTextEntry={secureTextEntry && !revealed}
          {...(secureTextEntry ? verbatim : undefined)}
          {...describedBy(messageId, hint, error)}
          {...rest}
          style={[styles.input, rest.multiline && styles.multiline, secureTextEntry && styles.secure, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? "eye-off-outline" : "eye-outline"}
            label={t(revealed ? "hidePassword" : "showPassword")}
            onPress={() => setRevealed(!revealed)}
            style={styles.reveal}
          />
        )}
      </View>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </View>
  );
}

/** A revealed password must not be capitalized or corrected by the keyboard. */
const verbatim = { autoCapitalize: "none", autoCorrect: false } as const;

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    width: "100%",
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  multiline: { minHeight: 2 * touchTarget, paddingVertical: space.md, textAlignVertical: "top" },
  secure: { paddingRight: touchTarget },
  reveal: { position: "absolute", top: 0, right: 0, bottom: 0 },
});
