import type { LinkingOptions } from "@react-navigation/native";

import type { Routes } from "./routes";

const prefixes = ["gasdelivery://"];
const flag = (value: string) => value === "true";

// `initialRouteName` puts the first screen under a deep link, so that Back has somewhere to go.
export const signedOutLinking: LinkingOptions<Routes> = {
  prefixes,
  config: {
    path: "app",
    initialRouteName: "Welcome",
    screens: { Welcome: "", ForgotPassword: "forgot-password", Contact: "contact" },
  },
};

export const signedInLinking: LinkingOptions<Routes> = {
  prefixes,
  config: {
    path: "app",
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Orders: "orders", Points: "points", Account: "account" } },
      NewOrder: "new-order",
      OrderDetail: { path: "orders/:orderId", parse: { justPlaced: flag } },
      RequestInvoice: "orders/:orderId/invoice",
      Addresses: "addresses",
      AddressEditor: { path: "address/:addressId?", parse: { first: flag } },
      TaxProfiles: "tax-profiles",
      TaxProfileEditor: "tax-profile/:taxProfileId?",
      Invoices: "invoices",
      InvoiceViewer: "invoices/:invoiceId",
      Stations: "stations",
      Chat: "chat",
      Contact: "contact",
      Notifications: "notifications",
      Profile: "account/profile",
      ChangePassword: "account/password",
      DeleteAccount: "account/delete",
    },
  },
};
