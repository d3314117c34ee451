import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useMotionSetting = create(() => ({ reduced: false }));
const remember = (reduced: boolean) => useMotionSetting.setState({ reduced });

// Read once at start, so that an animation knows the setting on its first frame.
void Promise.resolve(AccessibilityInfo.isReduceMotionEnabled()).then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export const useReducedMotion = () => useMotionSetting((setting) => setting.reduced);
