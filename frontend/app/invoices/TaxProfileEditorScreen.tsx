import { Screen } from "@/components/ui/Screen";

export function TaxProfileEditorScreen() {
  return <Screen>{null}</Screen>;
}
