import { Screen } from "@/components/ui/Screen";

export function ChatScreen() {
  return <Screen>{null}</Screen>;
}
