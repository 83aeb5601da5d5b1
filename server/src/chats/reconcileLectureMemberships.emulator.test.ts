import { randomUUID } from "node:crypto";
import { getLectureConversationId } from "@quadmate/common/chats/lectureKey";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { createTestConversation, createTestMessage } from "../../../dev/fixtures/chatFixtures";
import { createTestAccount } from "../../../dev/fixtures/createTestAccount";
import { waitUntil } from "../../test/waitUntil";
import { writeSyncedRecords } from "../records/writeSyncedRecords";
import { getUserReference } from "../users/userDocuments";
import { findConversation } from "./chatDocuments";
import { expireLectureMemberships } from "./expireLectureMemberships";
import {
  getLectureMembershipCollection,
  reconcileLectureMemberships,
} from "./reconcileLectureMemberships";

const CURRENT_TERM = buildTerm({ endDate: "2999-01-01" });

function saveSubject(userId: string, overrides: Partial<Subject>): Promise<void> {
  return writeSyncedRecords(userId, "subjects", [buildSubject(overrides)], Date.now());
}

async function enrolStudent(collegeId: string, code: string, term = CURRENT_TERM): Promise<string> {
  const { id } = await createTestAccount({ collegeId });
  await writeSyncedRecords(id, "terms", [term], Date.now());
  await saveSubject(id, { code });
  return id;
}

async function listMemberIds(collegeId: string, code = "CS101"): Promise<string[]> {
  const lecture = await findConversation(getLectureConversationId(`${collegeId}:${code}:`));
  return lecture?.memberIds.sort() ?? [];
}

function expectMembers(collegeId: string, memberIds: string[], code?: string): Promise<void> {
  return waitUntil(async () =>
    expect(await listMemberIds(collegeId, code)).toEqual([...memberIds].sort()),
  );
}

async function setUpMember() {
  const collegeId = randomUUID();
  const userId = await enrolStudent(collegeId, "CS 101");
  await expectMembers(collegeId, [userId]);
  return { collegeId, userId };
}

it("joins students who spell the code differently, all at once", async () => {
  const collegeId = randomUUID();

  const userIds = await Promise.all(
    ["CS 101", "cs-101", "Cs101", "ＣＳ１０１"].map((code) => enrolStudent(collegeId, code)),
  );

  await expectMembers(collegeId, userIds);
});

it("keeps the lecture's preview when a student joins", async () => {
  const { collegeId, userId } = await setUpMember();
  const conversationId = getLectureConversationId(`${collegeId}:CS101:`);
  const { id, createdAt } = await createTestMessage(conversationId, { senderId: userId });

  await reconcileLectureMemberships(await enrolStudent(collegeId, "CS 101"), Date.now());

  expect(await findConversation(conversationId)).toMatchObject({
    lastMessage: { id },
    lastActivityAt: createdAt,
  });
});

it("moves a student who edits the code", async () => {
  const { collegeId, userId } = await setUpMember();

  await saveSubject(userId, { code: "CS 102" });

  await expectMembers(collegeId, [userId], "CS102");
  await expectMembers(collegeId, []);
});

it("removes a student who deletes the subject", async () => {
  const { collegeId, userId } = await setUpMember();

  await getUserReference(userId).collection("subjects").doc("subject-1").set({ deleted: true });

  await expectMembers(collegeId, []);
});

it("removes a student who archives the term", async () => {
  const { collegeId, userId } = await setUpMember();

  await writeSyncedRecords(userId, "terms", [{ ...CURRENT_TERM, archived: true }], Date.now());

  await expectMembers(collegeId, []);
});

it("moves a student who changes college", async () => {
  const { collegeId, userId } = await setUpMember();
  const newCollegeId = randomUUID();

  await getUserReference(userId).update({ collegeId: newCollegeId });

  await expectMembers(newCollegeId, [userId]);
  await expectMembers(collegeId, []);
});

it("changes nothing when it is repeated concurrently", async () => {
  const { collegeId, userId } = await setUpMember();

  await Promise.all([1, 2, 3].map(() => reconcileLectureMemberships(userId, Date.now())));

  expect(await listMemberIds(collegeId)).toEqual([userId]);
});

it("removes a student whose membership has expired", async () => {
  const { id: userId } = await createTestAccount();
  const { id } = await createTestConversation({ type: "lecture", memberIds: [userId] });
  await getLectureMembershipCollection(userId).doc(id).set({ expiresAt: 1000 });

  await expireLectureMemberships(1000);

  expect((await findConversation(id))?.memberIds).toEqual([]);
});
