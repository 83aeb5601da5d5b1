import { onDocumentWritten } from "firebase-functions/firestore";
import { parseUser } from "../users/userDocuments";
import { propagateUserChange } from "./propagateUserChange";

export const handleUserWrite = onDocumentWritten(
  { document: "users/{userId}", retry: true },
  async ({ data, params: { userId } }) => {
    if (!data) return;
    const change = { userId, before: parseUser(data.before), after: parseUser(data.after) };
    await propagateUserChange(change, Date.now());
  },
);
