import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AccountScope } from "@/components/shell/AccountScope";
import { ErrorBoundary } from "@/components/shell/ErrorBoundary";
import { SessionLocked } from "@/components/shell/SessionLocked";
import { DialogHost } from "@/components/ui/DialogHost";
import { layout } from "@/components/ui/layout";
import { ToastHost } from "@/components/ui/ToastHost";
import { useSignedIn } from "@/hooks/useSession";
import { useStartup } from "@/hooks/useStartup";
import { surface } from "@/lib/host";

import { Console, PaymentReturn, SignedIn } from "./navigation/bundles";
import { SignedOutNavigator } from "./navigation/SignedOutNavigator";

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <View role="main" style={layout.fill}>
        <ErrorBoundary>{surface === "payment-return" ? <PaymentReturn /> : <Started />}</ErrorBoundary>
        <ToastHost />
      </View>
      <DialogHost />
    </SafeAreaProvider>
  );
}

function Started() {
  const startup = useStartup();
  const signedIn = useSignedIn();
  if (startup === "starting") return null;
  if (startup === "locked") return <SessionLocked />;

  const customerApp = signedIn ? <SignedIn /> : <SignedOutNavigator />;
  return <AccountScope>{surface === "console" ? <Console /> : customerApp}</AccountScope>;
}
