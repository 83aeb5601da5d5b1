import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useSession } from "../providers/SessionProvider";
import type { OutboxItem, OutboxKind } from "../services/outbox/outboxItem";

/** The queued and failed items of `kind`, oldest first, optionally of one queue only. */
export function useOutboxItems<Payload>(
  kind: OutboxKind<Payload>,
  queueId?: string,
): OutboxItem<Payload>[] {
  const storedItems = useStore(
    useSession().outbox.state,
    useShallow(({ items }) =>
      items.filter((item) => item.kindName === kind.name && (!queueId || item.queueId === queueId)),
    ),
  );

  return useMemo(
    () => storedItems.map((item) => ({ ...item, payload: kind.schema.parse(item.payload) })),
    [kind, storedItems],
  );
}
