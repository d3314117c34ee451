import { useNavigation } from "@react-navigation/native";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Stepper } from "@/components/ui/Stepper";
import { askFor, stepAmount, STEPS, stepsPossible, switchMode } from "@/lib/ordering/amount";
import { AMOUNT_MODES, type AmountMode, type ChangeDraft, type Draft } from "@/lib/ordering/draft";
import type { Review } from "@/lib/ordering/review";
import { amountError, amountHint } from "@/lib/ordering/wording";

import { SheetInput } from "./sheetKeyboard";
import { TankLevel } from "./TankLevel";

const MAX_TYPED = 16;

interface AmountPickerProps {
  draft: Draft;
  review: Review;
  /** With little room the amount comes first, and the footer shows its error. */
  cramped: boolean;
  onChange: ChangeDraft;
}

export function AmountPicker({ draft, review, cramped, onChange }: AmountPickerProps) {
  const { t } = useTranslation("ordering");
  const { amount, supply } = review;
  const { mode } = amount;
  const { price, capacity } = supply;
  const error = amountError(review);

  const chooseMode = useCallback(
    (next: AmountMode) => onChange((current) => switchMode(current, next, { price, capacity })),
    [onChange, price, capacity],
  );
  const step = useCallback(
    (delta: number) => onChange((current) => stepAmount(current, delta, { price, capacity })),
    [onChange, price, capacity],
  );
  const modes = <ModeSwitch mode={mode} hasGauge={capacity !== null} onChange={chooseMode} />;
  return (
    <>
      {!cramped && modes}
      <Stepper
        label={t(`amount.fields.${mode}`)}
        value={draft.typed[mode]}
        onChangeText={(text) => onChange({ mode, typed: { ...draft.typed, [mode]: text } })}
        onStep={step}
        steps={STEPS[mode]}
        wraps={cramped}
        {...stepsPossible(draft, supply)}
        hint={error ? undefined : amountHint(review)}
        error={cramped ? undefined : error}
        aria-invalid={error !== undefined}
        inputMode={mode === "pesos" ? "decimal" : "numeric"}
        inputComponent={SheetInput}
        maxLength={MAX_TYPED}
      >
        {capacity === null ? (
          <AddCapacity addressId={draft.addressId} />
        ) : (
          <TankLevel
            capacity={capacity}
            amount={amount}
            onUseLimit={(liters) =>
              onChange(askFor(liters, mode === "pesos" ? mode : "liters", draft, supply))
            }
          />
        )}
      </Stepper>
      {cramped && modes}
    </>
  );
}

const AddCapacity = memo(function AddCapacity({ addressId }: { addressId: string }) {
  const { t } = useTranslation("ordering");
  const navigation = useNavigation();
  const edit = () => navigation.navigate("AddressEditor", { addressId });
  return <Button variant="quiet" icon="gauge" label={t("tank.add")} onPress={edit} />;
});

interface ModeSwitchProps {
  mode: AmountMode;
  hasGauge: boolean;
  onChange: (mode: AmountMode) => void;
}

const ModeSwitch = memo(function ModeSwitch({ mode, hasGauge, onChange }: ModeSwitchProps) {
  const { t } = useTranslation("ordering");
  const options = AMOUNT_MODES.filter((value) => hasGauge || value !== "gauge").map((value) => ({
    value,
    label: t(`amount.modes.${value}`),
  }));
  return <SegmentedControl label={t("amount.mode")} options={options} value={mode} onChange={onChange} />;
});
