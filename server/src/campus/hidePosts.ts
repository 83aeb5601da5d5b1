import { FieldValue } from "firebase-admin/firestore";
import { queryAuthorPosts } from "./postDocuments";

// Feeds and rules select posts by `scope`. A hidden post stores that value as `hiddenScope`.

async function renamePostField(authorId: string, oldName: string, newName: string): Promise<void> {
  const { docs } = await queryAuthorPosts(authorId).select(oldName).get();
  await Promise.all(
    docs.map(async (snapshot) => {
      const value: unknown = snapshot.get(oldName);
      if (value) await snapshot.ref.update({ [newName]: value, [oldName]: FieldValue.delete() });
    }),
  );
}

export function hideAuthorPosts(authorId: string): Promise<void> {
  return renamePostField(authorId, "scope", "hiddenScope");
}

export function unhideAuthorPosts(authorId: string): Promise<void> {
  return renamePostField(authorId, "hiddenScope", "scope");
}
