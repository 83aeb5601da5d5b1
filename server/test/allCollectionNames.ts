import { EXEMPT_COLLECTIONS, USER_DATA_SOURCES } from "../src/dataRights/userDataSources";

/** Complete, because `userDataSources.test.ts` compares these lists with the code and the rules. */
export const ALL_COLLECTION_NAMES = new Set([
  ...USER_DATA_SOURCES.flatMap((source) => source.collectionNames),
  ...Object.keys(EXEMPT_COLLECTIONS),
]);
