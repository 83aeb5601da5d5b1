import { freeStatuses } from "../../campus/freeStatusDocuments";
import { queryAuthorPosts } from "../../campus/postDocuments";
import { removeAuthorPosts } from "../../campus/removePost";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

export const campusSource: UserDataSource = {
  collectionNames: ["posts", "freeStatuses"],
  exportFiles: [
    {
      name: "posts",
      description: "Your vibes and stories",
      readRecords: ({ user }) => streamRecords(queryAuthorPosts(user.id)),
    },
    {
      name: "freeStatus",
      description: "Until when you are shown as free",
      async *readRecords({ user }) {
        const freeStatus = (await freeStatuses.doc(user.id).get()).data();
        if (freeStatus) yield freeStatus;
      },
    },
  ],
  async removeData(userId) {
    await freeStatuses.doc(userId).delete();
    await removeAuthorPosts(userId);
  },
};
