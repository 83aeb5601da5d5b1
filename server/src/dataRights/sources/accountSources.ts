import { userSchema } from "@quadmate/common/users/user";
import { findAuthUser } from "../../account/authUsers";
import { getPendingSignUpReference } from "../../account/pendingSignUps";
import { deleteQueryResults } from "../../database/deleteQueryResults";
import { getBlocksCollection, removeUserFromBlocks } from "../../people/blocks";
import { mirrorProfile } from "../../people/mirrorProfile";
import { getUserReference } from "../../users/userDocuments";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

/** `hiddenUserIds` would reveal who blocked the user. */
const exportedUserSchema = userSchema.omit({
  hiddenUserIds: true,
  authId: true,
  formatVersion: true,
  throttledUntil: true,
});

function getPushTokens(userId: string) {
  return getUserReference(userId).collection("pushTokens");
}

export const accountSource: UserDataSource = {
  collectionNames: ["users", "pendingSignUps"],
  exportFiles: [
    {
      name: "account",
      description: "Your profile, e-mail address, date of birth and privacy choices",
      async *readRecords({ user }) {
        const authUser = await findAuthUser(user.id);
        yield { email: authUser?.email ?? null, ...exportedUserSchema.parse(user) };
      },
    },
  ],
  async removeData(userId) {
    await getPendingSignUpReference(userId).delete();
    await getUserReference(userId).delete();
  },
};

/** A profile only mirrors fields of the account, so it has no file of its own. */
export const profileSource: UserDataSource = {
  collectionNames: ["profiles"],
  exportFiles: [],
  removeData: mirrorProfile,
};

export const pushTokenSource: UserDataSource = {
  collectionNames: ["pushTokens"],
  exportFiles: [
    {
      name: "notificationDevices",
      description: "Phones registered for notifications",
      readRecords: ({ user }) =>
        streamRecords(getPushTokens(user.id).select("platform", "registeredAt")),
    },
  ],
  removeData: (userId) => deleteQueryResults(getPushTokens(userId)),
};

export const blockSource: UserDataSource = {
  collectionNames: ["blocks"],
  exportFiles: [
    {
      name: "blocks",
      description: "People you blocked",
      readRecords: ({ user }) =>
        streamRecords(getBlocksCollection(user.id).select("displayName", "createdAt")),
    },
  ],
  removeData: removeUserFromBlocks,
};
