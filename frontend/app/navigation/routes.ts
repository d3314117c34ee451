import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Home: undefined;
  Orders: undefined;
  Points: undefined;
  Account: undefined;
};

export type Routes = {
  Welcome: undefined;
  ForgotPassword: undefined;
  Contact: { addressId?: string; orderId?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewOrder: { addressId?: string; reorderId?: string } | undefined;
  OrderDetail: { orderId: string; justPlaced?: boolean };
  Addresses: undefined;
  AddressEditor: { addressId?: string; first?: boolean } | undefined;
  TaxProfiles: undefined;
  TaxProfileEditor: { taxProfileId?: string } | undefined;
  Invoices: undefined;
  InvoiceViewer: { invoiceId: string };
  RequestInvoice: { orderId: string };
  Stations: undefined;
  Chat: { orderId?: string } | undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Notifications: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation() gets its types
    interface RootParamList extends Routes {}
  }
}
