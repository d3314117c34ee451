import type { TextInputProps } from "react-native";

/** A phone's multiline input grows by itself, and its return key starts a new line. */
export const composerKeys = (_send: () => void): TextInputProps => ({});

export const growsWithText: object = {};
