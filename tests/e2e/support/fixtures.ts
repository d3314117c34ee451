import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { connect } from "../../support/client";
import { spawnStandin } from "../../support/standin-process";

export { expect };

/** What Chromium logs by itself for a request that is refused or cannot be made. */
export const FAILED_REQUEST = /Failed to load resource|WebSocket connection to .* failed/;

interface Guard {
  /** Lets console errors that match pass in this test. */
  allow(pattern: RegExp): void;
  /** Another browser window, with its own storage and under the same guard. */
  newWindow(options?: object): Promise<Page>;
}

export const test = base.extend<{ guard: Guard }, { standin: ReturnType<typeof connect> }>({
  standin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, use) => {
      const server = await spawnStandin();
      await use(connect(server.url));
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ standin }, use) => use(standin.url),

  guard: [
    async ({ browser, context, standin }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      const foreign: string[] = [];
      const extraContexts = [];

      function noteIfForeign(address: string) {
        const { protocol, host } = new URL(address);
        if (/^(http|ws)/.test(protocol) && host !== new URL(standin.url).host) foreign.push(address);
      }
      function watch(watched) {
        watched.on(
          "console",
          (line) => line.type() === "error" && errors.push(`${line.text()} ${line.location().url}`),
        );
        watched.on("weberror", (failure) => errors.push(String(failure.error().stack ?? failure.error())));
        watched.on("request", (request) => noteIfForeign(request.url()));
        watched.on("page", (page) => page.on("websocket", (socket) => noteIfForeign(socket.url())));
      }

      watch(context);
      await use({
        allow: (pattern) => void allowed.push(pattern),
        async newWindow(options) {
          const extra = await browser.newContext(options);
          extraContexts.push(extra);
          watch(extra);
          return extra.newPage();
        },
      });
      const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
      // A route that is still being answered when its window closes would fail a test that has passed.
      const pages = [context, ...extraContexts].flatMap((open) => open.pages());
      await Promise.all(pages.map((page) => page.unrouteAll({ behavior: "ignoreErrors" })));
      await Promise.all(extraContexts.map((extra) => extra.close()));

      expect(foreign, "requests to another host").toEqual([]);
      expect(unexpected, "console errors").toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app already signed in. `session` is the answer of a sign-in; `path` follows `/app/`. */
export async function openSignedIn(page: Page, { user, accessToken, refreshToken }, path = "") {
  const key = path === "console" ? "console.session" : "app.session";
  // Any page of the same origin will do to reach its storage.
  await page.route(
    "**/blank",
    (route) => route.fulfill({ contentType: "text/html", body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto("/blank");
  await page.evaluate(
    ([name, value]) => localStorage.setItem(name, value),
    [key, JSON.stringify({ accountId: user.id, accessToken, refreshToken })],
  );
  await page.goto(`/app/${path}`);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join("\n")}`)).toEqual([]);
}
