import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** Where a listening server can be reached from its own machine. */
export function ownUrl(server: Server): string {
  const { address, family, port } = server.address() as AddressInfo;
  if (address === "0.0.0.0" || address === "::") return `http://127.0.0.1:${port}`;
  return `http://${family === "IPv6" ? `[${address}]` : address}:${port}`;
}
