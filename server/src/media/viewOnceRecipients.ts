import { getMediaId } from "@quadmate/common/media/mediaUrl";
import { firestore } from "../database/firebaseAdmin";
import { listMediaFiles, mediaCollection, parseMediaFile } from "./mediaFiles";
import { removeMediaFile } from "./removeMedia";
import type { ViewOnceOpening } from "./viewOnceEncryption";

async function removeRecipient(mediaId: string, recipientId: string): Promise<void> {
  const reference = mediaCollection.doc(mediaId);
  const updatedFile = await firestore.runTransaction(async (transaction) => {
    const file = parseMediaFile(await transaction.get(reference));
    if (file?.audience.kind !== "viewOnce") return null;
    const recipientIds = file.recipientIds.filter((id) => id !== recipientId);
    transaction.update(reference, { recipientIds });
    return { ...file, recipientIds };
  });
  if (updatedFile?.recipientIds.length === 0) await removeMediaFile(updatedFile);
}

/** Ends one recipient's access to a view-once photo. The bytes go with the last recipient. */
export function removeViewOnceRecipient(opening: ViewOnceOpening): Promise<void> {
  return removeRecipient(getMediaId(opening.mediaUrl), opening.recipientId);
}

/** Ends a recipient's access to every unopened photo, or those of one conversation or sender. */
export async function removeViewOnceAccess(filter: {
  recipientId: string;
  conversationId?: string;
  ownerId?: string;
}): Promise<void> {
  const { recipientId, conversationId, ownerId } = filter;
  let query = mediaCollection.where("recipientIds", "array-contains", recipientId);
  if (conversationId) query = query.where("audience.conversationId", "==", conversationId);
  if (ownerId) query = query.where("ownerId", "==", ownerId);

  const files = await listMediaFiles(query);
  await Promise.all(files.map((file) => removeRecipient(file.id, recipientId)));
}
