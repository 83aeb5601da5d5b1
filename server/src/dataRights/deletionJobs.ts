import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { deleteAuthUser } from "../account/authUsers";
import { firestore } from "../database/firebaseAdmin";
import { USER_DATA_SOURCES } from "./userDataSources";

/** A request that was authorised just before the deletion can still write for up to a minute. */
export const FINAL_PASS_DELAY_MS = 2 * MINUTE_MS;

/** One document, `{ createdAt }`, under the user id of each unfinished deletion. */
export const deletionJobs = firestore.collection("deletionJobs");

/** One pass over every source. Each removes what remains, so a pass resumes an interrupted one. */
export async function removeUserData(userId: string): Promise<void> {
  await deleteAuthUser(userId);
  for (const source of USER_DATA_SOURCES) await source.removeData(userId);
}

/**
 * Gives each deletion its final pass, which completes an interrupted one and removes late writes.
 * A job that fails stays for the next run and does not hold up the others.
 */
export async function completeDeletions(now: number): Promise<void> {
  const dueJobs = await deletionJobs.where("createdAt", "<=", now - FINAL_PASS_DELAY_MS).get();
  const errors: unknown[] = [];
  for (const { id: userId, ref } of dueJobs.docs) {
    try {
      await removeUserData(userId);
      await ref.delete();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed`);
}
