import { freeStatusSchema } from "@quadmate/common/campus/freeStatus";
import { readReceiptSchema } from "@quadmate/common/chats/readReceipt";
import { addedCollegeSchema } from "@quadmate/common/colleges/addedCollege";
import { auditEntrySchema } from "@quadmate/common/moderation/auditEntry";
import { pairedDeviceSchema } from "@quadmate/common/pairing/pairedDevice";
import { blockSchema } from "@quadmate/common/people/block";
import { profileSchema } from "@quadmate/common/people/profile";
import { COLLECTION_NAMES } from "@quadmate/common/records/syncedCollections";
import { sharedTimetableSchema } from "@quadmate/common/sharing/sharedTimetable";
import { splitEntrySchema } from "@quadmate/common/splits/splitEntry";
import { bugReportSchema } from "@quadmate/common/support/bugReport";
import { initializeApp } from "firebase-admin/app";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import type { z } from "zod";
// What the first release wrote. Documents can be added, but never changed.
import DOCUMENTS from "../../dev/fixtures/formatV1/firestore.json";
import { pendingSignUpSchema } from "../src/account/pendingSignUps";
import { storedCodeSchema } from "../src/account/signInCodes";
import { parsePost } from "../src/campus/postDocuments";
import { parseConversation, parseMessage } from "../src/chats/chatDocuments";
import { parseExportJob } from "../src/dataRights/exportJobs";
import { chunkSchema } from "../src/media/blobStore";
import { parseMediaFile } from "../src/media/mediaFiles";
import { usageSchema } from "../src/media/uploadQuotas";
import { parseReport } from "../src/moderation/moderationDocuments";
import { credentialSchema, sessionSchema } from "../src/pairing/pairingDocuments";
import { decodeSyncedRecord } from "../src/records/readSyncedRecords";
import { counterSchema } from "../src/security/rateLimits";
import { shareSchema } from "../src/sharing/timetableShares";
import { inviteSchema } from "../src/splits/manageInvites";
import { parseGroup } from "../src/splits/splitDocuments";
import { parseUser } from "../src/users/userDocuments";
import { ALL_COLLECTION_NAMES } from "./allCollectionNames";

/** Only queries and the sync engine use these. */
const UNPARSED_FIELDS = ["searchKeys", "updatedAt", "syncedAt", "deleted"];

/** No trigger runs in this project. */
const firestore = getFirestore(initializeApp({ projectId: "demo-quadmate-format" }, "format"));

function createParser(schema: z.ZodType) {
  return (snapshot) => schema.parse({ id: snapshot.id, ...snapshot.data() });
}

const PARSERS = {
  ...Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, (snapshot) => decodeSyncedRecord(name, snapshot)]),
  ),
  auditLog: createParser(auditEntrySchema),
  blocks: createParser(blockSchema),
  bugReports: createParser(bugReportSchema),
  chunks: createParser(chunkSchema),
  colleges: createParser(addedCollegeSchema),
  conversations: parseConversation,
  entries: createParser(splitEntrySchema),
  exportJobs: parseExportJob,
  freeStatuses: createParser(freeStatusSchema),
  media: parseMediaFile,
  messages: parseMessage,
  pairedDevices: createParser(pairedDeviceSchema),
  pairingCodes: createParser(credentialSchema),
  pairingSessions: createParser(sessionSchema),
  pendingSignUps: createParser(pendingSignUpSchema),
  posts: parsePost,
  profiles: createParser(profileSchema),
  rateLimits: createParser(counterSchema),
  readReceipts: createParser(readReceiptSchema),
  reports: parseReport,
  signInCodes: createParser(storedCodeSchema),
  splitGroups: parseGroup,
  splitInvites: createParser(inviteSchema),
  timetableShares: createParser(
    shareSchema.refine(({ content }) => sharedTimetableSchema.parse(JSON.parse(content))),
  ),
  uploadQuotas: createParser(usageSchema),
  users: parseUser,
};

function getCollectionName(path: string): string {
  return path.split("/").at(-2);
}

function decodeFixtureValue(value) {
  if (value?.$timestamp) return Timestamp.fromMillis(value.$timestamp);
  return value?.$bytes ? Buffer.from(value.$bytes, "base64") : value;
}

function isTombstone(path: string): boolean {
  const { deleted, removed } = DOCUMENTS[path];
  return Boolean(getCollectionName(path) === "media" ? removed : deleted);
}

async function parseDocument(path: string) {
  return PARSERS[getCollectionName(path)](await firestore.doc(path).get());
}

const PARSED_PATHS = Object.keys(DOCUMENTS).filter((path) => getCollectionName(path) in PARSERS);

beforeAll(async () => {
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(DOCUMENTS)) {
    const entries = Object.entries(fields).map(([name, value]) => [
      name,
      decodeFixtureValue(value),
    ]);
    batch.set(firestore.doc(path), Object.fromEntries(entries));
  }
  await batch.commit();
});

it("has a document in every collection", () => {
  // `blobs` has no documents, only the subcollection `chunks`.
  const collectionNames = ["blobs", ...Object.keys(DOCUMENTS).map(getCollectionName)];

  expect(new Set(collectionNames)).toEqual(ALL_COLLECTION_NAMES);
});

it("lacks a parser only for markers and push tokens", () => {
  expect([...ALL_COLLECTION_NAMES].filter((name) => !(name in PARSERS)).sort()).toEqual([
    "blobs",
    "deletionJobs",
    "lectureMemberships",
    "pendingModerationActions",
    "pushTokens",
    "suspendedAddresses",
  ]);
});

it.each(PARSED_PATHS.filter((path) => !isTombstone(path)))(
  "parses every field of %s",
  async (path) => {
    const fieldNames = Object.keys(DOCUMENTS[path]).filter(
      (name) => !UNPARSED_FIELDS.includes(name),
    );

    expect(Object.keys(await parseDocument(path))).toEqual(expect.arrayContaining(fieldNames));
  },
);

it.each(PARSED_PATHS.filter(isTombstone))("takes %s for a tombstone", async (path) => {
  expect(await parseDocument(path)).toBeNull();
});
