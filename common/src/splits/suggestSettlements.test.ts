import fc from "fast-check";
import { buildSettlement } from "../../../dev/fixtures/buildMoney";
import { createBalancesArbitrary } from "../../../dev/fixtures/splitArbitraries";
import { updateBalances } from "./calculateBalances";
import type { Balances } from "./splitGroup";
import { suggestSettlements } from "./suggestSettlements";

/** The reference: tries every way of passing the first balance to one of the opposite sign. */
function countMinimumPayments([first, ...rest]: number[]): number {
  if (first === undefined) return 0;
  if (first === 0) return countMinimumPayments(rest);
  const counts = rest.map((amount, index) =>
    amount * first < 0 ? 1 + countMinimumPayments(rest.with(index, amount + first)) : Infinity,
  );
  return Math.min(...counts);
}

function countOpenBalances(balances: Balances): number {
  return Object.values(balances).filter((balance) => balance !== 0).length;
}

it("has debtors pay the creditor", () => {
  expect(suggestSettlements({ a: 6666, b: -3333, c: -3333 })).toEqual([
    { fromId: "b", toId: "a", amount: 3333 },
    { fromId: "c", toId: "a", amount: 3333 },
  ]);
});

it.each([{}, { a: 0, b: 0 }])("suggests nothing for %j", (balances) => {
  expect(suggestSettlements(balances)).toEqual([]);
});

it("finds two separate triples, where matching the largest first takes five payments", () => {
  expect(suggestSettlements({ a: 9, b: 8, c: -6, d: -5, e: -4, f: -2 })).toHaveLength(4);
});

it("refuses balances that do not sum to zero", () => {
  expect(() => suggestSettlements({ a: 5, b: -4 })).toThrow("balances sum to 1");
});

it("refuses a fractional balance", () => {
  expect(() => suggestSettlements({ a: 0.5, b: -0.5 })).toThrow("expected an integer");
});

it("clears every balance", () => {
  const property = fc.property(createBalancesArbitrary({ min: 1, max: 30 }, 40), (balances) => {
    const settlements = suggestSettlements(balances).map(buildSettlement);

    expect(updateBalances(balances, [], settlements)).toEqual({});
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it("suggests the minimum number of payments for up to 12 people", () => {
  const property = fc.property(createBalancesArbitrary({ min: 1, max: 12 }, 15), (balances) => {
    expect(suggestSettlements(balances)).toHaveLength(
      countMinimumPayments(Object.values(balances)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

it("suggests at most n − 1 payments for larger groups", () => {
  const property = fc.property(
    createBalancesArbitrary({ min: 1, max: 200 }, 10 ** 9),
    (balances) => {
      const maxCount = Math.max(0, countOpenBalances(balances) - 1);

      expect(suggestSettlements(balances).length).toBeLessThanOrEqual(maxCount);
    },
  );

  fc.assert(property, { seed: 1 });
});

it("does not depend on the order of the keys", () => {
  const property = fc.property(createBalancesArbitrary({ min: 1, max: 12 }, 5), (balances) => {
    const reversedBalances = Object.fromEntries(Object.entries(balances).reverse());

    expect(suggestSettlements(reversedBalances)).toEqual(suggestSettlements(balances));
  });

  fc.assert(property, { seed: 1 });
});
