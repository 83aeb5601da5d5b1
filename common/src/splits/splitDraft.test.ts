import { buildEqualSplit } from "../../../dev/fixtures/buildMoney";
import { createSplitDraft, resolveSplitDraft } from "./splitDraft";
import type { Split } from "./splitEntry";

const FORMAT = { currency: "EUR", locale: "de-DE" };

function resolveAmountTexts(amountTexts: string[]) {
  const parts = amountTexts.map((amountText, index) => ({
    participantId: `p${index}`,
    isIncluded: true,
    weight: 1,
    amountText,
  }));
  return resolveSplitDraft({ method: "exact", parts }, 10_000, FORMAT);
}

it.each<Split>([
  buildEqualSplit(["a", "c"]),
  { method: "exact", parts: [{ participantId: "b", amount: 1050 }] },
  { method: "weighted", parts: [{ participantId: "c", weight: 3 }] },
])("returns an unedited $method split unchanged", (split) => {
  const draft = createSplitDraft(split, ["a", "b", "c"], FORMAT);

  expect(resolveSplitDraft(draft, 1050, FORMAT)).toEqual({ ok: true, split });
});

it("reports 0.01 left to assign", () => {
  expect(resolveAmountTexts(["33.33", "33,33", "33.33"])).toMatchObject({
    problem: { code: "unassigned", amount: 1 },
  });
});

it("reports an excess as a negative amount", () => {
  expect(resolveAmountTexts(["60", "50"])).toMatchObject({ problem: { amount: -1000 } });
});

it("leaves out blank and zero amounts", () => {
  expect(resolveAmountTexts(["", "100", "0"])).toMatchObject({
    split: { parts: [{ participantId: "p1", amount: 10_000 }] },
  });
});

it("names the participant whose amount is invalid", () => {
  expect(resolveAmountTexts(["105", "-5"])).toMatchObject({
    problem: { code: "invalidAmount", participantId: "p1", errorCode: "negative" },
  });
});

it("refuses a split among nobody", () => {
  const draft = createSplitDraft(buildEqualSplit([]), ["a"], FORMAT);

  expect(resolveSplitDraft(draft, 100, FORMAT)).toMatchObject({
    problem: { code: "noParticipants" },
  });
});
