import { Screen } from "@/components/ui/Screen";

export function StationsScreen() {
  return <Screen>{null}</Screen>;
}
