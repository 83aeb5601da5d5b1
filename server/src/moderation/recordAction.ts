import type { AuditEntry } from "@quadmate/common/moderation/auditEntry";
import type { Transaction } from "firebase-admin/firestore";
import { auditLogCollection, pendingActionsCollection } from "./moderationDocuments";

/** Appends an audit entry in the transaction of its action. Pass the result to `enforceAction`. */
export function recordAction(transaction: Transaction, fields: Omit<AuditEntry, "id">): AuditEntry {
  const reference = auditLogCollection.doc();
  const entry = { ...fields, id: reference.id };
  transaction.create(reference, entry);
  transaction.create(pendingActionsCollection.doc(entry.id), { createdAt: entry.createdAt });
  return entry;
}
