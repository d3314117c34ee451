import { LANGUAGES } from "@gas-delivery/domain/messages";
import { formatPhone } from "@gas-delivery/domain/phone";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Group } from "@/components/ui/Group";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useConfig } from "@/hooks/useConfig";
import { useHome } from "@/hooks/useHome";
import { useLanguage } from "@/hooks/useLanguage";
import { confirmSignOut } from "@/hooks/useSession";
import { chooseLanguage, languageNames } from "@/lib/i18n";
import { linkProps } from "@/lib/linkProps";

const languages = LANGUAGES.map((value) => ({ value, label: languageNames[value] }));

interface ScreenRowProps {
  to:
    | "Addresses"
    | "TaxProfiles"
    | "Invoices"
    | "Notifications"
    | "Contact"
    | "ChangePassword"
    | "DeleteAccount";
  icon: IconName;
  tone?: "danger";
}

function ScreenRow({ to, ...look }: ScreenRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <ListRow {...look} title={t(`titles.${to}`)} onPress={() => navigation.navigate(to)} />;
}

export function SettingsScreen() {
  const { t } = useTranslation(["account", "shell"]);
  const navigation = useNavigation();
  const home = useHome().data;
  const privacyNoticeUrl = useConfig().data?.privacyNoticeUrl;
  const language = useLanguage();
  if (!home) return null;
  const { name, phone, email } = home.user;

  return (
    <Screen title={t("shell:titles.Account")}>
      <ListRow
        icon="account-outline"
        title={name ?? t("shell:titles.Profile")}
        details={[phone && formatPhone(phone), email]}
        onPress={() => navigation.navigate("Profile")}
      />
      <Group caption={t("groups.details")}>
        <ScreenRow to="Addresses" icon="map-marker-outline" />
        {home.invoicing && <ScreenRow to="TaxProfiles" icon="card-account-details-outline" />}
        {home.invoicing && <ScreenRow to="Invoices" icon="receipt-text-outline" />}
        <ScreenRow to="Notifications" icon="bell-outline" />
      </Group>
      <Group caption={t("language")}>
        <SegmentedControl
          label={t("language")}
          options={languages}
          value={language}
          onChange={(chosen) => void chooseLanguage(chosen)}
        />
      </Group>
      <Group caption={t("groups.help")}>
        <ScreenRow to="Contact" icon="headset" />
        {privacyNoticeUrl ? (
          <ListRow
            icon="shield-check-outline"
            title={t("shell:welcome.privacy")}
            trailingIcon="open-in-new"
            {...linkProps(privacyNoticeUrl)}
          />
        ) : null}
      </Group>
      <Group caption={t("groups.access")}>
        <ScreenRow to="ChangePassword" icon="lock-outline" />
        <ListRow icon="logout" title={t("shell:signOut")} trailingIcon={null} onPress={confirmSignOut} />
        <ScreenRow to="DeleteAccount" icon="delete-outline" tone="danger" />
      </Group>
    </Screen>
  );
}
