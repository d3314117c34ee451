import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { signedInLinking, signedOutLinking } from "@/app/navigation/linking";
import { paymentReturnUrl } from "@/lib/host";
import { en } from "@/lib/i18n/resources";

import { ok } from "../support/client";
import { addInvoicedCustomer } from "../support/invoices";
import { renderApp, withStandin } from "./support/app";
import { denyLocation } from "./support/location";

jest.mock("expo-location");

const standin = withStandin();
let customer, order, invoice;

beforeAll(async () => {
  await standin.addZone();
  customer = await addInvoicedCustomer(standin);
  order = await customer.deliveredOrder({ taxProfileId: customer.taxProfile.id });
  await standin.setClock(Date.now() + 60_000);
  [invoice] = (await ok(customer.get("/invoices"))).items;
  denyLocation();
});

const words = (text) => () => screen.findAllByText(text);
const field = (label) => () => screen.findByLabelText(label);

/** Each route's link, and something that only its loaded screen shows. */
const signedOut = {
  Welcome: ["", field("Password")],
  ForgotPassword: ["forgot-password", words(en.account.reset.haveCode)],
  Contact: ["contact", words("Querétaro")],
};
const signedIn = {
  Home: ["", words(/^\$10\.00/)],
  Orders: ["orders", () => screen.findByTestId("past-order")],
  Points: ["points", () => screen.findByTestId("movement")],
  Account: ["account", words("Cliente de muestra")],
  NewOrder: ["new-order", () => screen.findByTestId("total")],
  OrderDetail: ["orders/:order", () => screen.findByTestId("order-bill")],
  RequestInvoice: ["orders/:order/invoice", words(en.invoices.request.choose)],
  Addresses: ["addresses", words(en.addresses.isDefault)],
  AddressEditor: ["address", field(en.addresses.fields.street)],
  TaxProfiles: ["tax-profiles", words("XYZ010101AB1")],
  TaxProfileEditor: ["tax-profile", field(en.invoices.editor.rfc)],
  Invoices: ["invoices", words("NEGOCIO DE MUESTRA")],
  InvoiceViewer: ["invoices/:invoice", words(en.invoices.invoice.share.xml)],
  Stations: ["stations", words(en.stations.emptyTitle)],
  Chat: ["chat", words(en.chat.emptyTitle)],
  Contact: ["contact", words(en.referral.areas.yours)],
  Notifications: ["notifications", words(en.notifications.show)],
  Profile: ["account/profile", () => screen.findByDisplayValue("Cliente de muestra")],
  ChangePassword: ["account/password", field(en.account.password.current)],
  DeleteAccount: ["account/delete", words(en.account.deletion.erased)],
};

const routesOf = ({ screens }) =>
  Object.entries(screens).flatMap(([name, link]) => (link.screens ? routesOf(link) : name));

test("no route is left out of these tests", () => {
  expect(Object.keys(signedOut)).toEqual(routesOf(signedOutLinking.config));
  expect(Object.keys(signedIn)).toEqual(routesOf(signedInLinking.config));
  // A route cannot compile without a title, so this also finds one that has no link.
  expect(new Set([...Object.keys({ ...signedOut, ...signedIn }), "ProfileSetup"])).toEqual(
    new Set(Object.keys(en.shell.titles)),
  );
});

describe("without logging an error", () => {
  let logged;
  beforeEach(() => void (logged = jest.spyOn(console, "error")));
  afterEach(() => logged.mockRestore());

  async function expectShown(find) {
    await find();
    const errors = logged.mock.calls.filter(([message]) => !String(message).includes("not wrapped in act"));
    expect(errors).toEqual([]);
  }

  test.each(Object.entries(signedOut))("a visitor sees %s", async (_, [path, find]) => {
    await renderApp({ path });
    await expectShown(find);
  });

  test.each(Object.entries(signedIn))("a customer sees %s", async (_, [link, find]) => {
    const path = link.replace(":order", order.id).replace(":invoice", invoice.id);
    await renderApp({ session: customer.session, path });
    await expectShown(find);
  });

  test("a new customer sees ProfileSetup", async () => {
    await renderApp(await standin.addCustomer({ profile: null, address: null }));
    await expectShown(words(en.shell.profileSetup.intro));
  });
});

const nativeScreens = () =>
  screen.root.findAll(({ type }) => /^RNS(Modal)?Screen$/.test(type)).map(({ props }) => props);

describe("with the order sheet drawn ahead", () => {
  beforeEach(async () => {
    await renderApp({ session: customer.session });
    await screen.findByTestId("total", { includeHiddenElements: true });
  });

  test("a link opens it", async () => {
    const [, receive] = jest.mocked(Linking.addEventListener).mock.calls.findLast(([name]) => name === "url");
    act(() => receive({ url: "gasdelivery://app/new-order" }));
    expect(await screen.findByRole("button", { name: "Confirm" })).toBeOnTheScreen();
  });

  test("the last native screen, which iOS consults for the swipe back, asks for the ordinary one", async () => {
    fireEvent.press(screen.getByRole("button", { name: "Chat" }));
    await waitFor(() => expect(nativeScreens().at(-2).screenId).toMatch(/^Chat/));

    const last = nativeScreens().at(-1);
    expect(last).toMatchObject({ activityState: 0, swipeDirection: "horizontal" });
    expect(last.customAnimationOnSwipe).toBeFalsy();
  });
});

describe("with the order sheet open", () => {
  const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
  const presentations = () => nativeScreens().map(({ stackPresentation }) => stackPresentation);

  beforeEach(async () => {
    jest.mocked(Linking.addEventListener).mockClear();
    await renderApp({ session: customer.session, path: "new-order" });
    fireEvent.changeText(await screen.findByDisplayValue("100"), "135");
  });

  test("the payment's return link moves nothing, while the app's own links do", async () => {
    const [, receive] = jest.mocked(Linking.addEventListener).mock.calls.findLast(([name]) => name === "url");
    act(() => receive({ url: paymentReturnUrl }));
    expect(screen.getByDisplayValue("135")).toBeOnTheScreen();

    act(() => receive({ url: "gasdelivery://app/account/delete" }));
    expect(await screen.findByText(en.account.deletion.erased)).toBeOnTheScreen();
  });

  (Platform.OS === "ios" ? test : test.skip)(
    "a screen over it stays under the app's dialogs, and has a way back",
    async () => {
      await press(en.ordering.tank.add);
      await screen.findByLabelText(en.addresses.fields.street);
      expect(presentations()).toContain("containedModal");
      expect(presentations()).not.toContain("modal");

      await press("Back");
      expect(await screen.findByDisplayValue("135")).toBeOnTheScreen();
    },
  );
});
