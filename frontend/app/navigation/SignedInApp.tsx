import { isProfileComplete } from "@gas-delivery/domain/schemas/account";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConnectionRequired } from "@/components/shell/ConnectionRequired";
import { Starting } from "@/components/shell/Starting";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useConfig } from "@/hooks/useConfig";
import { useHome } from "@/hooks/useHome";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useOnline } from "@/hooks/useOnline";
import { signOut } from "@/hooks/useSession";
import { errorMessage } from "@/lib/errors";

import { ProfileSetupScreen } from "../account/ProfileSetupScreen";
import { NotificationListener } from "../notifications/NotificationListener";
import { signedInLinking } from "./linking";
import { NavigationRoot } from "./NavigationRoot";
import { SignedInNavigator } from "./SignedInNavigator";

const firstAddress = {
  index: 1,
  routes: [{ name: "Tabs" }, { name: "AddressEditor", params: { first: true } }],
};

export function SignedInApp() {
  const { data: home, error, refetch } = useHome();
  // Fetched now so that the official channels are on the phone before they are needed offline.
  useConfig();
  useLiveUpdates();

  const needsProfile = home !== undefined && !isProfileComplete(home.user);
  const [cameThroughSetup, setCameThroughSetup] = useState(false);
  if (needsProfile && !cameThroughSetup) setCameThroughSetup(true);

  if (!home) return error ? <CannotStart error={error} onRetry={() => void refetch()} /> : <Starting />;
  if (needsProfile) return <ProfileSetupScreen user={home.user} />;
  return (
    <NavigationRoot
      linking={signedInLinking}
      initialState={cameThroughSetup && home.addresses.length === 0 ? firstAddress : undefined}
    >
      <SignedInNavigator />
      <NotificationListener />
    </NavigationRoot>
  );
}

function CannotStart({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const leave = <Button variant="quiet" label={t("signOut")} onPress={signOut} />;
  if (!online) return <ConnectionRequired onRetry={onRetry}>{leave}</ConnectionRequired>;
  return (
    <Screen frame="bare">
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t("errors.crashTitle")}
        message={errorMessage(error)}
        action={{ label: t("retry"), onPress: onRetry }}
      >
        {leave}
      </EmptyState>
    </Screen>
  );
}
