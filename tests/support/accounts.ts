import { randomUUID } from "node:crypto";
import { httpClient, PASSWORD } from "./client";

export const newEmail = () => `${randomUUID()}@example.com`;

export const accountCalls = (backend) => ({
  newCustomer: () => backend.addCustomer({ address: null }),
  logIn: (email, password = PASSWORD) => backend.anonymous.post("/auth/login", { email, password }),
  statusWith: async ({ accessToken }) =>
    (await httpClient(backend.url, () => accessToken).get("/account")).status,
  /** Moves the clock without renewing anyone's tokens. */
  wait: (ms) => backend.clock.set(backend.clock.now().getTime() + ms),
});
