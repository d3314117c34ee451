import { api } from "./client";

/** The client records the outcome as the connection's state, so there is nothing to return. */
export async function probeServer() {
  await api.send("GET", "/health", { anonymous: true }).catch(() => {});
}
