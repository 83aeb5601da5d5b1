import { ApiError } from "@quadmate/common/api/ApiError";
import { DAY_MS } from "@quadmate/common/dates/durations";
import type { DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { createKeyedHash } from "../security/createKeyedHash";

/** Left by an account that is deleted while suspended, so that deletion ends no suspension. */
const suspendedAddressSchema = z.object({ expiresAt: z.number() });
const suspendedAddresses = firestore.collection("suspendedAddresses");

export function getSuspendedAddressReference(email: string): DocumentReference {
  return suspendedAddresses.doc(createKeyedHash("suspendedAddress", email.toLowerCase()));
}

/** Throws `addressSuspended`, with the number of days that remain as `count`. */
export async function enforceAddressSuspension(email: string, now: number): Promise<void> {
  const snapshot = await getSuspendedAddressReference(email).get();
  const suspension = suspendedAddressSchema.optional().parse(snapshot.data());
  if (!suspension || suspension.expiresAt <= now) return;

  throw new ApiError("addressSuspended", `email is suspended until ${suspension.expiresAt}`, {
    count: Math.ceil((suspension.expiresAt - now) / DAY_MS),
  });
}

export function purgeEndedAddressSuspensions(now: number): Promise<void> {
  return deleteQueryResults(suspendedAddresses.where("expiresAt", "<=", now));
}
