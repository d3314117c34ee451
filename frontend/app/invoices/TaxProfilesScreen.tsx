import { Screen } from "@/components/ui/Screen";

export function TaxProfilesScreen() {
  return <Screen>{null}</Screen>;
}
