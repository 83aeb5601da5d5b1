import { COLLECTION_NAMES, type CollectionName } from "@quadmate/common/records/syncedCollections";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { deleteCollection } from "../../database/deleteCollection";
import { getUserReference } from "../../users/userDocuments";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

const DESCRIPTIONS: Record<CollectionName, string> = {
  terms: "Your terms",
  subjects: "Your subjects and their attendance targets",
  classSlots: "The classes on your timetable",
  attendanceMarks: "Every class you marked",
  holidays: "Your holidays",
  tasks: "Your assignments and exams",
  courseGrades: "Your grades",
  budgets: "Your monthly budgets",
  expenses: "Your expenses",
  settings: "The settings you changed",
  conversationStates: "Which chats you muted, and how far you read them",
};

const SYNC_FIELD_NAMES = ["deleted", "syncedAt"];

/** Returns null for a tombstone, which has no content. */
function toRecord(snapshot: QueryDocumentSnapshot): object | null {
  if (snapshot.get("deleted") === true) return null;
  const fields = Object.entries(snapshot.data()).filter(
    ([name]) => !SYNC_FIELD_NAMES.includes(name),
  );
  return { id: snapshot.id, ...Object.fromEntries(fields) };
}

function createSource(name: CollectionName): UserDataSource {
  const getRecords = (userId: string) => getUserReference(userId).collection(name);
  return {
    collectionNames: [name],
    exportFiles: [
      {
        name,
        description: DESCRIPTIONS[name],
        readRecords: ({ user }) => streamRecords(getRecords(user.id), toRecord),
      },
    ],
    removeData: (userId) => deleteCollection(getRecords(userId)),
  };
}

export const syncedRecordSources = COLLECTION_NAMES.map(createSource);
