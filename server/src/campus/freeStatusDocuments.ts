import { firestore } from "../database/firebaseAdmin";

export const freeStatuses = firestore.collection("freeStatuses");
