import { useOutboxItems } from "../../hooks/useOutboxItems";
import { useSession } from "../../providers/SessionProvider";
import {
  enqueueGroupItem,
  entryChangeHandler,
  type EntryChange,
} from "../../services/splits/splitOutboxHandlers";
import { useGroup } from "./GroupProvider";

/** The group's changes that are still in this device's outbox. */
export function useEntryChanges() {
  const session = useSession();
  const { group } = useGroup();
  const items = useOutboxItems(entryChangeHandler, group.id);

  function submitChange(change: EntryChange): void {
    enqueueGroupItem(session, entryChangeHandler, group.id, change);
  }

  const queuedChanges = items.filter(({ failure }) => !failure).map(({ payload }) => payload);
  return { items, queuedChanges, submitChange };
}
