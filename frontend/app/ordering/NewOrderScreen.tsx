import { Screen } from "@/components/ui/Screen";

export function NewOrderScreen() {
  return <Screen>{null}</Screen>;
}
