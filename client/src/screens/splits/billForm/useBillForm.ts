import { categorySchema, suggestCategory } from "@quadmate/common/budget/categories";
import { parseAmount } from "@quadmate/common/money/parseAmount";
import { calculateShares } from "@quadmate/common/splits/calculateShares";
import {
  createSplitDraft,
  resolveSplitDraft,
  type SplitDraft,
} from "@quadmate/common/splits/splitDraft";
import { billInputSchema, type Bill } from "@quadmate/common/splits/splitEntry";
import { isDeletedAccount, type SplitGroup } from "@quadmate/common/splits/splitGroup";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useToday } from "../../../hooks/useNow";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useServices } from "../../../providers/ServicesProvider";
import { createMoneyInput, createMoneyInputSchema } from "../../money/moneyInput";
import { useAmountLocale } from "../../money/useMoney";
import { useGroup } from "../GroupProvider";
import { useEntryChanges } from "../useEntryChanges";

function createBillFormSchema(locale: string) {
  return billInputSchema.pick({ title: true, payerId: true, date: true }).extend({
    money: createMoneyInputSchema(locale),
    /** Null follows the title. */
    category: categorySchema.nullable(),
    // `resolveSplitDraft` checks it against the amount while the user types.
    splitDraft: z.custom<SplitDraft>(),
  });
}

/** Offers everyone who can take a new share, and anyone else who has one in `bill`. */
function createInitialDraft(group: SplitGroup, bill: Bill | undefined, locale: string): SplitDraft {
  const participantIds = group.participants
    .filter(
      (participant) =>
        (!participant.hasLeft && !isDeletedAccount(participant)) ||
        bill?.shares.some(({ participantId }) => participantId === participant.id),
    )
    .map(({ id }) => id);
  const parts = participantIds.map((participantId) => ({ participantId }));
  const format = { currency: group.currency, locale };
  return createSplitDraft(bill?.split ?? { method: "equal", parts }, participantIds, format);
}

/** The state of the form that adds a bill, or edits `bill`. */
export function useBillForm(bill: Bill | undefined) {
  const { group, ownParticipant } = useGroup();
  const { generateId } = useServices();
  const locale = useAmountLocale();
  const { submitChange } = useEntryChanges();
  const today = useToday();
  // Fixed when the form opens, so that a double tap on Save adds one bill.
  const [id] = useState(() => bill?.id ?? generateId());
  const { currency } = group;

  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    createBillFormSchema(locale),
    {
      money: createMoneyInput(bill?.amount, currency, locale),
      title: bill?.title ?? "",
      category: bill?.category ?? null,
      payerId: bill?.payerId ?? ownParticipant.id,
      date: bill?.date ?? today,
      splitDraft: createInitialDraft(group, bill, locale),
    },
  );
  const leaveForm = useDiscardGuard(formState.isDirty);

  const [moneyInput, splitDraft, payerId] = useWatch({
    control,
    name: ["money", "splitDraft", "payerId"],
  });
  const amountResult = parseAmount(moneyInput.text, currency, locale);
  const amount = amountResult.ok ? amountResult.amount : 0;
  const splitResult = resolveSplitDraft(splitDraft, amount, { currency, locale });

  const saveBill = handleSubmit(({ title, category, date }) => {
    if (!splitResult.ok) return;
    submitChange({
      action: "saveBill",
      entry: {
        id,
        title,
        category: category ?? suggestCategory(title),
        payerId,
        amount,
        date,
        split: splitResult.split,
        // Exceeds the edited version even when this device's clock is behind.
        updatedAt: Math.max(Date.now(), (bill?.updatedAt ?? 0) + 1),
      },
    });
    leaveForm();
  });

  return {
    control,
    setFocus,
    saveBill,
    amount,
    isSubmitted: formState.isSubmitted,
    shares: splitResult.ok ? calculateShares(amount, splitResult.split, payerId) : [],
    problem: splitResult.ok ? null : splitResult.problem,
  };
}

export type BillFormControl = ReturnType<typeof useBillForm>["control"];
