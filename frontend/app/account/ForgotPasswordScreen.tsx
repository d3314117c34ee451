import { RESET_CODE_MINUTES } from "@gas-delivery/domain/schemas/account";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ResetCodeForm } from "@/components/account/ResetCodeForm";
import { ResetRequestForm } from "@/components/account/ResetRequestForm";
import { ChannelList } from "@/components/referral/ChannelList";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useConfig } from "@/hooks/useConfig";

export function ForgotPasswordScreen() {
  return (
    <Screen>
      <QueryBoundary query={useConfig()}>
        {({ passwordResetByEmail }) => (passwordResetByEmail ? <ResetByMail /> : <ResetThroughCompany />)}
      </QueryBoundary>
    </Screen>
  );
}

function ResetByMail() {
  const { t } = useTranslation("account");
  const [email, setEmail] = useState("");
  const [step, setStep] = useState<"ask" | "sent" | "hasCode">("ask");

  const goTo = (next: typeof step) => (typedEmail: string) => {
    setEmail(typedEmail);
    setStep(next);
  };

  if (step === "ask")
    return <ResetRequestForm email={email} onSent={goTo("sent")} onHasCode={goTo("hasCode")} />;
  return (
    <>
      {step === "sent" && (
        <Notice icon="email-outline" message={t("reset.sent", { email, minutes: RESET_CODE_MINUTES })} />
      )}
      <ResetCodeForm email={email} />
      <Button variant="quiet" label={t("reset.askAgain")} onPress={() => setStep("ask")} />
    </>
  );
}

function ResetThroughCompany() {
  const { t } = useTranslation("account");
  return (
    <>
      <Text>{t("reset.askUs")}</Text>
      <ChannelList />
      <Text variant="heading">{t("reset.haveCode")}</Text>
      <ResetCodeForm email="" />
    </>
  );
}
