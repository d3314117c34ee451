import { loginInput, registerInput } from "@gas-delivery/domain/schemas/account";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConnectionRequired } from "@/components/shell/ConnectionRequired";
import { CredentialFields } from "@/components/shell/CredentialFields";
import { LanguageButton } from "@/components/shell/LanguageButton";
import { PrivacyNoticeButton } from "@/components/shell/PrivacyNoticeButton";
import { BrandMark } from "@/components/ui/BrandMark";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/spacing";
import { useConfig } from "@/hooks/useConfig";
import { useConnectionRetry } from "@/hooks/useConnectionRetry";
import { useOnline } from "@/hooks/useOnline";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useRegister, useSignIn } from "@/hooks/useSession";

import { SignedIn } from "../navigation/bundles";
import type { ScreenProps } from "../navigation/routes";

export function SignInScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const config = useConfig().data;
  const online = useOnline();
  const { retry, retrying } = useConnectionRetry();
  const [registering, setRegistering] = useState(false);
  const signIn = useSignIn();
  const register = useRegister();
  // The form lives above the offline message, so what was typed is still there afterwards.
  const form = useSchemaForm(registering ? registerInput : loginInput, { email: "", password: "" });

  const submit = form.submit((credentials) => {
    SignedIn.preload();
    return (registering ? register : signIn).mutateAsync(credentials);
  });

  function switchMode() {
    form.reset(form.getValues());
    setRegistering(!registering);
  }

  const contact = (
    <Button variant="quiet" label={t("welcome.contact")} onPress={() => navigation.navigate("Contact")} />
  );
  if (!online) {
    return (
      <ConnectionRequired onRetry={retry} retrying={retrying}>
        {config && contact}
      </ConnectionRequired>
    );
  }

  const demo = registering ? null : config?.demo;
  return (
    <Screen frame="bare">
      <View style={styles.top}>
        <BrandMark />
        <LanguageButton />
      </View>
      <View>
        <Text variant="title">{config?.companyName ?? t("appName")}</Text>
        <Text tone="secondary">{t("welcome.tagline")}</Text>
      </View>

      <Card>
        {registering && <Text variant="heading">{t("welcome.registerTitle")}</Text>}
        <CredentialFields form={form} newAccount={registering} onSubmit={submit} />
        <Button
          label={t(registering ? "welcome.register" : "welcome.signIn")}
          onPress={submit}
          loading={form.isSubmitting}
        />
        <Button
          variant="secondary"
          label={t(registering ? "welcome.toSignIn" : "welcome.toRegister")}
          onPress={switchMode}
        />
        {!registering && (
          <Button
            variant="quiet"
            label={t("welcome.forgot")}
            // Named by its text, so that the field alone is labelled "Password".
            aria-label={undefined}
            onPress={() => navigation.navigate("ForgotPassword")}
          />
        )}
      </Card>

      {demo && (
        <Notice
          icon="flask-outline"
          message={t("welcome.demo", demo)}
          action={{ label: t("welcome.useDemo"), onPress: () => form.reset(demo) }}
        />
      )}
      <View>
        {contact}
        <PrivacyNoticeButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: space.md },
});
