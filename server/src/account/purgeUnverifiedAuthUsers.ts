import { DAY_MS } from "@quadmate/common/dates/durations";
import type { UserRecord } from "firebase-admin/auth";
import { auth } from "../database/firebaseAdmin";
import { discardSignUp } from "./pendingSignUps";

const PAGE_SIZE = 1000;

function isAbandoned({ emailVerified, metadata }: UserRecord, now: number): boolean {
  return !emailVerified && Date.parse(metadata.creationTime) <= now - DAY_MS;
}

/** Removes the Auth records that clients created directly, which have no pending sign-up. */
export async function purgeUnverifiedAuthUsers(now: number): Promise<void> {
  let pageToken: string | undefined;
  do {
    const page = await auth.listUsers(PAGE_SIZE, pageToken);
    for (const authUser of page.users) {
      if (isAbandoned(authUser, now)) await discardSignUp(authUser.uid);
    }
    pageToken = page.pageToken;
  } while (pageToken);
}
