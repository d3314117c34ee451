import { Screen } from "@/components/ui/Screen";

export function ChangePasswordScreen() {
  return <Screen>{null}</Screen>;
}
