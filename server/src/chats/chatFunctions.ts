import {
  onDocumentCreated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
} from "firebase-functions/firestore";
import { parseMessage } from "./chatDocuments";
import { processNewMessage } from "./processNewMessage";
import { reconcileLectureMemberships } from "./reconcileLectureMemberships";

function hasChangedField(change: Change<DocumentSnapshot> | undefined, fields: string[]): boolean {
  return fields.some((field) => change?.before.get(field) !== change?.after.get(field));
}

export const handleMessageCreated = onDocumentCreated(
  { document: "conversations/{conversationId}/messages/{messageId}", retry: true },
  async ({ data, params }) => {
    const message = data && parseMessage(data);
    if (message) await processNewMessage(params.conversationId, message, Date.now());
  },
);

export const handleSubjectWritten = onDocumentWritten(
  { document: "users/{userId}/subjects/{subjectId}", retry: true },
  async ({ data, params }) => {
    const hasCode = Boolean(data?.before.get("code") ?? data?.after.get("code"));
    if (hasCode && hasChangedField(data, ["code", "section", "termId"])) {
      await reconcileLectureMemberships(params.userId, Date.now());
    }
  },
);

export const handleTermWritten = onDocumentWritten(
  { document: "users/{userId}/terms/{termId}", retry: true },
  async ({ data, params }) => {
    if (hasChangedField(data, ["endDate", "archived"])) {
      await reconcileLectureMemberships(params.userId, Date.now());
    }
  },
);
