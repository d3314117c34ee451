import type { ApiError } from "@gas-delivery/domain/schemas/common";

import { i18n } from "./i18n";

/** A request that failed: the server refused it, or no usable answer came and its outcome is unknown. */
export class RequestError extends Error {
  override name = "RequestError";

  constructor(
    readonly refusal: ApiError | null,
    readonly status?: number,
  ) {
    // The server's words can quote what the customer typed, so crash reports get the code alone.
    super(refusal?.code ?? "unreachable");
  }
}

/** The server's `{code, message, field}` if it refused the request. */
export const refusalOf = (error: unknown) => (error instanceof RequestError ? error.refusal : null);

/** No connection, a timeout or a 5xx: the server may or may not have done what was asked. */
export const isUnreachable = (error: unknown) => error instanceof RequestError && error.refusal === null;

/** For a request that names only an id: nothing has that id, or it is no id at all. */
export const isMissing = (error: unknown) =>
  ["not_found", "invalid_input"].includes(refusalOf(error)?.code ?? "");

/** Fails a deletion, unless another phone has made it, or an earlier request whose reply was lost. */
export function unlessAlreadyGone(error: unknown) {
  if (!isMissing(error)) throw error;
}

/** Words for any error that are fit to show. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t("errors.unexpected");
  // After a 5xx the customer's connection is not to blame.
  const serverFailed = (error.status ?? 0) >= 500;
  return error.refusal?.message ?? i18n.t(serverFailed ? "errors.serverFault" : "errors.unreachable");
}
