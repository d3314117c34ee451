import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { lazyComponent } from "@/components/shell/lazyComponent";
import { OfflineFrame } from "@/components/shell/OfflineFrame";
import { colors } from "@/constants/colors";

import { PasswordScreen } from "../account/PasswordScreen";
import { DeleteAccountScreen } from "../account/DeleteAccountScreen";
import { ProfileScreen } from "../account/ProfileScreen";
import { AddressEditorScreen } from "../addresses/AddressEditorScreen";
import { AddressesScreen } from "../addresses/AddressesScreen";
import { ChatScreen } from "../chat/ChatScreen";
import { InvoicesScreen } from "../invoices/InvoicesScreen";
import { InvoiceViewerScreen } from "../invoices/InvoiceViewerScreen";
import { RequestInvoiceScreen } from "../invoices/RequestInvoiceScreen";
import { TaxProfileEditorScreen } from "../invoices/TaxProfileEditorScreen";
import { TaxProfilesScreen } from "../invoices/TaxProfilesScreen";
import { NotificationsScreen } from "../notifications/NotificationsScreen";
import { OrderDetailScreen } from "../orders/OrderDetailScreen";
import { ContactScreen } from "../referral/ContactScreen";
import { StationsScreen } from "../stations/StationsScreen";
import { Stack, useStackOptions } from "./stack";
import { TabNavigator } from "./TabNavigator";

const OrderSheet = lazyComponent(async () => (await import("./OrderSheetRoute")).OrderSheetRoute);

export function SignedInNavigator() {
  const navigation = useNavigation();
  useEffect(() => OrderSheet.preload(), []);

  return (
    <OfflineFrame onContact={() => navigation.navigate("Contact")}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen
          name="NewOrder"
          component={OrderSheet}
          options={{
            // "Contained" keeps the offline banner and toasts above the sheet on iOS.
            presentation: "containedTransparentModal",
            animation: "none",
            // iOS takes the swipe back from the stack's last screen, which the sheet is while it waits unseen.
            // Left vertical, as for any modal, it would spoil that swipe on every other screen.
            gestureDirection: "horizontal",
            headerShown: false,
            contentStyle: { backgroundColor: colors.transparent },
          }}
        />
        <Stack.Screen name="ChangePassword" component={PasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="AddressEditor" component={AddressEditorScreen} />
        <Stack.Screen name="Addresses" component={AddressesScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="Invoices" component={InvoicesScreen} />
        <Stack.Screen name="InvoiceViewer" component={InvoiceViewerScreen} />
        <Stack.Screen name="RequestInvoice" component={RequestInvoiceScreen} />
        <Stack.Screen name="TaxProfileEditor" component={TaxProfileEditorScreen} />
        <Stack.Screen name="TaxProfiles" component={TaxProfilesScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
        <Stack.Screen name="Stations" component={StationsScreen} />
      </Stack.Navigator>
    </OfflineFrame>
  );
}
