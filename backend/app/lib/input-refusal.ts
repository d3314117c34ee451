import { explainIssue } from "@gas-delivery/domain/messages";
import type { z } from "zod";
import { Refusal } from "./refusal";

/** The refusal for a failed schema check. `whole` names the input when no one field is at fault. */
export function refusalFor(error: z.ZodError, whole: string): Refusal {
  const [issue] = error.issues;
  if (!issue) return new Refusal("invalid_input", { field: whole });
  const [message, values] = explainIssue(issue);
  const path = issue.code === "unrecognized_keys" ? [...issue.path, issue.keys[0]] : issue.path;
  return new Refusal("invalid_input", { field: path.join(".") || whole, message, values });
}
