import { randomUUID } from "node:crypto";
import { getMessageAudience } from "@quadmate/common/chats/getMessageAudience";
import { EMPTY_CONTENT } from "@quadmate/common/chats/message";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import { addDaysToDate, toLocalDate } from "@quadmate/common/dates/localDate";
import type { ReportTarget } from "@quadmate/common/moderation/report";
import { createSharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { doc, setDoc, updateDoc } from "firebase/firestore";
import { writeMessage } from "../../client/src/services/chats/writeMessage";
import { buildBugReportRequest } from "../../dev/fixtures/buildBugReport";
import { buildGrade } from "../../dev/fixtures/buildGrade";
import {
  buildBudget,
  buildEqualSplit,
  buildExpense,
  buildSettlement,
} from "../../dev/fixtures/buildMoney";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../dev/fixtures/buildRecords";
import { buildTask } from "../../dev/fixtures/buildTask";
import { createTestPost } from "../../dev/fixtures/createTestPost";
import { createTestSplitGroup } from "../../dev/fixtures/createTestSplitGroup";
import { createTestPairing, REGIONAL_SETTINGS } from "../../dev/fixtures/pairingFixtures";
import { createMessageTarget } from "../../dev/fixtures/reportFixtures";
import { getLectureMembershipCollection } from "../src/chats/reconcileLectureMemberships";
import { writeSyncedRecords } from "../src/records/writeSyncedRecords";
import { sendTestText } from "./chatClients";
import { uploadMedia } from "./mediaClients";
import { requestCode } from "./signUpClients";
import type { TestClient } from "./testClients";
import { waitUntil } from "./waitUntil";

export const OWN_MESSAGE_TEXT = "See you at the lab";
/** In everything that the other participants write. */
export const FOREIGN_TEXT = "Written by somebody else";

/** `client` and `friend` must be moderators. */
export interface Participants {
  client: TestClient;
  friend: TestClient;
  blockedUser: TestClient;
  blocker: TestClient;
}

async function editAccount({ client }: Participants): Promise<void> {
  const userReference = doc(client.firestore, "users", client.id);
  const photoUrl = await uploadMedia(client, { kind: "profile" });
  await updateDoc(userReference, { photoUrl, shareFree: true });
  const pushToken = { token: "device-token", platform: "ios", registeredAt: Date.now() };
  await setDoc(doc(userReference, "pushTokens", "phone"), pushToken);
  await requestCode(client.email);
}

async function saveRecords({ client }: Participants): Promise<void> {
  const now = Date.now();
  const today = toLocalDate(now);
  const term = buildTerm({ startDate: today, endDate: addDaysToDate(today, 90) });
  const holiday = { id: today, date: today, name: "Founders’ Day" };
  const conversationState = { id: "conversation-1", lastReadAt: now, muted: true };
  const { id } = client;

  await writeSyncedRecords(id, "terms", [term], now);
  await writeSyncedRecords(id, "subjects", [buildSubject({ code: "DR 101" })], now);
  await writeSyncedRecords(id, "classSlots", [buildSlot()], now);
  await writeSyncedRecords(id, "attendanceMarks", [buildMark()], now);
  await writeSyncedRecords(id, "holidays", [holiday], now);
  await writeSyncedRecords(id, "tasks", [buildTask()], now);
  await writeSyncedRecords(id, "courseGrades", [buildGrade()], now);
  await writeSyncedRecords(id, "budgets", [buildBudget()], now);
  await writeSyncedRecords(id, "expenses", [buildExpense()], now);
  await writeSyncedRecords(id, "settings", [{ id: "currency", value: "INR" }], now);
  await writeSyncedRecords(id, "conversationStates", [conversationState], now);
  await waitUntil(async () =>
    expect((await getLectureMembershipCollection(id).get()).size).toBe(1),
  );

  const timetable = createSharedTimetable(buildTerm(), [buildSubject()], [buildSlot()]);
  await client.callApi("shareTimetable", timetable);
}

/** The user first appears as a guest under their own name, then takes over that entry. */
async function splitBills({ client, friend }: Participants): Promise<void> {
  const { displayName } = client.user;
  const group = await createTestSplitGroup(friend.user, { guestNames: [displayName] });
  const { groupId } = group;
  const ownId = group.getParticipantId(displayName);
  await client.callApi("joinSplitGroup", { code: await group.createInviteCode(), guestId: ownId });
  await client.callApi("setCountsInBudget", { groupId, countsInBudget: true });
  await client.callApi("createSplitInvite", { groupId });

  const bill = group.createBillInput(friend.user, { payerId: ownId });
  await client.callApi("saveBill", { groupId, bill });
  const friendId = group.getParticipantId(friend.id);
  await group.addBill(friend.user);
  await group.addBill(friend.user, { title: FOREIGN_TEXT, split: buildEqualSplit([friendId]) });
  const settlement = buildSettlement({ fromId: ownId, toId: friendId });
  await client.callApi("recordSettlement", { groupId, settlement });

  const formerGroup = await createTestSplitGroup(friend.user, { members: [client.user] });
  await client.callApi("removeSplitParticipant", {
    groupId: formerGroup.groupId,
    participantId: formerGroup.getParticipantId(client.id),
  });
  await createTestSplitGroup(client.user, { name: displayName, guestNames: ["Ravi"] });
}

async function sendPhoto(sender: TestClient, conversationId: string, kind: "photo" | "viewonce") {
  const mediaUrl = await uploadMedia(sender, getMessageAudience(conversationId, kind));
  const key = { conversationId, messageId: randomUUID() };
  const content = { ...EMPTY_CONTENT, kind, mediaUrl, w: 4, h: 3 };
  await writeMessage(sender.firestore, key, sender.id, content);
  return key;
}

async function exchangeMessages({ client, friend }: Participants): Promise<void> {
  const { conversationId } = await client.callApi("openDirectChat", { userId: friend.id });
  await sendPhoto(client, conversationId, "photo");
  await sendPhoto(client, conversationId, "viewonce");
  await sendPhoto(friend, conversationId, "viewonce");
  const openedKey = await sendPhoto(friend, conversationId, "viewonce");
  await client.callApi("openViewOncePhoto", openedKey);

  const receivedKey = await sendTestText(friend, conversationId, FOREIGN_TEXT);
  await client.callApi("setReaction", { ...receivedKey, emoji: "👍" });
  const sentKey = await sendTestText(client, conversationId, OWN_MESSAGE_TEXT);
  await friend.callApi("setReaction", { ...sentKey, emoji: "🔥" });
  await setDoc(doc(client.firestore, "conversations", conversationId, "readReceipts", client.id), {
    userId: client.id,
    lastReadAt: 1,
  });

  const groupRequest = { requestId: randomUUID(), name: "Lab group", userIds: [friend.id] };
  const group = await client.callApi("createGroupChat", groupRequest);
  await client.callApi("deleteMessage", await sendTestText(client, group.conversationId));
}

async function publishPosts({ client }: Participants): Promise<void> {
  const { collegeId } = client.user;
  const mediaUrl = await uploadMedia(client, { kind: "post", collegeId });
  await createTestPost(client.user, { kind: "vibe" });
  await createTestPost(client.user, { kind: "story", mediaUrl, mediaW: 4, mediaH: 3 });
  const freeStatus = { collegeId, until: Date.now() + HOUR_MS };
  await setDoc(doc(client.firestore, "freeStatuses", client.id), freeStatus);
}

async function reportBug({ client }: Participants): Promise<void> {
  const screenshotUrl = await uploadMedia(client, { kind: "bugReport" });
  await client.callApi("submitBugReport", buildBugReportRequest({ screenshotUrl }));
}

async function pairComputer({ client }: Participants): Promise<void> {
  await createTestPairing(client.user);
  await client.callApi("createPairingCode", REGIONAL_SETTINGS);
}

async function reportAndDismiss(moderator: TestClient, target: ReportTarget, note: string) {
  const reportId = randomUUID();
  await moderator.callApi("submitReport", { id: reportId, target, reason: "spam", note });
  const decision = { action: "dismiss", reason: "spam" } as const;
  await moderator.callApi("resolveReport", { reportId, decision });
}

async function reportAndBlock({ client, friend, blockedUser, blocker }: Participants) {
  const { displayName } = client.user;
  const note = `${FOREIGN_TEXT} about ${displayName}`;
  await reportAndDismiss(friend, { type: "user", userId: client.id }, note);
  await reportAndDismiss(friend, await createMessageTarget(client.id, friend.id, "voice"), note);
  await reportAndDismiss(client, { type: "user", userId: blockedUser.id }, `From ${displayName}`);
  await client.callApi("setBlock", { userId: blockedUser.id, isBlocked: true });
  await blocker.callApi("setBlock", { userId: client.id, isBlocked: true });
}

/** Leaves data of `client` in every collection that can hold any. */
export async function exerciseEveryFeature(participants: Participants): Promise<void> {
  await editAccount(participants);
  await Promise.all([
    saveRecords(participants),
    splitBills(participants),
    exchangeMessages(participants),
    publishPosts(participants),
    reportBug(participants),
    pairComputer(participants),
  ]);
  await reportAndBlock(participants);
}
