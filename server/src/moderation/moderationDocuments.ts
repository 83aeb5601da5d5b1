import { reportSchema, type Report } from "@quadmate/common/moderation/report";
import type { DocumentSnapshot, Query } from "firebase-admin/firestore";
import { firestore } from "../database/firebaseAdmin";

export const reportsCollection = firestore.collection("reports");
export const auditLogCollection = firestore.collection("auditLog");
/** One document for each audit entry, under its id, whose effects outside Firestore are pending. */
export const pendingActionsCollection = firestore.collection("pendingModerationActions");

export type TargetFields = Pick<
  Report,
  "targetType" | "targetId" | "conversationId" | "targetUserId"
>;

export function getTargetFields(source: TargetFields): TargetFields {
  const { targetType, targetId, conversationId, targetUserId } = source;
  return { targetType, targetId, conversationId, targetUserId };
}

export function createUserTarget(userId: string): TargetFields {
  return { targetType: "user", targetId: userId, conversationId: null, targetUserId: userId };
}

export function parseReport(snapshot: DocumentSnapshot): Report {
  return reportSchema.parse(snapshot.data());
}

export function queryOpenReports(target: TargetFields): Query {
  return reportsCollection
    .where("state", "==", "open")
    .where("targetType", "==", target.targetType)
    .where("targetId", "==", target.targetId)
    .where("conversationId", "==", target.conversationId)
    .where("targetUserId", "==", target.targetUserId);
}
