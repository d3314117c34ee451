import { messageFor } from "@gas-delivery/domain/messages";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { connectedSocket } from "@/lib/live";

import { renderApp, withStandin } from "./support/app";

withStandin();

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test("an account is created, connects live, signs out, and cannot be created twice", async () => {
  async function createAccount() {
    await press("Create an account");
    await type("Email", " Cliente@Example.com ");
    await type("Password", "sample password");
    await press("Create account");
  }

  await renderApp();
  await createAccount();
  expect(await screen.findByText("cliente@example.com")).toBeOnTheScreen();
  await waitFor(() => expect(connectedSocket()).not.toBeNull());

  await press("Sign out");
  await createAccount();
  expect(connectedSocket()).toBeNull();
  expect(await screen.findByText(messageFor("email_taken", "en"))).toBeOnTheScreen();
});
