import { passwordResetInput, RESET_CODE_DIGITS } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { useResetPassword } from "@/hooks/usePassword";
import { useSchemaForm } from "@/hooks/useSchemaForm";

import { emailField, leadsTo, newPasswordField } from "./fieldPresets";

export function ResetCodeForm({ email }: { email: string }) {
  const { t } = useTranslation(["account", "shell"]);
  const form = useSchemaForm(passwordResetInput, { email, code: "", newPassword: "" });
  const submit = form.submit(useResetPassword().mutateAsync);

  return (
    <Card>
      <FormField
        control={form.control}
        name="email"
        label={t("shell:welcome.email")}
        {...emailField}
        {...leadsTo(() => form.setFocus("code"))}
      />
      <FormField
        control={form.control}
        name="code"
        label={t("reset.code")}
        hint={t("reset.codeHint", { digits: RESET_CODE_DIGITS })}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...leadsTo(() => form.setFocus("newPassword"))}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label={t("password.new")}
        hint={t("shell:welcome.passwordHint")}
        {...newPasswordField}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <Button variant="commit" label={t("reset.submit")} onPress={submit} loading={form.isSubmitting} />
    </Card>
  );
}
