import { profileInput, type User } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";

import { OfflineFrame } from "@/components/shell/OfflineFrame";
import { ProfileFields } from "@/components/shell/ProfileFields";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSaveProfile } from "@/hooks/useSaveProfile";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { signOut } from "@/hooks/useSession";

export function ProfileSetupScreen({ user }: { user: User }) {
  const { t } = useTranslation();
  const form = useSchemaForm(profileInput, { name: user.name ?? "", phone: user.phone ?? "" });
  const submit = form.submit(useSaveProfile().mutateAsync);

  return (
    <OfflineFrame>
      <Screen
        frame="bare"
        title={t("titles.ProfileSetup")}
        footer={
          <Button
            variant="commit"
            label={t("profileSetup.submit")}
            onPress={submit}
            loading={form.isSubmitting}
            needsConnection
          />
        }
      >
        <Text tone="secondary">{t("profileSetup.intro")}</Text>
        <Card>
          <ProfileFields form={form} onSubmit={submit} />
        </Card>
        <Text variant="detail" align="center">
          {user.email}
        </Text>
        <Button variant="quiet" label={t("signOut")} onPress={signOut} />
      </Screen>
    </OfflineFrame>
  );
}
