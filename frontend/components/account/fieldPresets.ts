/** What tells the keyboard and the password manager which field is which. */
export const emailField = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const newPasswordField = { secureTextEntry: true, autoComplete: "new-password" } as const;

/** Enter moves on to another field and leaves the keyboard open. */
export const leadsTo = (focusNext: () => void) =>
  ({ enterKeyHint: "next", blurOnSubmit: false, onSubmitEditing: focusNext }) as const;
