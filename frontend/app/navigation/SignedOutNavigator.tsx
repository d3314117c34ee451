import { ForgotPasswordScreen } from "../account/ForgotPasswordScreen";
import { SignInScreen } from "../account/SignInScreen";
import { ContactScreen } from "../referral/ContactScreen";
import { signedOutLinking } from "./linking";
import { NavigationRoot } from "./NavigationRoot";
import { Stack, useStackOptions } from "./stack";

export function SignedOutNavigator() {
  return (
    <NavigationRoot linking={signedOutLinking}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Welcome" component={SignInScreen} options={{ headerShown: false }} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
