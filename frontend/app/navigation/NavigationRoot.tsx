import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "@/constants/colors";
import { fonts } from "@/constants/typography";

import type { Routes } from "./routes";

const regular = { fontFamily: fonts.regular, fontWeight: "normal" } as const;
const bold = { fontFamily: fonts.bold, fontWeight: "normal" } as const;

const theme: Theme = {
  dark: false,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brandText,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
  },
  fonts: { regular, medium: bold, bold, heavy: bold },
};

export function NavigationRoot(props: ComponentProps<typeof NavigationContainer<Routes>>) {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · ") }}
      {...props}
    />
  );
}
