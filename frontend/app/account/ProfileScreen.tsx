import { formatPhone } from "@gas-delivery/domain/phone";
import { profileInput } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { ProfileFields } from "@/components/shell/ProfileFields";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useHome } from "@/hooks/useHome";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSaveProfile } from "@/hooks/useSaveProfile";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { raiseToast } from "@/lib/stores/toast";

export function ProfileScreen() {
  const { t } = useTranslation(["account", "ui"]);
  const user = useHome().data?.user;
  const save = useSaveProfile();
  const form = useSchemaForm(profileInput, { name: user?.name ?? "", phone: formatPhone(user?.phone ?? "") });
  const leave = useLeaveGuard(form.formState.isDirty);

  const submit = form.submit(async (profile) => {
    await save.mutateAsync(profile);
    raiseToast({ message: t("profile.saved"), tone: "good" });
    leave();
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
        <ProfileFields form={form} onSubmit={submit} />
      </Card>
      <Text variant="detail" align="center">
        {t("profile.email", { email: user?.email })}
      </Text>
    </Screen>
  );
}
