import { type NavigationState, useNavigation } from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { WebHeader } from "@/components/shell/WebHeader";
import { IconButton } from "@/components/ui/IconButton";
import { colors } from "@/constants/colors";
import { fonts, textStyles } from "@/constants/typography";

import type { Routes } from "./routes";

export const Stack = createNativeStackNavigator<Routes>();

interface StackEntry {
  route: { key: string; name: keyof Routes };
  navigation: { getState(): NavigationState };
}

function coversOrderSheet({ route, navigation }: StackEntry) {
  const { routes } = navigation.getState();
  const place = routes.findIndex(({ key }) => key === route.key);
  return routes.some(({ name }, index) => index < place && name === "NewOrder");
}

// Left alone, iOS shows whatever follows a modal as a system sheet: with no back button, and over the
// app's toasts, banner and dialogs.
const overOrderSheet: NativeStackNavigationOptions = {
  presentation: "containedModal",
  headerLeft: () => <BackButton />,
};

// The library's own spans the window, cuts its title, and has a small back button that speaks only English.
const webHeader = ({ options: { title, headerRight } }: NativeStackHeaderProps) => (
  <WebHeader title={title} left={<BackButton />} right={headerRight?.({})} />
);

/** The header that every stack screen gets, titled after its route. */
export function useStackOptions() {
  const { t } = useTranslation();
  return ({ route, navigation }: StackEntry): NativeStackNavigationOptions => ({
    title: route.name === "Tabs" ? undefined : t(`titles.${route.name}`),
    headerTintColor: colors.brandText,
    headerTitleStyle: { fontFamily: fonts.bold, fontSize: textStyles.heading.fontSize, color: colors.text },
    headerBackButtonDisplayMode: "minimal",
    headerBackTitle: t("back"),
    header: Platform.select({ web: webHeader }),
    ...(Platform.OS === "ios" && coversOrderSheet({ route, navigation }) && overOrderSheet),
  });
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label={t("back")} onPress={() => navigation.goBack()} />;
}
