import fc from "fast-check";
import { buildEqualSplit } from "../../../dev/fixtures/buildMoney";
import { billArbitrary } from "../../../dev/fixtures/splitArbitraries";
import { sumAmounts } from "../money/amount";
import { calculateShares } from "./calculateShares";
import type { Split } from "./splitEntry";

const EQUAL_SPLIT = buildEqualSplit(["a", "b", "c"]);

function listShareAmounts(amount: number, split: Split, payerId: string): number[] {
  return calculateShares(amount, split, payerId).map((share) => share.amount);
}

it("splits JPY 103 among 3 as 35, 34, 34", () => {
  expect(listShareAmounts(103, EQUAL_SPLIT, "a")).toEqual([35, 34, 34]);
});

it("assigns the whole remainder to the payer", () => {
  expect(listShareAmounts(104, EQUAL_SPLIT, "c")).toEqual([34, 34, 36]);
});

it("assigns the remainder to the first participant when the payer has no share", () => {
  expect(listShareAmounts(10_000, EQUAL_SPLIT, "d")).toEqual([3334, 3333, 3333]);
});

it("divides in proportion to weights", () => {
  const parts = [
    { participantId: "a", weight: 1 },
    { participantId: "b", weight: 2 },
  ];

  expect(listShareAmounts(1000, { method: "weighted", parts }, "a")).toEqual([334, 666]);
});

it("refuses exact amounts that miss the total", () => {
  const split: Split = { method: "exact", parts: [{ participantId: "a", amount: 9999 }] };

  expect(() => calculateShares(10_000, split, "a")).toThrow("shares sum to 9999");
});

it("returns shares that sum to the amount", () => {
  const property = fc.property(billArbitrary, ({ amount, split, payerId }) => {
    expect(sumAmounts(calculateShares(amount, split, payerId))).toBe(amount);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
