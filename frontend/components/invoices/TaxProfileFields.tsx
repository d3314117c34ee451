import { cleanRfc, rfcKind } from "@gas-delivery/domain/rfc";
import type { TaxData } from "@gas-delivery/domain/schemas/invoice";
import { findRegime, REGIMES, regimesFor, USE_NAMES } from "@gas-delivery/domain/tax-catalog";
import { useEffect, useEffectEvent } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { emailField, leadsTo } from "@/components/account/fieldPresets";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import type { SchemaForm } from "@/hooks/useSchemaForm";

import { CodeField } from "./CodeField";

/** The uses that can describe a purchase of gas. Every regime allows the last. */
const GAS_USES = ["G03", "G01", "S01"] as const;

interface TaxProfileFieldsProps {
  form: SchemaForm<TaxData>;
  /** Scrolls to the regime and the use, which take no focus and so would hide their errors below the fold. */
  revealCodes: () => void;
}

export function TaxProfileFields({ form, revealCodes }: TaxProfileFieldsProps) {
  const { t } = useTranslation("invoices");
  const { control } = form;
  const thenTo = (name: keyof TaxData) => leadsTo(() => form.setFocus(name));

  const { errors, submitCount } = form.formState;
  const revealWrongCode = useEffectEvent(() => {
    const { taxRegime, cfdiUse, ...elsewhere } = errors;
    if ((taxRegime || cfdiUse) && Object.keys(elsewhere).length === 0) revealCodes();
  });
  useEffect(() => revealWrongCode(), [submitCount]);

  return (
    <>
      <Card>
        <FormField
          control={control}
          name="rfc"
          label={t("editor.rfc")}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          {...thenTo("legalName")}
        />
        <FormField
          control={control}
          name="legalName"
          label={t("editor.legalName")}
          hint={t("editor.legalNameHint")}
          autoCapitalize="characters"
          autoCorrect={false}
          {...thenTo("postalCode")}
        />
        <FormField
          control={control}
          name="postalCode"
          label={t("editor.postalCode")}
          hint={t("editor.postalCodeHint")}
          inputMode="numeric"
          autoComplete="postal-code"
          {...thenTo("email")}
        />
        <FormField
          control={control}
          name="email"
          label={t("editor.email")}
          {...emailField}
          enterKeyHint="done"
        />
      </Card>
      <RegimeAndUse form={form} />
    </>
  );
}

/** Offers only the regimes that fit the RFC, and only the uses that fit the regime. */
function RegimeAndUse({ form: { control } }: { form: SchemaForm<TaxData> }) {
  const { t } = useTranslation("invoices");
  const kind = rfcKind(cleanRfc(useWatch({ control, name: "rfc" })));
  const regime = useController({ control, name: "taxRegime" });
  const use = useController({ control, name: "cfdiUse" });

  const regimes = kind ? regimesFor(kind) : REGIMES;
  const allowed = regimes.find(({ code }) => code === regime.field.value)?.uses ?? [];
  // A profile saved through the API may hold any valid use, and keeps it.
  const uses = [...new Set([...GAS_USES, use.field.value])].filter((code) => allowed.includes(code));

  function chooseRegime(code: string) {
    regime.field.onChange(code);
    const fitting = findRegime(code)?.uses ?? [];
    if (!fitting.includes(use.field.value))
      use.field.onChange(GAS_USES.find((usual) => fitting.includes(usual)));
  }
  const explain = (code: string) => {
    const usual = GAS_USES.find((known) => known === code);
    return usual && t(`uses.${usual}`);
  };

  return (
    <>
      <CodeField
        label={t("editor.taxRegime")}
        options={regimes.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }))}
        value={regime.field.value}
        onChange={chooseRegime}
        error={regime.fieldState.error?.message}
      />
      <CodeField
        label={t("editor.cfdiUse")}
        options={uses.map((code) => ({
          value: code,
          label: `${code} · ${USE_NAMES[code]}`,
          detail: explain(code),
        }))}
        value={use.field.value}
        onChange={use.field.onChange}
        whenEmpty={t("editor.regimeFirst")}
        error={use.fieldState.error?.message}
      />
    </>
  );
}
