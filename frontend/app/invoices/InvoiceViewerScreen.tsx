import { Screen } from "@/components/ui/Screen";

export function InvoiceViewerScreen() {
  return <Screen>{null}</Screen>;
}
