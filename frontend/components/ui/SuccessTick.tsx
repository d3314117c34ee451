import { useEffect, useState } from "react";
import { Animated, Easing, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { colors } from "@/constants/colors";
import { badgeSize } from "@/constants/spacing";
import { feelSuccess } from "./haptics";
import { useReducedMotion } from "./useReducedMotion";

const tick = { path: "M21 37l10 10 20-22", length: 44, drawMs: 450, delayMs: 150 };

/** Draws itself once, with a haptic. Decorative: put the good news beside it in words. */
export function SuccessTick({ size = badgeSize.hero }: { size?: number }) {
  const still = useReducedMotion();
  const [undrawn, setUndrawn] = useState(tick.length);

  useEffect(() => feelSuccess(), []);

  useEffect(() => {
    if (still) return;
    // A listener rather than an animated Path, which leaks native-only props into the browser's DOM.
    const remaining = new Animated.Value(tick.length);
    remaining.addListener(({ value }) => setUndrawn(value));
    const drawing = Animated.timing(remaining, {
      toValue: 0,
      duration: tick.drawMs,
      delay: tick.delayMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    drawing.start();
    return () => drawing.stop();
  }, [still]);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Circle cx={36} cy={36} r={36} fill={colors.commit} />
        <Path
          d={tick.path}
          fill="none"
          stroke={colors.onFill}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[tick.length, 2 * tick.length]}
          strokeDashoffset={still ? 0 : undrawn}
        />
      </Svg>
    </View>
  );
}
