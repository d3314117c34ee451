import { Screen } from "@/components/ui/Screen";

export function PointsScreen() {
  return <Screen frame="tab">{null}</Screen>;
}
