import { Screen } from "@/components/ui/Screen";

export function ConsoleScreen() {
  return <Screen>{null}</Screen>;
}
