import { HOUR_MS } from "@quadmate/common/dates/durations";
import type { User } from "@quadmate/common/users/user";
import { serverTimestamp, where, type QueryConstraint } from "firebase/firestore/lite";
import { buildMessage } from "../../../dev/fixtures/buildChats";
import { buildGrade } from "../../../dev/fixtures/buildGrade";
import { buildBill, buildBudget, buildExpense } from "../../../dev/fixtures/buildMoney";
import { buildPost } from "../../../dev/fixtures/buildPost";
import { buildMark, buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { TEST_COLLEGE } from "../../../dev/fixtures/buildUser";

/**
 * `suspended` and `banned` are the owner with that status. `member` shares the owner's college and
 * groups, and `blocked` is a member whom the owner has blocked. `stranger` and `moderator` are at
 * another college.
 */
export const ROLES = [
  "owner",
  "suspended",
  "banned",
  "member",
  "blocked",
  "stranger",
  "moderator",
  "signedOut",
] as const;
export type Role = (typeof ROLES)[number];

interface CaseUsers {
  owner: User;
  ownerId: string;
  memberId: string;
  callerId: string;
}

interface DocumentCase {
  path: string;
  data: object;
  /** The filters with which the app lists the collection. */
  filters?: QueryConstraint[];
}

interface AccessRow {
  /** Starts with the collection's name. */
  name: string;
  /** An omitted operation is denied to every role. */
  allowedRoles: Partial<Record<"create" | "get" | "list" | "update" | "delete", Role[]>>;
  buildCase: (users: CaseUsers) => DocumentCase;
}

const OWNERS: Role[] = ["owner", "suspended"];
const UNBLOCKED_MEMBERS: Role[] = [...OWNERS, "member"];
const MEMBERS: Role[] = [...UNBLOCKED_MEMBERS, "blocked"];
const OUTSIDERS: Role[] = ["stranger", "moderator"];
const { collegeId } = TEST_COLLEGE;

const SYNCED_RECORDS = {
  terms: buildTerm(),
  subjects: buildSubject(),
  classSlots: buildSlot(),
  attendanceMarks: buildMark(),
  holidays: { id: "2027-01-26", date: "2027-01-26", name: "Republic Day" },
  tasks: buildTask(),
  courseGrades: buildGrade(),
  budgets: buildBudget(),
  expenses: buildExpense(),
  settings: { id: "currency", value: "INR" },
  conversationStates: { id: "conversation-1", lastReadAt: 1, muted: false },
};

const SERVER_ONLY_PATHS = [
  "blobs",
  "blobs/{ownerId}/chunks",
  "deletionJobs",
  "media",
  "pairingCodes",
  "pairingSessions",
  "pendingModerationActions",
  "pendingSignUps",
  "rateLimits",
  "signInCodes",
  "splitInvites",
  "suspendedAddresses",
  "timetableShares",
  "uploadQuotas",
  "users/{ownerId}/lectureMemberships",
];

function allowReads(roles: Role[]) {
  return { get: roles, list: roles };
}

function omitId({ id, ...fields }: { id: string }): object {
  return fields;
}

function createConversationRows(type: string, participants: Role[]): AccessRow[] {
  return [
    {
      name: `conversations of type ${type}`,
      allowedRoles: allowReads(MEMBERS),
      buildCase: ({ ownerId, memberId, callerId }) => ({
        path: `conversations/${ownerId}-${type}`,
        data: { type, memberIds: [ownerId, memberId] },
        filters: [where("memberIds", "array-contains", callerId)],
      }),
    },
    {
      name: `messages in a ${type}`,
      allowedRoles: { ...allowReads(participants), create: ["owner"] },
      buildCase: ({ ownerId }) => ({
        path: `conversations/${ownerId}-${type}/messages/message-1`,
        data: {
          ...omitId(buildMessage({ senderId: ownerId })),
          createdAt: serverTimestamp(),
          updatedAt: serverTimestamp(),
        },
      }),
    },
    {
      name: `readReceipts in a ${type}`,
      allowedRoles: { ...allowReads(participants), create: OWNERS, update: OWNERS },
      buildCase: ({ ownerId }) => ({
        path: `conversations/${ownerId}-${type}/readReceipts/${ownerId}`,
        data: { userId: ownerId, lastReadAt: 1 },
      }),
    },
  ];
}

function createPostRow(scope: "campus" | "global", readers: Role[]): AccessRow {
  return {
    name: `posts with scope ${scope}`,
    allowedRoles: { ...allowReads(readers), create: ["owner"] },
    buildCase: ({ ownerId }) => ({
      path: `posts/${ownerId}-${scope}`,
      data: { ...omitId(buildPost({ authorId: ownerId, scope })), createdAt: serverTimestamp() },
      filters: [
        where("scope", "==", scope),
        where("collegeId", "==", collegeId),
        where("kind", "==", "vibe"),
      ],
    }),
  };
}

/** A row comes after the row of its parent document, which stays stored. */
export const ACCESS_TABLE: AccessRow[] = [
  {
    name: "users",
    allowedRoles: { get: [...OWNERS, "banned"], update: OWNERS },
    buildCase: ({ ownerId, owner }) => ({ path: `users/${ownerId}`, data: owner }),
  },
  ...Object.entries(SYNCED_RECORDS).map(([name, record]): AccessRow => ({
    name,
    allowedRoles: { ...allowReads(OWNERS), create: OWNERS, update: OWNERS },
    buildCase: ({ ownerId }) => ({
      path: `users/${ownerId}/${name}/${record.id}`,
      data: { ...omitId(record), updatedAt: 1, syncedAt: serverTimestamp(), deleted: false },
    }),
  })),
  {
    name: "pushTokens",
    allowedRoles: {
      ...allowReads(OWNERS),
      create: OWNERS,
      update: OWNERS,
      delete: [...OWNERS, "banned"],
    },
    buildCase: ({ ownerId }) => ({
      path: `users/${ownerId}/pushTokens/phone`,
      data: { token: "token", platform: "ios", registeredAt: 1 },
    }),
  },
  ...["blocks", "exportJobs", "pairedDevices"].map((name): AccessRow => ({
    name,
    allowedRoles: allowReads(OWNERS),
    buildCase: ({ ownerId, memberId }) => ({
      path: `users/${ownerId}/${name}/${memberId}`,
      data: { userId: ownerId },
    }),
  })),
  {
    name: "profiles",
    allowedRoles: { get: [...UNBLOCKED_MEMBERS, ...OUTSIDERS] },
    buildCase: ({ ownerId }) => ({ path: `profiles/${ownerId}`, data: { collegeId } }),
  },
  createPostRow("campus", MEMBERS),
  createPostRow("global", [...MEMBERS, ...OUTSIDERS]),
  {
    name: "freeStatuses",
    allowedRoles: {
      get: OWNERS,
      list: MEMBERS,
      create: ["owner"],
      update: ["owner"],
      delete: OWNERS,
    },
    buildCase: ({ ownerId }) => ({
      path: `freeStatuses/${ownerId}`,
      data: { collegeId, until: Date.now() + HOUR_MS },
      filters: [where("collegeId", "==", collegeId), where("until", ">", Date.now())],
    }),
  },
  ...createConversationRows("dm", UNBLOCKED_MEMBERS),
  ...createConversationRows("group", MEMBERS),
  {
    name: "splitGroups",
    allowedRoles: allowReads(MEMBERS),
    buildCase: ({ ownerId, memberId, callerId }) => ({
      path: `splitGroups/${ownerId}`,
      data: { memberIds: [ownerId, memberId] },
      filters: [where("memberIds", "array-contains", callerId)],
    }),
  },
  {
    name: "entries",
    allowedRoles: allowReads(MEMBERS),
    buildCase: ({ ownerId }) => ({
      path: `splitGroups/${ownerId}/entries/bill-1`,
      data: buildBill(),
    }),
  },
  {
    name: "colleges",
    allowedRoles: allowReads(ROLES.filter((role) => role !== "signedOut")),
    buildCase: ({ ownerId }) => ({ path: `colleges/${ownerId}`, data: { name: "Hill College" } }),
  },
  ...["reports", "auditLog", "bugReports"].map((name): AccessRow => ({
    name,
    allowedRoles: allowReads(["moderator"]),
    buildCase: ({ ownerId, memberId, callerId }) => ({
      path: `${name}/${ownerId}`,
      data: { userId: ownerId, reporterId: ownerId, targetUserId: memberId },
      filters: [where("targetUserId", "!=", callerId)],
    }),
  })),
  ...SERVER_ONLY_PATHS.map((path): AccessRow => ({
    name: path.replace(/.*\//, ""),
    allowedRoles: {},
    buildCase: ({ ownerId }) => ({
      path: `${path.replace("{ownerId}", ownerId)}/${ownerId}`,
      data: { ownerId, userId: ownerId },
    }),
  })),
];
