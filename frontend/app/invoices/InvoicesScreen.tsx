import { Screen } from "@/components/ui/Screen";

export function InvoicesScreen() {
  return <Screen>{null}</Screen>;
}
