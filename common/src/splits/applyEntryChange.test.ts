import fc from "fast-check";
import { buildBill, buildSettlement, buildSplitGroup } from "../../../dev/fixtures/buildMoney";
import { entryArbitrary, PARTICIPANT_IDS } from "../../../dev/fixtures/splitArbitraries";
import { MAX_AMOUNT } from "../money/amount";
import { applyEntryChange } from "./applyEntryChange";
import { anonymizeParticipant, removeParticipant } from "./editParticipants";
import type { SplitEntry } from "./splitEntry";

const entryLists = fc.array(entryArbitrary);

function addEntries(entries: SplitEntry[], group = buildSplitGroup(PARTICIPANT_IDS)) {
  return entries.reduce((result, entry) => applyEntryChange(result, null, entry), group);
}

it("leaves B and C owing 33.33 of the 100.00 that A paid", () => {
  expect(addEntries([buildBill()]).balances).toEqual({ a: 6666, b: -3333, c: -3333 });
});

it("replaces the previous version of an edited bill", () => {
  const group = applyEntryChange(addEntries([buildBill()]), buildBill(), buildBill({ amount: 30 }));

  expect(group.balances).toEqual({ a: 20, b: -10, c: -10 });
});

it("reduces a suggestion by a partial payment", () => {
  expect(addEntries([buildBill(), buildSettlement({ amount: 3000 })]).suggestions).toEqual([
    { fromId: "b", toId: "a", amount: 333 },
    { fromId: "c", toId: "a", amount: 3333 },
  ]);
});

it("recomputes the suggestions after a payment above the suggested amount", () => {
  expect(addEntries([buildBill(), buildSettlement({ amount: 6666 })]).suggestions).toEqual([
    { fromId: "c", toId: "b", amount: 3333 },
  ]);
});

it("refuses an unknown participant", () => {
  expect(() => addEntries([buildBill({ payerId: "z" })])).toThrow("participantId z");
});

it("refuses to change the balance of someone who left", () => {
  const group = removeParticipant(buildSplitGroup(), "c");

  expect(() => addEntries([buildBill()], group)).toThrow("participant c has left");
});

it("changes the balance of someone who left and then deleted their account", () => {
  const group = anonymizeParticipant(removeParticipant(buildSplitGroup(), "c"), "user-3");

  expect(addEntries([buildBill()], group).balances).toMatchObject({ c: -3333 });
});

it("refuses a balance that could overflow", () => {
  const bills = Array.from({ length: 16 }, () => buildBill({ amount: MAX_AMOUNT }));

  expect(() => addEntries(bills)).toThrow("exceeds");
});

it("keeps the balances summing to zero", () => {
  const property = fc.property(entryLists, (entries) => {
    const balances = Object.values(addEntries(entries).balances);

    expect(balances.reduce((total, balance) => total + balance, 0)).toBe(0);
  });

  fc.assert(property, { seed: 1 });
});

it("restores the balances when an entry is deleted", () => {
  const property = fc.property(entryLists, entryArbitrary, (entries, entry) => {
    const group = applyEntryChange(addEntries([entry, ...entries]), entry, null);

    expect(group.balances).toEqual(addEntries(entries).balances);
  });

  fc.assert(property, { seed: 1 });
});

it("stores suggestions that clear the balances", () => {
  const property = fc.property(entryLists, (entries) => {
    const group = addEntries(entries);

    expect(addEntries(group.suggestions.map(buildSettlement), group).balances).toEqual({});
  });

  fc.assert(property, { seed: 1 });
});

it("leaves the other suggestions unchanged when one is recorded", () => {
  const property = fc.property(entryLists, (entries) => {
    const group = addEntries(entries);

    for (const payment of group.suggestions) {
      expect(addEntries([buildSettlement(payment)], group).suggestions).toEqual(
        group.suggestions.filter((suggestion) => suggestion !== payment),
      );
    }
  });

  fc.assert(property, { seed: 1 });
});
