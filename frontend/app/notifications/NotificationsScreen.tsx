import { Screen } from "@/components/ui/Screen";

export function NotificationsScreen() {
  return <Screen>{null}</Screen>;
}
