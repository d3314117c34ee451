import { Screen } from "@/components/ui/Screen";

export function ForgotPasswordScreen() {
  return <Screen>{null}</Screen>;
}
