import { posts } from "../../campus/postDocuments";
import { removePost } from "../../campus/removePost";
import { drainQuery } from "../../database/drainQuery";
import { firestore } from "../../database/firebaseAdmin";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

function queryPosts(userId: string) {
  return posts.where("authorId", "==", userId);
}

function getFreeStatusReference(userId: string) {
  return firestore.collection("freeStatuses").doc(userId);
}

export const campusSource: UserDataSource = {
  collectionNames: ["posts", "freeStatuses"],
  exportFiles: [
    {
      name: "posts",
      description: "Your vibes and stories",
      readRecords: ({ user }) => streamRecords(queryPosts(user.id)),
    },
    {
      name: "freeStatus",
      description: "Until when you are shown as free",
      async *readRecords({ user }) {
        const freeStatus = (await getFreeStatusReference(user.id).get()).data();
        if (freeStatus) yield freeStatus;
      },
    },
  ],
  async removeData(userId) {
    await getFreeStatusReference(userId).delete();
    await drainQuery(queryPosts(userId).select(), ({ id }) => removePost(id));
  },
};
