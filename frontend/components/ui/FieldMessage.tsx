import { Text, type TextProps } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface FieldMessageProps extends Pick<TextProps, "id" | "align"> {
  hint?: string;
  error?: string;
}

/** The line under an input: its error, announced, or else its hint. */
export function FieldMessage({ hint, error, ...rest }: FieldMessageProps) {
  useAnnouncement(error);
  // Its own key makes the error a new element, which is what browsers announce.
  if (error)
    return (
      <Text key="error" role="alert" variant="label" tone="danger" {...rest}>
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="detail" {...rest}>
      {hint}
    </Text>
  ) : null;
}

/** Ties an input to its `FieldMessage`. */
export const describedBy = (id: string, hint?: string, error?: string) => ({
  "aria-invalid": Boolean(error),
  "aria-describedby": error || hint ? id : undefined,
  accessibilityHint: error || hint,
});
