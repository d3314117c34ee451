import { Screen } from "@/components/ui/Screen";

export function AddressesScreen() {
  return <Screen>{null}</Screen>;
}
