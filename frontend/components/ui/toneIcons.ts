import type { Tone } from "@/constants/colors";
import type { IconName } from "./Icon";

/** A tone is never told by colour alone. */
export const toneIcons: Record<Tone, IconName> = {
  info: "information-outline",
  good: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
  neutral: "information-outline",
};
