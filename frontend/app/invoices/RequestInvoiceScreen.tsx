import { Screen } from "@/components/ui/Screen";

export function RequestInvoiceScreen() {
  return <Screen>{null}</Screen>;
}
