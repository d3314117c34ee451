import { memo, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "@/constants/colors";
import { radius, space } from "@/constants/spacing";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const holdMs = 400;
const repeatMs = 150;

interface StepButtonProps {
  delta: number;
  onStep: (delta: number) => void;
  disabled?: boolean;
}

/** Steps once on a tap, and keeps stepping while held. */
export const StepButton = memo(function StepButton({ delta, onStep, disabled = false }: StepButtonProps) {
  const { t } = useTranslation("ui");
  const [held, setHeld] = useState(false);
  // A button that is disabled under the finger may never report the release.
  if (held && disabled) setHeld(false);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => onStep(delta), repeatMs);
    return () => clearInterval(timer);
  }, [held, onStep, delta]);

  const step = () => onStep(delta);
  const amount = Math.abs(delta);
  return (
    <Touchable
      aria-label={t(delta < 0 ? "decrease" : "increase", { amount })}
      disabled={disabled}
      delayLongPress={holdMs}
      onPress={step}
      actsOnLift={!held}
      onLongPress={() => {
        step();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <Text variant="strong" tone="brand" selectable={false}>{`${delta < 0 ? "−" : "+"}${amount}`}</Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
});
