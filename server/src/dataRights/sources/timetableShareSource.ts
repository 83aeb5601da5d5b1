import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { z } from "zod";
import { deleteUserShares, queryUserShares } from "../../sharing/timetableShares";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

const exportedShareSchema = z.object({
  content: z.string().transform((json): unknown => JSON.parse(json)),
  expiresAt: z.number(),
});

function toRecord(snapshot: QueryDocumentSnapshot): object {
  return { code: snapshot.id, ...exportedShareSchema.parse(snapshot.data()) };
}

export const timetableShareSource: UserDataSource = {
  collectionNames: ["timetableShares"],
  exportFiles: [
    {
      name: "timetableShares",
      description: "Timetables you shared by code",
      readRecords: ({ user }) => streamRecords(queryUserShares(user.id), toRecord),
    },
  ],
  removeData: deleteUserShares,
};
