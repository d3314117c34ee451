import { ok, PASSWORD } from "../support/client";
import { closeSockets, openSocket } from "../support/sockets";
import { expect, expectAccessible, FAILED_REQUEST, openSignedIn, test } from "./support/fixtures";

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const NOT_SENT = "Not sent – tap to retry";

test.beforeAll(({ standin }) => standin.addZone());
test.afterEach(closeSockets);

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const box = (page) => page.getByLabel("Message", { exact: true });
const bubbles = (page, text) => page.getByTestId("message").filter({ hasText: text });
const storedTexts = async (customer) =>
  (await ok(customer.get(`/conversations/${customer.id}/messages`))).items.map(({ text }) => text);

async function write(page, text) {
  await box(page).fill(text);
  await button(page, "Send").click();
}

/** Resolves once the server has accepted the page's next socket. */
const socketAccepted = (page) =>
  new Promise((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => String(payload).startsWith("40") && resolve(null)),
    ),
  );

async function signInWithForm(page, { email }) {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").click();
}

test("in airplane mode a message is not sent; after a restart, a tap sends it once", async ({
  page,
  context,
  standin,
  guard,
}) => {
  guard.allow(FAILED_REQUEST);
  const customer = await standin.addCustomer();
  const desk = await openSocket(standin.url, await standin.addAgent());
  await openSignedIn(page, customer.session, "chat");
  await expect(page.getByText("How can we help?")).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByTestId("offline-banner")).toBeVisible();
  await write(page, "Me quedé sin gas");
  await write(page, "Es urgente");
  await expect(button(page, NOT_SENT)).toHaveCount(2);
  await expectAccessible(page);
  await desk.say("¿Sigues ahí?", { conversationId: customer.id });

  await context.setOffline(false);
  await expect(page.getByTestId("offline-banner")).toBeHidden();
  await expect(bubbles(page, "¿Sigues ahí?")).toHaveCount(1);
  await button(bubbles(page, "Me quedé sin gas"), NOT_SENT).click();
  await expect(bubbles(page, "Me quedé sin gas")).toHaveText([/Sent · /]);
  expect(await storedTexts(customer)).toEqual(["Me quedé sin gas", "¿Sigues ahí?"]);

  await box(page).fill("A medio escribir");
  await page.reload();
  await expect(box(page)).toHaveValue("A medio escribir");
  await expect(button(page, NOT_SENT)).toBeVisible();
  await page.getByText("Es urgente").click();
  await expect(bubbles(page, "Es urgente")).toHaveText([/Sent · /]);
  expect(await storedTexts(customer)).toEqual(["Es urgente", "Me quedé sin gas", "¿Sigues ahí?"]);
  await expect(page.getByTestId("message")).toHaveCount(3);
});

test("a customer and an agent talk in two windows", async ({ page, standin, guard }) => {
  const customer = await standin.addCustomer({ profile: { name: "Cliente de muestra en el chat" } });
  const order = await customer.order();
  const desk = await guard.newWindow({ ...DESKTOP, baseURL: standin.url });
  const row = button(desk.getByTestId("open-conversations"), /Cliente de muestra en el chat/);
  const connected = Promise.all([socketAccepted(page), socketAccepted(desk)]);
  await desk.goto("/app/console");
  await signInWithForm(desk, await standin.addAgent());
  await openSignedIn(page, customer.session, `chat?orderId=${order.id}`);
  await connected;

  await expect(page.getByText(`About order #${order.number}`)).toBeVisible();
  await write(page, "¿A qué hora llega? <b>🔥</b>");
  await expect(row).toContainText("Awaiting reply");
  await row.click();
  await expect(bubbles(desk, "¿A qué hora llega? <b>🔥</b>")).toContainText(`Order #${order.number}`);

  await button(desk.getByTestId("customer-panel"), new RegExp(`Order #${order.number}`)).click();
  await box(desk).fill("En 20 minutos");
  await expect(page.getByText("Agent is typing")).toBeVisible();
  await box(desk).press("Enter");
  await expect(bubbles(page, "En 20 minutos")).toHaveCount(1);
  await expect(page.getByText("Agent is typing")).toBeHidden();
  await expect(row).not.toContainText("Awaiting reply");
  await expectAccessible(page);
  await expectAccessible(desk);

  await button(desk, "Close conversation").click();
  await expect(row).toBeHidden();
  await write(page, "Gracias");
  await expect(row).toContainText("Gracias");

  await button(bubbles(page, "En 20 minutos"), `Order #${order.number}`).click();
  await expect(page).toHaveURL(`/app/orders/${order.id}`);
});

test("at a phone's width the console shows one column at a time", async ({ page, standin }) => {
  const customer = await standin.addCustomer({ profile: { name: "Cliente de muestra angosto" } });
  await (await openSocket(standin.url, customer)).say("Hola");
  await openSignedIn(page, (await standin.addAgent()).session, "console");
  const row = button(page, /Cliente de muestra angosto/);

  await row.click();
  await expect(row).toBeHidden();
  await expect(button(page, "Close conversation")).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await box(page).fill("A medio escribir");
  await page.getByRole("radio", { name: "Customer" }).click();
  await expect(page.getByText(customer.email)).toBeInViewport({ ratio: 1 });
  // A message could arrive unseen here.
  await expect(button(page, "Close conversation")).toBeDisabled();
  await expectAccessible(page);

  await button(page, "Back to the conversations").click();
  await row.click();
  await expect(box(page)).toHaveValue("A medio escribir");
});

test("the console and the app refuse each other's accounts, and keep their sessions apart", async ({
  page,
  standin,
}) => {
  const [customer, agent] = [await standin.addCustomer(), await standin.addAgent()];
  await page.setViewportSize(DESKTOP.viewport);
  await page.goto("/app/");
  await signInWithForm(page, agent);
  await expect(page.getByText("This account belongs to a support agent.")).toBeVisible();
  await signInWithForm(page, customer);
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

  await page.goto("/app/console");
  await signInWithForm(page, customer);
  await expect(page.getByText("Only support agents can sign in here.")).toBeVisible();
  await expectAccessible(page);
  await signInWithForm(page, agent);
  await expect(page.getByText("Choose a conversation")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Sign out").click();
  await expect(button(page, "Sign in")).toBeVisible();

  await page.goto("/app/");
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a long history opens on its newest message and scrolls back to its first", async ({
  page,
  standin,
}) => {
  const customer = await standin.addCustomer();
  const phone = await openSocket(standin.url, customer);
  await Promise.all(Array.from({ length: 160 }, (_, index) => phone.say(`Mensaje ${index + 1}.`)));

  await openSignedIn(page, customer.session, "chat");
  await expect(page.getByText("Mensaje 160.")).toBeInViewport();
  await expect(async () => {
    await page.getByRole("log").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText("Mensaje 1.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await expect(page.getByText("Mensaje 100.")).toHaveCount(0);

  await write(page, "Uno más");
  await expect(page.getByText("Uno más")).toBeInViewport();
});
