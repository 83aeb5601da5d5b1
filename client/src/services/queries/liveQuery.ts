import type { ApiError } from "@quadmate/common/api/ApiError";
import {
  getDocsFromServer,
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from "firebase/firestore";
import type { z } from "zod";
import { toApiError } from "../backend/apiErrors";
import { awaitResponse } from "../backend/awaitResponse";

/** Shared data that a screen can follow with `useLiveQuery`. */
export interface LiveQuery<Data> {
  /** Identifies the query: the subscription restarts when it changes. */
  key: string;
  /** Where the latest result is stored for offline use. Null stores nothing. */
  cacheKey: string | null;
  schema: z.ZodType<Data>;
  subscribe(onData: (data: Data) => void, onError: (error: ApiError) => void): () => void;
}

interface QueryKeys {
  key: string;
  /** Defaults to `key`. */
  cacheKey?: string | null;
}

/** Adds `id` and converts top-level Timestamps to milliseconds. Null if missing or invalid. */
export function decodeDocument<Item>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Item>,
): Item | null {
  if (!snapshot.exists()) return null;
  const fields = Object.entries<unknown>(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? Math.floor(value.toMillis()) : value,
  ]);
  return schema.safeParse({ ...Object.fromEntries(fields), id: snapshot.id }).data ?? null;
}

/** Excludes this device's unacknowledged writes, which the outbox shows. */
function decodeItems<Item>(snapshot: QuerySnapshot, itemSchema: z.ZodType<Item>): Item[] {
  return snapshot.docs
    .filter((entry) => !entry.metadata.hasPendingWrites)
    .map((entry) => decodeDocument(entry, itemSchema))
    .filter((item) => item !== null);
}

export async function fetchItems<Item>(query: Query, itemSchema: z.ZodType<Item>): Promise<Item[]> {
  return decodeItems(await awaitResponse(getDocsFromServer(query)), itemSchema);
}

// Snapshots from the SDK's memory cache are skipped: offline they are empty, and would replace the
// stored result.

export function createListQuery<Item>(
  { key, cacheKey = key }: QueryKeys,
  query: Query,
  itemSchema: z.ZodType<Item>,
): LiveQuery<Item[]> {
  return {
    key,
    cacheKey,
    schema: itemSchema.array(),
    subscribe: (onData, onError) =>
      onSnapshot(
        query,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(decodeItems(snapshot, itemSchema));
        },
        (error) => onError(toApiError(error)),
      ),
  };
}

export function createDocumentQuery<Item>(
  { key, cacheKey = key }: QueryKeys,
  reference: DocumentReference,
  itemSchema: z.ZodType<Item>,
): LiveQuery<Item | null> {
  return {
    key,
    cacheKey,
    schema: itemSchema.nullable(),
    subscribe: (onData, onError) =>
      onSnapshot(
        reference,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(decodeDocument(snapshot, itemSchema));
        },
        (error) => onError(toApiError(error)),
      ),
  };
}
