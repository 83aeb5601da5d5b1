import { auditEntrySchema, type AuditEntry } from "@quadmate/common/moderation/auditEntry";
import { reportSchema, type Report } from "@quadmate/common/moderation/report";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { createListQuery, type LiveQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

// Reports hold other people's private messages, so none of these results is stored on the device.

export function createOpenReportsQuery(session: Session, count: number): LiveQuery<Report[]> {
  return createListQuery(
    { key: `reports/open/${count}`, cacheKey: null },
    query(
      collection(session.backend.firestore, "reports"),
      where("targetUserId", "!=", session.userId),
      where("state", "==", "open"),
      orderBy("createdAt"),
      limit(count),
    ),
    reportSchema,
  );
}

export function createResolvedReportsQuery(session: Session, count: number): LiveQuery<Report[]> {
  return createListQuery(
    { key: `reports/resolved/${count}`, cacheKey: null },
    query(
      collection(session.backend.firestore, "reports"),
      where("targetUserId", "!=", session.userId),
      where("resolvedAt", ">", 0),
      orderBy("resolvedAt", "desc"),
      limit(count),
    ),
    reportSchema,
  );
}

/** The entries about `targetUserId`, or about every other user if it is null. */
export function createAuditLogQuery(
  session: Session,
  count: number,
  targetUserId: string | null,
): LiveQuery<AuditEntry[]> {
  return createListQuery(
    { key: `auditLog/${targetUserId}/${count}`, cacheKey: null },
    query(
      collection(session.backend.firestore, "auditLog"),
      targetUserId === null
        ? where("targetUserId", "!=", session.userId)
        : where("targetUserId", "==", targetUserId),
      orderBy("createdAt", "desc"),
      limit(count),
    ),
    auditEntrySchema,
  );
}
