import { randomUUID } from "node:crypto";

import { PASSWORD } from "../../support/client";
import { button, field } from "./addresses";

/** Creates an account and its profile through the screens, as far as the first address. */
export async function signUp(page) {
  await page.goto("/app/");
  await button(page, "Create an account").click();
  await field(page, "Email").fill(`${randomUUID()}@example.com`);
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create account").click();
  await field(page, "Name").fill("Cliente de muestra");
  await field(page, "Mobile number").fill("4420000000");
  await button(page, "Continue").click();
}
