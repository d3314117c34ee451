import { readPesos, readWholeNumber } from "@gas-delivery/domain/typed-number";
import { expect, test } from "vitest";

test.each([
  ["1,000", 1000],
  ["$1,000.00", 1000],
  [" 150 ", 150],
  ["150 L", 150],
  ["150lts.", 150],
  ["150 Litros", 150],
  ["1 000", 1000],
  ["1\u00a0000", 1000],
  ["100.0", 100],
  ["150.", 150],
  ["20%", 20],
  ["０５０", 50],
])("%j is %i", (typed, value) => {
  expect(readWholeNumber(typed)).toEqual({ value });
});

test.each([
  ["$1,000.50", 100050],
  ["500 pesos", 50000],
  ["MXN 499.9", 49990],
  ["$ 500 M.N.", 50000],
  [".5", 50],
])("%j is %i centavos", (typed, value) => {
  expect(readPesos(typed)).toEqual({ value });
});

test.each([
  ["12.5", "not_whole"],
  ["1.000", "ambiguous_dot"],
  ["1.000,50", "ambiguous_dot"],
  ["10,5", "ambiguous_comma"],
  ["0,500", "ambiguous_comma"],
  ["", "required"],
  ["-50", "not_a_number"],
  ["1e3", "not_a_number"],
  ["cien", "not_a_number"],
  ["1 00", "not_a_number"],
  ["100 kg", "not_a_number"],
])("%j is refused as %s", (typed, problem) => {
  expect(readWholeNumber(typed)).toEqual({ problem });
});
