import { Screen } from "@/components/ui/Screen";

export function OrdersScreen() {
  return <Screen frame="tab">{null}</Screen>;
}
