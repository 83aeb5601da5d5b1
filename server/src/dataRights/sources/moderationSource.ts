import { anonymizeModerationRecords } from "../../moderation/anonymizeModerationRecords";
import { auditLogCollection, reportsCollection } from "../../moderation/moderationDocuments";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

/** The selected fields identify no other person and hold none of their content. */
export const moderationSource: UserDataSource = {
  collectionNames: ["reports", "auditLog"],
  exportFiles: [
    {
      name: "reports",
      description: "Reports you sent to the moderators",
      readRecords: ({ user }) =>
        streamRecords(
          reportsCollection
            .where("reporterId", "==", user.id)
            .select("targetType", "reason", "note", "state", "createdAt"),
        ),
    },
    {
      name: "moderatorActions",
      description: "Decisions you made, if you have been a moderator",
      readRecords: ({ user }) =>
        streamRecords(
          auditLogCollection
            .where("moderatorId", "==", user.id)
            .select("action", "targetType", "reason", "createdAt"),
        ),
    },
  ],
  removeData: anonymizeModerationRecords,
};
