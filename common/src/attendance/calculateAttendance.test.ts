import fc from "fast-check";
import { calculateAttendance } from "./calculateAttendance";

const calculateFromCounts = (attendedCount, skippedCount, targetPct = 75) =>
  calculateAttendance({ attendedCount, skippedCount, targetPct });

it("allows 2 skips at 9 of 10 with a target of 75", () => {
  expect(calculateFromCounts(9, 1)).toMatchObject({
    percentage: 90,
    skippableCount: 2,
    requiredCount: 0,
  });
});

it("requires 6 classes at 6 of 10 with a target of 75", () => {
  expect(calculateFromCounts(6, 4)).toMatchObject({
    percentage: 60,
    skippableCount: 0,
    requiredCount: 6,
  });
});

it("requires 5 classes at 7 of 10 with a target of 80, where floating point gives 6", () => {
  expect(calculateFromCounts(7, 3, 80).requiredCount).toBe(5);
});

it("rounds 74.6% down", () => {
  expect(calculateFromCounts(373, 127).percentage).toBe(74);
});

it("has no percentage without classes", () => {
  expect(calculateFromCounts(0, 0)).toMatchObject({
    percentage: null,
    requiredCount: 0,
    status: "empty",
  });
});

it("reports a target of 100 as unreachable after one skip", () => {
  expect(calculateFromCounts(9, 1, 100)).toMatchObject({
    requiredCount: null,
    status: "unreachable",
  });
});

it("is at the limit when exactly on target", () => {
  expect(calculateFromCounts(9, 3).status).toBe("atLimit");
});

describe("for any counts and target", () => {
  const inputs = [fc.nat(500), fc.nat(500), fc.integer({ min: 1, max: 99 })];
  const meetsTarget = (attended, skipped, target) =>
    attended * 100 >= target * (attended + skipped);

  it("skippableCount is the largest number of skips that keeps the target", () => {
    const property = fc.property(...inputs, (attended, skipped, target) => {
      let expected = 0;
      while (meetsTarget(attended, skipped + expected + 1, target)) expected += 1;

      expect(calculateFromCounts(attended, skipped, target).skippableCount).toBe(expected);
    });
    fc.assert(property, { seed: 1 });
  });

  it("requiredCount is the smallest number of classes that reaches the target", () => {
    const property = fc.property(...inputs, (attended, skipped, target) => {
      let expected = 0;
      while (!meetsTarget(attended + expected, skipped, target)) expected += 1;

      expect(calculateFromCounts(attended, skipped, target).requiredCount).toBe(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});
