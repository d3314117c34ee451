import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import { currentSession } from "@/lib/stores/session";

import { ok, PASSWORD } from "../support/client";
import { renderApp, withStandin } from "./support/app";

const standin = withStandin();
beforeAll(() => standin.addZone());

const NEW_PASSWORD = "another sample password";
const press = async (name, role = "button") =>
  void fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const canLogIn = async (email, password) =>
  (await standin.anonymous.post("/auth/login", { email, password })).status === 200;

async function openAs(path) {
  const customer = await standin.addCustomer();
  await renderApp({ session: customer.session, path });
  return customer;
}

test("the profile is edited from the Account tab, which then shows it", async () => {
  const customer = await openAs("account");
  await press(/Cliente de muestra/);
  await type("Name", "Muestra Ñúñez");
  await type("Mobile number", "+52 1 (442) 123-4567");
  await press("Save");
  await see("442 123 4567");
  expect(await ok(customer.get("/account"))).toMatchObject({ name: "Muestra Ñúñez", phone: "4421234567" });
});

test("the Account tab opens the privacy notice and signs out", async () => {
  const customer = await openAs("account");
  await press(/Privacy notice/, "link");
  expect(openURL).toHaveBeenCalledWith("https://example.com/aviso-de-privacidad");

  await press(/Sign out/);
  await see("Sign out?");
  await press("Sign out");
  await see("Forgot password");
  await waitFor(async () => expect((await customer.get("/account")).status).toBe(401));
});

test("a wrong current password is explained without signing out, and the right one changes it", async () => {
  const { email } = await openAs("account/password");
  await type("Current password", "not the password");
  await type("New password", NEW_PASSWORD);
  await press("Save");
  await see("This is not your current password.");

  await type("Current password", PASSWORD);
  await press("Save");
  await see("Password changed");
  expect(await canLogIn(email, NEW_PASSWORD)).toBe(true);
});

test("a forgotten password is reset with the mailed code, which signs in", async () => {
  const { email, id } = await standin.addCustomer();
  await renderApp({ path: "forgot-password" });
  await screen.findByRole("button", { name: "Send code" });
  await type("Email", email);
  await press("Send code");
  const code = await waitFor(async () => {
    const { items } = await ok(standin.anonymous.get("/standin/mail"));
    return /\d{8}/.exec(items.find(({ to }) => to === email).text)[0];
  });

  await type("Code", code);
  await type("New password", NEW_PASSWORD);
  await press("Save and sign in");
  await waitFor(() => expect(currentSession()?.accountId).toBe(id));
});

test("an account is deleted only once its open order has ended", async () => {
  const customer = await openAs("account/delete");
  const order = await customer.order();
  await press("Delete account");
  await press("Yes, delete it");
  await see(/You have an order, a payment or an invoice in progress/);

  await standin.deliver(order.id);
  await see("You will lose your 100 points.");
  await press("Delete account");
  await press("Yes, delete it");
  await see("Your account was deleted");
  expect(currentSession()).toBeNull();
  expect(await canLogIn(customer.email, PASSWORD)).toBe(false);
});
