import { Screen } from "@/components/ui/Screen";

export function OrderDetailScreen() {
  return <Screen>{null}</Screen>;
}
