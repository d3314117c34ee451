import { resetRequestInput } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useRequestResetCode } from "@/hooks/usePassword";
import { useSchemaForm } from "@/hooks/useSchemaForm";

import { emailField } from "./fieldPresets";

interface ResetRequestFormProps {
  email: string;
  onSent: (email: string) => void;
  onHasCode: (email: string) => void;
}

export function ResetRequestForm({ email, onSent, onHasCode }: ResetRequestFormProps) {
  const { t } = useTranslation(["account", "shell"]);
  const request = useRequestResetCode();
  const form = useSchemaForm(resetRequestInput, { email });

  const submit = form.submit(async (values) => {
    await request.mutateAsync(values.email);
    onSent(values.email);
  });

  return (
    <Card>
      <Text>{t("reset.intro")}</Text>
      <FormField
        control={form.control}
        name="email"
        label={t("shell:welcome.email")}
        {...emailField}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {form.problem && <Notice tone="danger" message={form.problem} />}
      <Button label={t("reset.send")} onPress={submit} loading={form.isSubmitting} />
      <Button
        variant="quiet"
        label={t("reset.haveCode")}
        onPress={() => onHasCode(form.getValues("email"))}
      />
    </Card>
  );
}
