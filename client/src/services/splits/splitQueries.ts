import { splitEntrySchema } from "@quadmate/common/splits/splitEntry";
import { MAX_GROUP_COUNT, splitGroupSchema } from "@quadmate/common/splits/splitGroup";
import { collection, doc, documentId, limit, orderBy, query, where } from "firebase/firestore";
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
 * Resolves when this device's listeners have received the server's latest change to an entry.
 * Firestore answers a new query with a snapshot that is consistent across all of them. A read of
 * the document would not do: an open listener on it answers at once, with what it already has.
 */
export async function waitForEntrySnapshot(
  { backend }: Session,
  groupId: string,
  entryId: string,
): Promise<void> {
  const entries = collection(backend.firestore, "splitGroups", groupId, "entries");
  await fetchItems(query(entries, where(documentId(), "==", entryId)), splitEntrySchema);
}
