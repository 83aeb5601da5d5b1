import { buildBill, buildSettlement } from "../../../../dev/fixtures/buildMoney";
import type { OutboxItem } from "../outbox/outboxItem";
import { mergePendingChanges } from "./mergePendingChanges";
import type { EntryChange } from "./splitOutboxHandlers";

function buildItem(payload: EntryChange): OutboxItem<EntryChange> {
  return {
    id: "item-1",
    kindName: "splitEntryChange",
    queueId: "group-1",
    createdAt: 9,
    payload,
    failure: null,
  };
}

it("lists a queued bill before the stored entries of its date", () => {
  const item = buildItem({ action: "saveBill", entry: buildBill({ id: "queued" }) });

  expect(mergePendingChanges([buildBill()], [item], "a")).toMatchObject([
    { id: "queued", pendingItem: item },
    { id: "bill-1", pendingItem: null },
  ]);
});

it("shows a queued edit in place of the stored bill", () => {
  const item = buildItem({ action: "saveBill", entry: buildBill({ amount: 5, updatedAt: 2 }) });

  expect(mergePendingChanges([buildBill()], [item], "a")).toMatchObject([{ entry: { amount: 5 } }]);
});

it.each([
  { action: "saveBill", entry: buildBill() },
  { action: "recordSettlement", entry: buildSettlement() },
] as const)("ignores a $action that the server has applied but not acknowledged", (change) => {
  expect(mergePendingChanges([change.entry], [buildItem(change)], "a")).toMatchObject([
    { pendingItem: null },
  ]);
});

it("keeps an entry listed until its deletion is applied", () => {
  const item = buildItem({ action: "deleteEntry", entry: { id: "bill-1" } });

  expect(mergePendingChanges([buildBill()], [item], "a")).toMatchObject([{ pendingItem: item }]);
});
