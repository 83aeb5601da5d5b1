import { EXEMPT_COLLECTIONS, USER_DATA_SOURCES } from "../src/dataRights/userDataSources";

/** Complete, because `userDataSources.emulator.test.ts` checks both lists against the source. */
export const ALL_COLLECTION_NAMES = new Set([
  ...USER_DATA_SOURCES.flatMap((source) => source.collectionNames),
  ...Object.keys(EXEMPT_COLLECTIONS),
]);
