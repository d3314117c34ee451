import { Screen } from "@/components/ui/Screen";

export function ContactScreen() {
  return <Screen>{null}</Screen>;
}
