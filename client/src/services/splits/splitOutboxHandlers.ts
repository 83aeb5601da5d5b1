import { billInputSchema, settlementInputSchema } from "@quadmate/common/splits/splitEntry";
import { idSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import type { OutboxHandler } from "../outbox/outboxHandler";
import type { OutboxItem } from "../outbox/outboxItem";
import type { Session } from "../session/Session";
import { waitForGroupSnapshot } from "./splitQueries";

const entryChangeSchema = z.discriminatedUnion("action", [
  z.object({ action: z.literal("saveBill"), entry: billInputSchema }),
  z.object({ action: z.literal("recordSettlement"), entry: settlementInputSchema }),
  z.object({ action: z.literal("deleteEntry"), entry: z.object({ id: idSchema }) }),
]);
export type EntryChange = z.infer<typeof entryChangeSchema>;

// The queue of every item here is the id of its group. An item stays queued, and so on screen, until
// the listeners have its result: Firestore can reconnect a minute later than Functions.

/** Lists the items of the same kind and group that the server refused before `item` was sent. */
function listEarlierRefusals(item: OutboxItem, { outbox }: Session): OutboxItem[] {
  return outbox.state
    .getState()
    .items.filter(({ kindName, queueId }) => kindName === item.kindName && queueId === item.queueId)
    .filter(({ failure, createdAt }) => failure && createdAt < item.createdAt);
}

function sendEntryChange(groupId: string, { action, entry }: EntryChange, { backend }: Session) {
  switch (action) {
    case "saveBill":
      return backend.callApi("saveBill", { groupId, bill: entry });
    case "recordSettlement":
      return backend.callApi("recordSettlement", { groupId, settlement: entry });
    case "deleteEntry":
      return backend.callApi("deleteSplitEntry", { groupId, entryId: entry.id });
  }
}

/** A change replaces the refused changes to its entry, which could otherwise be retried after it. */
export const entryChangeHandler: OutboxHandler<EntryChange> = {
  name: "splitEntryChange",
  schema: entryChangeSchema,
  async sendItem(item, session) {
    const entryId = item.payload.entry.id;
    for (const { id, payload } of listEarlierRefusals(item, session)) {
      if (entryChangeSchema.parse(payload).entry.id === entryId)
        await session.outbox.discardItem(id);
    }
    await sendEntryChange(item.queueId, item.payload, session);
    await waitForGroupSnapshot(session, item.queueId);
  },
};

/** A value replaces the refused values before it. */
export const countsInBudgetHandler: OutboxHandler<boolean> = {
  name: "splitCountsInBudget",
  schema: z.boolean(),
  async sendItem(item, session) {
    for (const { id } of listEarlierRefusals(item, session)) await session.outbox.discardItem(id);
    const request = { groupId: item.queueId, countsInBudget: item.payload };
    await session.backend.callApi("setCountsInBudget", request);
    await waitForGroupSnapshot(session, item.queueId);
  },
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
