import { randomUUID } from "node:crypto";
import type { OperationName, OperationRequest } from "@quadmate/common/api/operations";
import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { buildBugReportRequest, buildCrashRecord } from "../../dev/fixtures/buildBugReport";
import { buildBill, buildEqualSplit, buildSettlement } from "../../dev/fixtures/buildMoney";
import { buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { REGIONAL_SETTINGS } from "../../dev/fixtures/pairingFixtures";
import { getTestEmail } from "../../dev/fixtures/testLogins";

type IdName =
  "userId" | "conversationId" | "messageId" | "groupId" | "participantId" | "guestId" | "code";

/** A well-formed request for every operation. An omitted id matches nothing. */
export function buildRequests({
  userId = randomUUID(),
  conversationId = randomUUID(),
  messageId = randomUUID(),
  groupId = randomUUID(),
  participantId = randomUUID(),
  guestId = randomUUID(),
  code = "ZZZZ-ZZZZ",
}: Partial<Record<IdName, string>> = {}): { [Name in OperationName]: OperationRequest<Name> } {
  const id = randomUUID();
  const email = getTestEmail(id);
  const name = "Flat 4B";
  const ageClaim = { birthDate: "2004-05-17", utcOffsetMinutes: 330 };
  const messageKey = { conversationId, messageId };
  const split = buildEqualSplit([participantId, guestId]);

  return {
    requestSignInCode: { email, purpose: "signIn" },
    verifySignInCode: { email, code: "481907", newPassword: "a new password" },
    confirmAge: ageClaim,
    completeSignUp: { ...ageClaim, college: { id }, displayName: "Asha Rao", course: "Physics" },
    changeCollege: { college: { name: `College ${id}`, city: "Pune", country: "IN" } },
    findAccountClosure: { userId, createdAt: 1 },
    assertNotThrottled: {},
    shareTimetable: createSharedTimetable(buildTerm(), [buildSubject()], [buildSlot()]),
    getSharedTimetable: { code },
    searchPeople: { query: "Mira" },
    setBlock: { userId, isBlocked: true },
    openDirectChat: { userId },
    createGroupChat: { requestId: id, name, userIds: [userId] },
    renameGroupChat: { conversationId, name },
    addGroupChatMembers: { conversationId, userIds: [userId] },
    removeGroupChatMember: { conversationId, userId },
    leaveGroupChat: { conversationId },
    setReaction: { ...messageKey, emoji: "👍" },
    deleteMessage: messageKey,
    openViewOncePhoto: messageKey,
    createSplitGroup: { groupId: id, name, currency: "INR" },
    renameSplitGroup: { groupId, name },
    addSplitParticipants: { groupId, userIds: [userId], guestNames: ["Noor"] },
    removeSplitParticipant: { groupId, participantId: guestId },
    setCountsInBudget: { groupId, countsInBudget: true },
    createSplitInvite: { groupId },
    previewSplitInvite: { code },
    joinSplitGroup: { code, guestId },
    saveBill: { groupId, bill: buildBill({ payerId: participantId, split }) },
    recordSettlement: {
      groupId,
      settlement: buildSettlement({ fromId: guestId, toId: participantId }),
    },
    deleteSplitEntry: { groupId, entryId: id },
    deletePost: { postId: id },
    submitReport: { id, target: { type: "post", postId: id }, reason: "spam", note: "An advert" },
    listModeratedAccounts: { userIds: [userId] },
    resolveReport: { reportId: id, decision: { action: "suspend", reason: "spam", dayCount: 3 } },
    reinstateUser: { userId },
    submitBugReport: buildBugReportRequest({
      screenshotUrl: `media/${id}`,
      crashRecords: [buildCrashRecord()],
    }),
    deleteBugReport: { bugReportId: id },
    createPairingCode: REGIONAL_SETTINGS,
    approvePairing: { deviceId: id },
    revokePairing: { deviceId: id },
    requestExport: { functionsUrl: "http://127.0.0.1/functions" },
    deleteAccount: { confirmation: "DELETE" },
  };
}
