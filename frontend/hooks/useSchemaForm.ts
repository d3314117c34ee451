import { describeIssue } from "@gas-delivery/domain/messages";
import { toNestErrors } from "@hookform/resolvers";
import { useEffect, useRef } from "react";
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import { reportError } from "@/lib/crashReports";
import { errorMessage, refusalOf, RequestError } from "@/lib/errors";
import { currentLanguage } from "@/lib/i18n";

import { useLanguage } from "./useLanguage";

/** The library's zod resolver drops an issue's limits, which the domain needs to word it. */
const resolverFor =
  <Typed extends FieldValues, Valid>(schema: z.ZodType<Valid, Typed>): Resolver<Typed, unknown, Valid> =>
  (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors = {};
    for (const issue of result.error.issues) {
      errors[issue.path.join(".") || "root"] ??= {
        type: issue.code,
        message: describeIssue(issue, currentLanguage()),
      };
    }
    return { values: {}, errors: toNestErrors<Typed>(errors, options) };
  };

/** A react-hook-form form that is checked by a domain schema and shows the server's refusals where they belong. */
export function useSchemaForm<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const form = useForm({ resolver: resolverFor(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;
  const sending = useRef(false);

  const language = useLanguage();
  const { trigger, clearErrors, formState } = form;
  const wordedIn = useRef(language);
  useEffect(() => {
    if (wordedIn.current === language) return;
    wordedIn.current = language;
    clearErrors();
    if (formState.isSubmitted) void trigger();
  }, [language, trigger, clearErrors, formState.isSubmitted]);

  const isField = (name?: string): name is Path<Typed> => !!name && get(form.getValues(), name) !== undefined;

  function showFailure(error: unknown) {
    if (!(error instanceof RequestError)) reportError(error);
    const field = refusalOf(error)?.field;
    const problem = { type: "server", message: errorMessage(error) };
    if (isField(field)) form.setError(field, problem, { shouldFocus: true });
    else form.setError("root", problem);
  }

  /** Makes the handler for a button or the keyboard's Enter. `save` gets the parsed values, once at a time. */
  const submit = (save: (values: Valid) => Promise<unknown>) => async () => {
    if (sending.current) return;
    sending.current = true;
    try {
      await form.handleSubmit((values) => save(values).catch(showFailure))();
    } finally {
      sending.current = false;
    }
  };

  /** `problem` is a failure that belongs to no field. */
  return { ...form, submit, isSubmitting, problem: errors.root?.message };
}

export type SchemaForm<Typed extends FieldValues, Valid = Typed> = ReturnType<
  typeof useSchemaForm<Typed, Valid>
>;
