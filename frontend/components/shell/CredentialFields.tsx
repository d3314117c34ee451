import type { Credentials } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { emailField, leadsTo } from "@/components/account/fieldPresets";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import type { SchemaForm } from "@/hooks/useSchemaForm";

interface CredentialFieldsProps {
  form: SchemaForm<Credentials>;
  newAccount?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, newAccount = false, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label={t("welcome.email")}
        {...emailField}
        {...leadsTo(() => form.setFocus("password"))}
      />
      <FormField
        control={form.control}
        name="password"
        label={t("welcome.password")}
        hint={newAccount ? t("welcome.passwordHint") : undefined}
        secureTextEntry
        autoComplete={newAccount ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      {form.problem && <Notice tone="danger" message={form.problem} />}
    </>
  );
}
