import { passwordChangeInput } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { leadsTo, newPasswordField } from "@/components/account/fieldPresets";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useChangePassword } from "@/hooks/usePassword";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { raiseToast } from "@/lib/stores/toast";

import type { ScreenProps } from "../navigation/routes";

export function PasswordScreen({ navigation }: ScreenProps<"ChangePassword">) {
  const { t } = useTranslation(["account", "shell", "ui"]);
  const change = useChangePassword();
  const form = useSchemaForm(passwordChangeInput, { currentPassword: "", newPassword: "" });

  const submit = form.submit(async (passwords) => {
    await change.mutateAsync(passwords);
    raiseToast({ message: t("password.changed"), tone: "good" });
    navigation.goBack();
  });

  return (
    <Screen
      footer={
        <Button
          variant="commit"
          label={t("ui:save")}
          onPress={submit}
          loading={form.isSubmitting}
          needsConnection
        />
      }
    >
      <Card>
        <FormField
          control={form.control}
          name="currentPassword"
          label={t("password.current")}
          secureTextEntry
          autoComplete="current-password"
          {...leadsTo(() => form.setFocus("newPassword"))}
        />
        <FormField
          control={form.control}
          name="newPassword"
          label={t("password.new")}
          hint={t("shell:welcome.passwordHint")}
          {...newPasswordField}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {form.problem && <Notice tone="danger" message={form.problem} />}
      </Card>
      <Text variant="detail" align="center">
        {t("password.note")}
      </Text>
    </Screen>
  );
}
