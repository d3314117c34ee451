import { Screen } from "@/components/ui/Screen";

export function AddressEditorScreen() {
  return <Screen>{null}</Screen>;
}
