import fc from "fast-check";

import { askFor, readAmount, stepAmount, switchMode } from "@/lib/ordering/amount";
import { moveDraft, reorderDraft, usualDraft } from "@/lib/ordering/draft";
import {
  beginAttempt,
  discardDraft,
  saveDraft,
  settleAttempt,
  unfinishedDraft,
  useDraftStore,
} from "@/lib/ordering/draftStore";
import { reviewDraft } from "@/lib/ordering/review";
import { amountError } from "@/lib/ordering/wording";

const zone = { price: { pricePerLiter: "10.00" }, today: "2027-01-15" };
const house = { id: "house", zone, tankCapacityL: 300, lastOrder: null };
const shop = {
  id: "shop",
  zone,
  tankCapacityL: null,
  lastOrder: { liters: 900, paymentMethod: "card", taxProfileId: "b" },
};
const home = {
  user: { pointsBalance: 0 },
  addresses: [house, shop],
  openOrders: [],
  paymentMethods: ["cash", "terminal", "card"],
  invoicing: true,
  taxProfiles: [{ id: "a" }, { id: "b" }],
};
const draft = usualDraft("draft", house, home);
const typing = (mode, text) => ({ ...draft, mode, typed: { ...draft.typed, [mode]: text } });

describe("a new draft", () => {
  test("is 100 L in cash the first time, within the safe fill", () => {
    expect(draft).toMatchObject({
      typed: { liters: "100" },
      paymentMethod: "cash",
      usePoints: false,
      schedule: null,
    });
    expect(usualDraft("d", { ...house, tankCapacityL: 120 }, home).typed.liters).toBe("96");
  });

  test("repeats the last order, less what is no longer possible", () => {
    expect(usualDraft("d", shop, home)).toMatchObject({
      typed: { liters: "900" },
      paymentMethod: "card",
      taxProfileId: "b",
    });
    const poorer = { ...home, paymentMethods: ["cash"], taxProfiles: [{ id: "a" }] };
    expect(usualDraft("d", shop, poorer)).toMatchObject({ paymentMethod: "cash", wantsInvoice: false });
  });
});

describe("another address", () => {
  test("brings its own usual for what was left alone, and keeps what was chosen", () => {
    expect(moveDraft(draft, house, shop, home)).toEqual(usualDraft("draft", shop, home));
    const chosen = { ...typing("liters", "150"), paymentMethod: "terminal" };
    expect(moveDraft(chosen, house, shop, home)).toMatchObject({
      typed: { liters: "150" },
      paymentMethod: "terminal",
    });
  });

  test("never takes the other tank's gauge reading", () => {
    expect(moveDraft(typing("gauge", "20"), house, shop, home)).toMatchObject({
      mode: "liters",
      typed: { gauge: "" },
    });
  });

  test("keeps a reorder as it was", () => {
    const past = {
      id: "past",
      addressId: "house",
      litersRequested: 100,
      paymentMethod: "cash",
      taxProfileId: null,
    };
    const moved = moveDraft(reorderDraft("d", past, shop, home), house, shop, home);
    expect(moved).toMatchObject({ addressId: "shop", typed: { liters: "100" }, paymentMethod: "cash" });
  });
});

