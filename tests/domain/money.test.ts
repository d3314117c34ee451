import {
  gaugeRise,
  litersForPesos,
  litersProblem,
  litersToSafeLevel,
  safeFill,
  suggestedLiters,
} from "@gas-delivery/domain/liters";
import { formatPesos, toCentavos, toDecimal } from "@gas-delivery/domain/money";
import { pointsEarnedOn } from "@gas-delivery/domain/points";
import { billDelivery, quoteOrder, splitCardPayment } from "@gas-delivery/domain/quote";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const seeded = { seed: 20270116, numRuns: 2000 };
const liters = fc.integer({ min: 20, max: 5000 });
const price = fc.integer({ min: 1, max: 99_999 });
const balance = fc.integer({ min: 0, max: 1_000_000 });

describe("pesos as text", () => {
  test.each([
    ["980", 98000],
    ["980.5", 98050],
    ["10.20", 1020],
    ["0.07", 7],
    ["1.15", 115],
  ])("%s is %i centavos", (text, centavos) => {
    expect(toCentavos(text)).toBe(centavos);
  });

  test("are written as Mexico writes them", () => {
    expect([formatPesos(123450), formatPesos("1000000.00"), formatPesos(5)]).toEqual([
      "$1,234.50",
      "$1,000,000.00",
      "$0.05",
    ]);
  });

  test("survive the trip to text and back", () => {
    fc.assert(
      fc.property(fc.nat(), (amount) => void expect(toCentavos(toDecimal(amount))).toBe(amount)),
      seeded,
    );
  });
});

describe("a quote", () => {
  test.each([
    [100, 1000, 200, { subtotal: 100000, pointsUsed: 200, discount: 2000, total: 98000, pointsToEarn: 98 }],
    [100, 1020, 0, { subtotal: 102000, pointsUsed: 0, discount: 0, total: 102000, pointsToEarn: 102 }],
    [20, 1000, 5000, { subtotal: 20000, pointsUsed: 1000, discount: 10000, total: 10000, pointsToEarn: 10 }],
    [21, 1033, 5000, { subtotal: 21693, pointsUsed: 1084, discount: 10840, total: 10853, pointsToEarn: 10 }],
  ])("for %i L at %i with %i points", (quantity, perLiter, points, expected) => {
    expect(quoteOrder(quantity, perLiter, points)).toEqual(expected);
  });

  test("earns whole points, rounded down", () => {
    expect(pointsEarnedOn(98999)).toBe(98);
  });

  test("spends as many points as the balance and the cap allow, and no more", () => {
    fc.assert(
      fc.property(liters, price, balance, (quantity, perLiter, points) => {
        const { subtotal, pointsUsed, discount, total } = quoteOrder(quantity, perLiter, points);
        expect(total + discount).toBe(quantity * perLiter);
        expect(pointsUsed).toBeLessThanOrEqual(points);
        expect(discount * 2).toBeLessThanOrEqual(subtotal);
        expect(pointsUsed === points || (discount + 10) * 2 > subtotal).toBe(true);
      }),
      seeded,
    );
  });
});

describe("a delivery's bill", () => {
  test.each([
    [80, 200, { pointsUsed: 200, discount: 2000, finalTotal: 78000, pointsEarned: 78 }],
    [60, 5000, { pointsUsed: 5000, discount: 50000, finalTotal: 10000, pointsEarned: 10 }],
    [30, 5000, { pointsUsed: 3000, discount: 30000, finalTotal: 0, pointsEarned: 0 }],
  ])("for %i L with %i points", (delivered, points, expected) => {
    expect(billDelivery(delivered, 1000, points)).toEqual(expected);
  });

  test("is never negative, and keeps no point that bought nothing", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5000 }), price, balance, (delivered, perLiter, held) => {
        const bill = billDelivery(delivered, perLiter, held);
        expect(bill.finalTotal).toBe(Math.max(0, delivered * perLiter - held * 10));
        expect(bill.pointsUsed).toBeLessThanOrEqual(held);
        expect(bill.discount - 10).toBeLessThan(delivered * perLiter);
      }),
      seeded,
    );
  });

  test("for the liters ordered equals the quote", () => {
    fc.assert(
      fc.property(liters, price, balance, (quantity, perLiter, points) => {
        const quote = quoteOrder(quantity, perLiter, points);
        const { pointsUsed, discount, total: finalTotal, pointsToEarn: pointsEarned } = quote;
        expect(billDelivery(quantity, perLiter, pointsUsed)).toEqual({
          pointsUsed,
          discount,
          finalTotal,
          pointsEarned,
        });
      }),
      seeded,
    );
  });

  test("above the hold leaves the rest for the door", () => {
    expect(splitCardPayment(103000, 100000)).toEqual({ capture: 100000, amountDue: 3000 });
    expect(splitCardPayment(78000, 98000)).toEqual({ capture: 78000, amountDue: 0 });
  });
});

describe("liters", () => {
  test("bought with pesos are whole and rounded down", () => {
    expect([litersForPesos(98000, 980), litersForPesos(50000, 1061)]).toEqual([100, 47]);
    expect(quoteOrder(47, 1061, 0).total).toBe(49867);
  });

  test("stop at 80% of the tank, rounded down", () => {
    expect([safeFill(300), safeFill(187), safeFill(25)]).toEqual([240, 149, 20]);
    expect([240, 241].map((quantity) => litersProblem(quantity, 300))).toEqual([null, "exceeds_safe_fill"]);
  });

  test("run from 20 to 5,000", () => {
    const outOfRange = "liters_out_of_range";
    expect([19, 20, 5000, 5001].map((quantity) => litersProblem(quantity, null))).toEqual([
      outOfRange,
      null,
      null,
      outOfRange,
    ]);
  });

  test("start at the last order's, within the safe fill", () => {
    expect([suggestedLiters(null, null), suggestedLiters(null, 120), suggestedLiters(180, 300)]).toEqual([
      100, 96, 180,
    ]);
  });

  test("follow from the gauge", () => {
    expect([litersToSafeLevel(300, 20), litersToSafeLevel(300, 90), gaugeRise(180, 300)]).toEqual([
      180, 0, 60,
    ]);
  });
});
