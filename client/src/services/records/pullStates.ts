import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { z } from "zod";

const INITIAL_PULL_STATE = { cursor: null, outdatedAppVersion: null };

const pullStateSchema = z.object({
  /** Null before the first record. */
  cursor: z.string().nullable(),
  /** The release, if any, that skipped a record or a field before `cursor`. */
  outdatedAppVersion: z.string().nullable(),
});
type PullState = z.infer<typeof pullStateSchema>;

/**
 * A collection is absent until its first pull. The first release stored a bare cursor, which does
 * not say whether it skipped anything, so that collection is pulled again.
 */
export const pullStatesSchema = z.partialRecord(
  z.enum(COLLECTION_NAMES),
  pullStateSchema.catch(INITIAL_PULL_STATE),
);
export type PullStates = z.infer<typeof pullStatesSchema>;

/** Returns where `appVersion` continues pulling: at the start if another release skipped data. */
export function resolvePullState(
  storedState: PullState | undefined,
  appVersion: string,
): PullState {
  const isResumable = storedState && [null, appVersion].includes(storedState.outdatedAppVersion);
  return isResumable ? storedState : INITIAL_PULL_STATE;
}
