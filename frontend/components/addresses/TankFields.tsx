import { COMMON_TANK_LITERS, mostLitersFor } from "@gas-delivery/domain/liters";
import { groupThousands } from "@gas-delivery/domain/money";
import type { AddressInput } from "@gas-delivery/domain/schemas/address";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FormField } from "@/components/ui/FormField";
import { Text } from "@/components/ui/Text";
import type { SchemaForm } from "@/hooks/useSchemaForm";
import { type AddressFormValues, typedCapacity } from "@/lib/addressForm";

const SIZES = COMMON_TANK_LITERS.map((liters) => ({ value: liters, label: `${groupThousands(liters)} L` }));

export function TankFields({ form }: { form: SchemaForm<AddressFormValues, AddressInput> }) {
  const { t } = useTranslation("addresses");
  const capacity = typedCapacity.safeParse(useWatch({ control: form.control, name: "tankCapacityL" })).data;

  function choose(liters: number) {
    const text = liters === capacity ? "" : String(liters);
    form.setValue("tankCapacityL", text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card>
      <Text variant="heading">{t("tank.heading")}</Text>
      <ChipGroup<number> label={t("tank.sizes")} options={SIZES} value={capacity} onChange={choose} />
      <FormField
        control={form.control}
        name="tankCapacityL"
        label={t("tank.capacity")}
        placeholder={t("fields.optional")}
        hint={
          capacity ? t("tank.safeFill", { liters: groupThousands(mostLitersFor(capacity)) }) : t("tank.hint")
        }
        inputMode="numeric"
      />
    </Card>
  );
}
