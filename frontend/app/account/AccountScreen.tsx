import { Screen } from "@/components/ui/Screen";

export function AccountScreen() {
  return <Screen frame="tab">{null}</Screen>;
}
