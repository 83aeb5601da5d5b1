import type { ApiError } from "@quadmate/common/api/ApiError";
import { dequal } from "dequal/lite";
import type { AccountStorage } from "../storage/AccountStorage";
import type { LiveQuery } from "./liveQuery";

/** The cache is a copy of server data, so a failure to read or write it loses nothing. */
export function ignoreCacheError(): undefined {
  return undefined;
}

/** Delivers the stored result of `query`, then each changed result from the server. */
export function watchCachedQuery<Data>(
  storage: AccountStorage,
  query: LiveQuery<Data>,
  onData: (data: Data, isFromCache: boolean) => void,
  onError: (error: ApiError) => void,
): () => void {
  const storageKey = query.cacheKey === null ? null : `cache/${query.cacheKey}`;
  let serverData: Data | undefined;
  let acceptsCache = true;

  if (storageKey) {
    void storage.readValue(storageKey, query.schema).then((data) => {
      if (acceptsCache && data !== undefined) onData(data, true);
    }, ignoreCacheError);
  }

  const unsubscribe = query.subscribe(
    (data) => {
      acceptsCache = false;
      if (dequal(data, serverData)) return;
      serverData = data;
      onData(data, false);
      if (storageKey) storage.writeValue(storageKey, data).catch(ignoreCacheError);
    },
    (error) => {
      if (storageKey && error.reason === "forbidden") {
        acceptsCache = false;
        storage.removeValues([storageKey]).catch(ignoreCacheError);
      }
      onError(error);
    },
  );

  return () => {
    acceptsCache = false;
    unsubscribe();
  };
}
