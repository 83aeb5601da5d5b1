import {
  accountSource,
  blockSource,
  profileSource,
  pushTokenSource,
} from "./sources/accountSources";
import { bugReportSource } from "./sources/bugReportSource";
import { campusSource } from "./sources/campusSource";
import { chatSource } from "./sources/chatSource";
import { exportJobSource } from "./sources/exportJobSource";
import { mediaSource } from "./sources/mediaSource";
import { moderationSource } from "./sources/moderationSource";
import { pairingSource } from "./sources/pairingSource";
import { splitSource } from "./sources/splitSource";
import { syncedRecordSources } from "./sources/syncedRecordSources";
import { timetableShareSource } from "./sources/timetableShareSource";
import type { UserDataSource } from "./sources/userDataSource";

/**
 * Everywhere that a user's data is stored. Export reads these, and deletion removes them in this
 * order, starting with what other people can see.
 */
export const USER_DATA_SOURCES: readonly UserDataSource[] = [
  profileSource,
  pairingSource,
  pushTokenSource,
  campusSource,
  timetableShareSource,
  // Before the synced records, because other people's bills write to a member's expenses.
  splitSource,
  chatSource,
  // After posts and chats, so that a blocked person never sees them under the user's id.
  blockSource,
  moderationSource,
  bugReportSource,
  mediaSource,
  ...syncedRecordSources,
  exportJobSource,
  // Last, so that the status `deleted` stays readable while anything else remains.
  accountSource,
];

/** The collections that export and deletion skip, each with its reason. */
export const EXEMPT_COLLECTIONS: Record<string, string> = {
  colleges: "an added college does not record who added it",
  pendingModerationActions: "holds only the id of an audit entry",
  rateLimits: "counters under a keyed hash, which expire within a day",
  signInCodes: "hashes that expire within minutes",
  deletionJobs: "the final pass of a deletion deletes its job",
  suspendedAddresses: "keyed hashes that must outlive the account until its suspension ends",
};
