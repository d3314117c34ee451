import { loginInput } from "@gas-delivery/domain/schemas/account";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CredentialFields } from "@/components/shell/CredentialFields";
import { LanguageButton } from "@/components/shell/LanguageButton";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { maxWidth } from "@/constants/spacing";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSignIn } from "@/hooks/useSession";

export function ConsoleSignIn() {
  const { t } = useTranslation(["console", "shell"]);
  const signIn = useSignIn();
  const form = useSchemaForm(loginInput, { email: "", password: "" });
  const submit = form.submit((credentials) => signIn.mutateAsync(credentials));

  return (
    <Screen frame="bare" contentStyle={styles.page}>
      <View style={layout.spread}>
        <BrandMark />
        <LanguageButton />
      </View>
      <View>
        <Text variant="title">{t("title")}</Text>
        <Text tone="secondary">{t("signInHint")}</Text>
      </View>
      <Card>
        <CredentialFields form={form} onSubmit={submit} />
        <Button
          label={t("shell:welcome.signIn")}
          onPress={submit}
          loading={form.isSubmitting}
          needsConnection
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { maxWidth: maxWidth.overlay, justifyContent: "center" },
});
