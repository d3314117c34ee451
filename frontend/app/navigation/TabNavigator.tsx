import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { TabBar } from "@/components/shell/TabBar";
import type { IconName } from "@/components/ui/Icon";
import { useListsKeptReady } from "@/hooks/useListsKeptReady";

import { SettingsScreen } from "../account/SettingsScreen";
import { HomeScreen } from "../home/HomeScreen";
import { OrdersScreen } from "../orders/OrdersScreen";
import { PointsScreen } from "../points/PointsScreen";
import type { TabRoutes } from "./routes";
import { useOrderSheetReady } from "./useOrderSheetReady";

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabs = [
  { name: "Home", icon: "home-outline", component: HomeScreen },
  { name: "Orders", icon: "clipboard-text-outline", component: OrdersScreen },
  { name: "Points", icon: "star-outline", component: PointsScreen },
  { name: "Account", icon: "account-outline", component: SettingsScreen },
] as const satisfies { name: keyof TabRoutes; icon: IconName; component: unknown }[];

export function TabNavigator() {
  const { t } = useTranslation();
  useListsKeptReady();
  useOrderSheetReady();

  const tabBar = ({ state, navigation }: BottomTabBarProps) => (
    <TabBar
      tabs={tabs.map(({ name, icon }, index) => ({
        icon,
        label: t(`titles.${name}`),
        selected: index === state.index,
        onPress: () => navigation.navigate(name),
      }))}
    />
  );

  return (
    <Tabs.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: t(`titles.${name}`) }} />
      ))}
    </Tabs.Navigator>
  );
}
