import { splitEntrySchema } from "@quadmate/common/splits/splitEntry";
import { MAX_GROUP_COUNT, splitGroupSchema } from "@quadmate/common/splits/splitGroup";
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { createDocumentQuery, createListQuery, fetchItems } from "../queries/liveQuery";
import type { Session } from "../session/Session";

export const ENTRY_PAGE_SIZE = 25;

/** Most recently changed first. */
export function createSplitGroupsQuery({ backend, userId }: Session) {
  return createListQuery(
    { key: "splitGroups" },
    query(
      collection(backend.firestore, "splitGroups"),
      where("memberIds", "array-contains", userId),
      orderBy("updatedAt", "desc"),
      limit(MAX_GROUP_COUNT),
    ),
    splitGroupSchema,
  );
}

/** Newest first. Only the first page is stored for offline use. */
export function createSplitEntriesQuery({ backend }: Session, groupId: string, entryCount: number) {
  const cacheKey = entryCount === ENTRY_PAGE_SIZE ? `splitEntries/${groupId}` : null;
  return createListQuery(
    { key: `splitEntries/${groupId}/${entryCount}`, cacheKey },
    query(
      collection(backend.firestore, "splitGroups", groupId, "entries"),
      orderBy("date", "desc"),
      orderBy("createdAt", "desc"),
      limit(entryCount),
    ),
    splitEntrySchema,
  );
}

export function createSplitEntryQuery({ backend }: Session, groupId: string, entryId: string) {
  return createDocumentQuery(
    { key: `splitEntry/${groupId}/${entryId}`, cacheKey: null },
    doc(backend.firestore, "splitGroups", groupId, "entries", entryId),
    splitEntrySchema,
  );
}

/**
 * Resolves when this device's listeners have the server's latest changes to a group. Firestore
 * answers any new query with a snapshot that is consistent across all of them.
 */
export async function waitForGroupSnapshot({ backend }: Session, groupId: string): Promise<void> {
  const entries = collection(backend.firestore, "splitGroups", groupId, "entries");
  await fetchItems(query(entries, limit(1)), splitEntrySchema);
}
