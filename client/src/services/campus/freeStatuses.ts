import { freeStatusSchema } from "@quadmate/common/campus/freeStatus";
import type { User } from "@quadmate/common/users/user";
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
  type Firestore,
} from "firebase/firestore";
import { awaitResponse } from "../backend/awaitResponse";
import { createDocumentQuery, createListQuery } from "../queries/liveQuery";
import { createRollingQuery } from "./createRollingQuery";

function getStatusReference(firestore: Firestore, user: User) {
  return doc(firestore, "freeStatuses", user.id);
}

/** The statuses that last longest come first. */
export function createFreeStatusesQuery(firestore: Firestore, collegeId: string, maxCount: number) {
  return createRollingQuery((now) =>
    createListQuery(
      { key: `freeStatuses/${collegeId}/${maxCount}` },
      query(
        collection(firestore, "freeStatuses"),
        where("collegeId", "==", collegeId),
        where("until", ">", now),
        orderBy("until", "desc"),
        limit(maxCount),
      ),
      freeStatusSchema,
    ),
  );
}

export function createOwnFreeStatusQuery(firestore: Firestore, user: User) {
  return createDocumentQuery(
    { key: "ownFreeStatus" },
    getStatusReference(firestore, user),
    freeStatusSchema,
  );
}

/** Setting a status is how the user opts in, so it also turns `shareFree` on. */
export function saveFreeStatus(firestore: Firestore, user: User, until: number): Promise<void> {
  const batch = writeBatch(firestore);
  if (!user.shareFree) batch.update(doc(firestore, "users", user.id), { shareFree: true });
  batch.set(getStatusReference(firestore, user), { collegeId: user.collegeId, until });
  return awaitResponse(batch.commit());
}

export function clearFreeStatus(firestore: Firestore, user: User): Promise<void> {
  return awaitResponse(deleteDoc(getStatusReference(firestore, user)));
}

/** Turning sharing off removes the status in the same batch. */
export function saveFreeSharing(
  firestore: Firestore,
  user: User,
  shareFree: boolean,
): Promise<void> {
  const batch = writeBatch(firestore).update(doc(firestore, "users", user.id), { shareFree });
  if (!shareFree) batch.delete(getStatusReference(firestore, user));
  return awaitResponse(batch.commit());
}
