import {
  litersForPesos,
  litersProblem,
  litersToSafeLevel,
  MIN_LITERS,
  mostLitersFor,
} from "@gas-delivery/domain/liters";
import { type Centavos, toDecimal } from "@gas-delivery/domain/money";
import { type NumberProblem, readPesos, readWholeNumber } from "@gas-delivery/domain/typed-number";

import type { AmountMode, Draft } from "./draft";

/** What an amount is measured against: the zone's price and the address's tank. */
export interface Supply {
  price: Centavos;
  capacity: number | null;
}

type AmountProblem =
  NumberProblem | "liters_out_of_range" | "exceeds_safe_fill" | "gauge_out_of_range" | "tank_too_full";

export interface Amount {
  mode: AmountMode;
  /** Null when what was typed gives no liters to price. */
  liters: number | null;
  /** The gauge reading, if the customer gave one. */
  level: number | null;
  problem: AmountProblem | null;
}

type Entry = Pick<Draft, "mode" | "typed">;

const FULL_GAUGE = 100;
const PESO: Centavos = 100;

export const STEPS: Record<AmountMode, readonly number[]> = {
  liters: [10, 50],
  pesos: [100, 500],
  gauge: [5, 10],
};

/** The gauge needs a capacity, which can be removed from the address while a draft waits. */
const modeOf = ({ mode }: Entry, { capacity }: Supply) =>
  mode === "gauge" && capacity === null ? "liters" : mode;

const readField = (mode: AmountMode, text: string) =>
  mode === "pesos" ? readPesos(text) : readWholeNumber(text);

/** Whole pesos are written without their ".00", as people type them. */
const writeField = (mode: AmountMode, value: number) =>
  mode === "pesos" ? toDecimal(value).replace(/\.00$/, "") : String(value);

export function readAmount(entry: Entry, supply: Supply): Amount {
  const { price, capacity } = supply;
  const mode = modeOf(entry, supply);
  const gauge = readWholeNumber(entry.typed.gauge).value;
  const level = gauge !== undefined && gauge <= FULL_GAUGE ? gauge : null;
  const { value, problem } = readField(mode, entry.typed[mode]);
  if (problem) return { mode, level, liters: null, problem };

  if (mode === "gauge" && capacity !== null) {
    if (level === null) return { mode, level, liters: null, problem: "gauge_out_of_range" };
    const liters = Math.min(litersToSafeLevel(capacity, level), mostLitersFor(capacity));
    return liters < MIN_LITERS
      ? { mode, level, liters: null, problem: "tank_too_full" }
      : { mode, level, liters, problem: null };
  }
  const liters = mode === "pesos" ? litersForPesos(value, price) : value;
  return { mode, level, liters, problem: litersProblem(liters, capacity) };
}

/** The entry that asks for exactly these liters, in liters or in pesos. */
export function askFor(liters: number, mode: "liters" | "pesos", entry: Entry, { price }: Supply): Entry {
  const text = writeField(mode, mode === "pesos" ? liters * price : liters);
  return { mode, typed: { ...entry.typed, [mode]: text } };
}

/** Liters and pesos carry the amount over. The gauge is a fact about the tank, so it is never made up. */
export function switchMode(entry: Entry, mode: AmountMode, supply: Supply): Entry {
  if (mode === modeOf(entry, supply)) return { mode, typed: entry.typed };
  const { liters } = readAmount(entry, supply);
  return mode === "gauge" || liters === null
    ? { mode, typed: entry.typed }
    : askFor(liters, mode, entry, supply);
}

/** The field's value and how far the buttons take it, in the field's own unit. */
function rangeOf(entry: Entry, supply: Supply) {
  const mode = modeOf(entry, supply);
  const { value } = readField(mode, entry.typed[mode]);
  if (mode === "gauge") return { mode, value, least: 0, most: FULL_GAUGE };
  const perLiter = mode === "pesos" ? supply.price : 1;
  return { mode, value, least: MIN_LITERS * perLiter, most: mostLitersFor(supply.capacity) * perLiter };
}

export function stepsPossible(entry: Entry, supply: Supply) {
  const { value, least, most } = rangeOf(entry, supply);
  return {
    canDecrease: value === undefined || value > least,
    canIncrease: value === undefined || value < most,
  };
}

export function stepAmount(entry: Entry, delta: number, supply: Supply): Entry {
  const { mode, value = 0, least, most } = rangeOf(entry, supply);
  // Pesos land on round figures: 1,061.00 goes up to 1,100 and down to 1,000.
  const hundred = 100 * PESO;
  const round = delta > 0 ? Math.floor : Math.ceil;
  const next = mode === "pesos" ? round(value / hundred) * hundred + delta * PESO : value + delta;
  const text = writeField(mode, Math.min(most, Math.max(least, next)));
  return { mode, typed: { ...entry.typed, [mode]: text } };
}
