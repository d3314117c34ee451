import { ForgotPasswordScreen } from "../account/ForgotPasswordScreen";
import { WelcomeScreen } from "../account/WelcomeScreen";
import { ContactScreen } from "../referral/ContactScreen";
import { signedOutLinking } from "./linking";
import { NavigationRoot } from "./NavigationRoot";
import { Stack, useStackOptions } from "./stack";

export function SignedOutNavigator() {
  return (
    <NavigationRoot linking={signedOutLinking}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
