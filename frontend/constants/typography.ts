import { Platform, StyleSheet } from "react-native";

/** Browsers draw with the system face until ours arrives; phones accept a single name only. */
const family = (name: string) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

/** Each weight is its own family, so never set `fontWeight`. */
export const fonts = { regular: family("NunitoSans-Regular"), bold: family("NunitoSans-Bold") };

export const textStyles = StyleSheet.create({
  figure: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
});

export type TextVariant = keyof typeof textStyles;

/** Type that is already large grows less with the phone's text size, as the platforms' own titles do. */
export const largeTypeMaxScale = 1.5;
