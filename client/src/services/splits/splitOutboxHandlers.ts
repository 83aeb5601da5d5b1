import { billInputSchema, settlementInputSchema } from "@quadmate/common/splits/splitEntry";
import { idSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import type { OutboxHandler } from "../outbox/outboxHandler";
import type { Session } from "../session/Session";

const entryChangeSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("saveBill"), entry: billInputSchema }),
  z.object({ action: z.literal("recordSettlement"), entry: settlementInputSchema }),
  z.object({ action: z.literal("deleteEntry"), entry: z.object({ id: idSchema }) }),
]);
export type EntryChange = z.infer<typeof entryChangeSchema>;

// The queue of every item here is the id of its group.

export const entryChangeHandler: OutboxHandler<EntryChange> = {
  name: "splitEntryChange",
  schema: entryChangeSchema,
  sendItem({ queueId: groupId, payload: { action, entry } }, { backend }) {
    switch (action) {
      case "saveBill":
        return backend.callApi("saveBill", { groupId, bill: entry });
      case "recordSettlement":
        return backend.callApi("recordSettlement", { groupId, settlement: entry });
      case "deleteEntry":
        return backend.callApi("deleteSplitEntry", { groupId, entryId: entry.id });
    }
  },
};

export const countsInBudgetHandler: OutboxHandler<boolean> = {
  name: "splitCountsInBudget",
  schema: z.boolean(),
  sendItem: ({ queueId, payload }, { backend }) =>
    backend.callApi("setCountsInBudget", { groupId: queueId, countsInBudget: payload }),
};

export const splitOutboxHandlers: OutboxHandler[] = [entryChangeHandler, countsInBudgetHandler];

export function enqueueGroupItem<Payload>(
  { outbox, services }: Session,
  handler: OutboxHandler<Payload>,
  groupId: string,
  payload: Payload,
): void {
  outbox.enqueueItem(handler, { id: services.generateId(), queueId: groupId, payload });
}
