import { zoneAt } from "@gas-delivery/domain/coverage";
import type { CoveredArea, Zone } from "@gas-delivery/domain/schemas/zone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { TextField } from "@/components/ui/TextField";
import { findTowns } from "@/lib/map/towns";

import { PlaceChips } from "./PlaceChips";

interface TownSearchProps {
  zones: readonly Zone[] | undefined;
  onChoose: (town: CoveredArea) => void;
  onCancel: () => void;
}

const MOST_SHOWN = 6;

/** Finds a starting point for people who live in none of the covered areas. */
export function TownSearch({ zones = [], onChoose, onCancel }: TownSearchProps) {
  const { t } = useTranslation(["addresses", "ui"]);
  const [typed, setTyped] = useState("");
  // Someone who says they live elsewhere must not end up covered by picking the nearest big city.
  const towns = findTowns(typed)
    .filter(({ center }) => !zoneAt(center, zones))
    .slice(0, MOST_SHOWN);

  return (
    <>
      <TextField
        label={t("pin.town")}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => towns[0] && onChoose(towns[0])}
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
      />
      {towns.length > 0 ? (
        <PlaceChips places={towns} onChoose={onChoose} />
      ) : (
        <FieldMessage hint={t(typed.trim() ? "pin.noTown" : "pin.townHint")} />
      )}
      <Button variant="quiet" label={t("ui:cancel")} onPress={onCancel} />
    </>
  );
}