describe("the amount", () => {
  test.each([
    ["liters", " 150 L", 150],
    ["pesos", "$1,000.00", 100],
    ["pesos", "509.99", 50],
    ["gauge", "20%", 180],
  ])("in %s, %p is %p L", (mode, text, liters) => {
    expect(reviewDraft(typing(mode, text), house, home, null).request.liters).toBe(liters);
  });

  test.each([
    ["liters", "12.5", /Whole liters only/],
    ["liters", "1.000", /The dot could mean/],
    ["liters", "19", /between 20 and 5,000 liters/],
    ["liters", "241", /^Exceeds safe fill$/],
    ["pesos", "10,5", /The comma could mean/],
    ["pesos", "199", /between \$200\.00 and \$50,000\.00/],
    ["gauge", "75", /too full/],
    ["gauge", "101", /from 0 to 100/],
  ])("in %s, %p is refused with its cause", (mode, text, cause) => {
    const review = reviewDraft(typing(mode, text), house, home, null);
    expect(review.request).toBeNull();
    expect(amountError(review)).toMatch(cause);
  });

  const supplies = fc.record({
    price: fc.integer({ min: 500, max: 3000 }),
    capacity: fc.option(fc.integer({ min: 25, max: 100_000 })),
  });

  test("keeps its liters through pesos and back, at any price", () => {
    const property = fc.property(supplies, fc.integer({ min: 20, max: 5000 }), (supply, liters) => {
      const inPesos = switchMode(askFor(liters, "liters", draft, supply), "pesos", supply);
      expect(readAmount(inPesos, supply).liters).toBe(liters);
      expect(switchMode(inPesos, "liters", supply).typed.liters).toBe(String(liters));
    });
    fc.assert(property, { seed: 1 });
  });

  test("can be ordered after any step, whatever was typed before", () => {
    const texts = fc.oneof(fc.string(), fc.nat(99_999).map(String));
    const steps = fc.constantFrom(-500, -50, -10, 10, 50, 500);
    const property = fc.property(
      supplies,
      fc.constantFrom("liters", "pesos"),
      texts,
      steps,
      (supply, mode, text, delta) => {
        expect(readAmount(stepAmount(typing(mode, text), delta, supply), supply).problem).toBeNull();
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("the review", () => {
  const schedule = { date: "2027-01-16", window: "08-12" };
  const scheduled = { status: "scheduled", scheduledDate: schedule.date };
  const unpaid = { ...scheduled, id: "unpaid", status: "pending_payment", pointsUsed: 200 };

  test("counts the replaced order's points and leaves it out of the limit of 3", () => {
    const busy = { ...home, openOrders: [{ ...scheduled, id: "1" }, { ...scheduled, id: "2" }, unpaid] };
    const wanted = { ...draft, schedule, usePoints: true };
    expect(reviewDraft(wanted, house, busy, null).scheduleProblem).toBe("schedule_limit");
    expect(reviewDraft(wanted, house, busy, "unpaid").request).toMatchObject({
      expectedTotal: "980.00",
      replacesOrderId: "unpaid",
    });
  });

  test("refuses a day that has arrived while the draft waited", () => {
    const late = { ...draft, schedule: { ...schedule, date: zone.today } };
    expect(reviewDraft(late, house, home, null)).toMatchObject({
      scheduleProblem: "date_out_of_range",
      request: null,
    });
  });

  test("never invoices another profile in place of a deleted one", () => {
    const invoiced = { ...draft, wantsInvoice: true, taxProfileId: "deleted" };
    expect(reviewDraft(invoiced, house, home, null).request.taxProfileId).toBeNull();
  });
});

describe("the saved draft", () => {
  const HOUR = 3_600_000;
  const after = (time) => unfinishedDraft(useDraftStore.getState(), Date.now() + time);
  beforeEach(() => useDraftStore.setState(useDraftStore.getInitialState()));

  test("lasts an hour, or a day once it was confirmed", () => {
    saveDraft(draft);
    expect([after(HOUR / 2), after(2 * HOUR)]).toEqual([draft, null]);
    beginAttempt(draft, "key");
    saveDraft(draft);
    expect([after(23 * HOUR), after(25 * HOUR)]).toEqual([draft, null]);
  });

  test("keeps its key through edits and fresh starts, until an order is stored", () => {
    beginAttempt(draft, "first");
    discardDraft();
    expect(beginAttempt({ ...typing("liters", "50"), id: "other" }, "second").key).toBe("first");
    settleAttempt("first", { status: "confirmed" });
    expect(after(0)).toBeNull();
    expect(beginAttempt(draft, "third").key).toBe("third");
  });

  test("outlives its unpaid card order, which no other draft replaces", () => {
    beginAttempt(draft, "key");
    settleAttempt("key", { id: "unpaid", status: "pending_payment" });
    expect(useDraftStore.getState()).toMatchObject({ draft, unpaidOrderId: "unpaid", attempt: null });
    saveDraft({ ...draft, id: "other" });
    expect(useDraftStore.getState().unpaidOrderId).toBeNull();
  });
});
