import {
  messageFor,
  type Language,
  type MessageKey,
  type MessageValues,
} from "@gas-delivery/domain/messages";
import type { ApiError } from "@gas-delivery/domain/schemas/common";

/** Every other refusal is a 409: the request is well formed, but the state of things forbids it. */
const STATUS: Partial<Record<MessageKey, number>> = {
  invalid_input: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  profile_incomplete: 422,
  out_of_coverage: 422,
  liters_out_of_range: 422,
  exceeds_safe_fill: 422,
  date_out_of_range: 422,
  rate_limited: 429,
  unavailable: 503,
};

interface Details {
  field?: string;
  /** A more exact message than the code's own. */
  message?: MessageKey;
  values?: MessageValues;
  retryAfterSeconds?: number;
}

/** An expected "no", with a code for programs and a message for people. Thrown in a transaction, it rolls it back. */
export class Refusal extends Error {
  constructor(
    readonly code: MessageKey,
    readonly details: Details = {},
  ) {
    super(code);
  }

  get status(): number {
    return STATUS[this.code] ?? 409;
  }

  describe(language: Language): ApiError {
    const { field, message = this.code, values } = this.details;
    return { code: this.code, message: messageFor(message, language, values), field };
  }
}

export const invalidField = (field: string, message: MessageKey, values?: MessageValues): Refusal =>
  new Refusal("invalid_input", { field, message, values });

/** The first row, or a 404. */
export function found<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Refusal("not_found");
  return row;
}
