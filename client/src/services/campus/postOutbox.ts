import { getPostAudience } from "@quadmate/common/campus/getPostAudience";
import { postSchema, type Post } from "@quadmate/common/campus/post";
import { attachmentSchema } from "@quadmate/common/media/attachment";
import { doc, getDocFromServer, serverTimestamp, type DocumentReference } from "firebase/firestore";
import { z } from "zod";
import type { LocalImage } from "../../interfaces/MediaServices";
import { awaitResponse } from "../backend/awaitResponse";
import { releaseAttachment, retainAttachment, uploadAttachment } from "../media/attachments";
import { createDocumentOnce } from "../outbox/createDocumentOnce";
import type { OutboxHandler } from "../outbox/outboxHandler";
import type { OutboxItem } from "../outbox/outboxItem";
import { waitForDocumentWrites } from "../outbox/waitForDocumentWrites";
import type { Session } from "../session/Session";

/** One queue keeps a deletion behind the creation of its post. */
const QUEUE_ID = "posts";

const postPayloadSchema = postSchema
  .pick({ authorId: true, collegeId: true, scope: true, kind: true, text: true })
  .extend({ attachment: attachmentSchema.nullable() });
type PostPayload = z.infer<typeof postPayloadSchema>;

export function toQueuedPost({ id, createdAt, payload }: OutboxItem<PostPayload>): Post {
  const { attachment, ...fields } = payload;
  return {
    ...fields,
    id,
    createdAt,
    mediaUrl: attachment?.mediaUrl ?? null,
    mediaW: attachment?.width ?? null,
    mediaH: attachment?.height ?? null,
  };
}

/**
 * A write is acknowledged before listeners receive it, and in between the post would be in neither
 * the outbox nor the feed. A read shares the listeners' stream, so it resolves after their update.
 */
async function waitForListeners(reference: DocumentReference): Promise<void> {
  await awaitResponse(getDocFromServer(reference)).catch(() => undefined);
}

export const postHandler: OutboxHandler<PostPayload> = {
  name: "post",
  schema: postPayloadSchema,
  getText: (payload) => payload.text,

  async sendItem(item, session) {
    const { attachment } = item.payload;
    const { id, ...fields } = toQueuedPost(item);
    if (attachment) await uploadAttachment(session, attachment, getPostAudience(fields));
    const reference = doc(session.backend.firestore, "posts", id);
    await createDocumentOnce(reference, { ...fields, createdAt: serverTimestamp() });
    await waitForListeners(reference);
  },

  async releaseItem({ payload }, session) {
    if (payload.attachment) await releaseAttachment(session, payload.attachment);
  },
};

export const postDeletionHandler: OutboxHandler<{ postId: string }> = {
  name: "postDeletion",
  schema: z.object({ postId: z.string() }),
  async sendItem({ payload }, { backend }) {
    await waitForDocumentWrites(backend.firestore);
    await backend.callApi("deletePost", payload);
  },
};

export async function publishPost(
  session: Session,
  { photo, ...fields }: Pick<Post, "scope" | "kind" | "text"> & { photo: LocalImage | null },
): Promise<void> {
  const attachment = photo && (await retainAttachment(session, photo));
  const { id: authorId, collegeId } = session.state.getState().user;
  session.outbox.enqueueItem(postHandler, {
    id: session.services.generateId(),
    queueId: QUEUE_ID,
    payload: { ...fields, authorId, collegeId, attachment },
  });
}

export function deletePost(session: Session, postId: string): void {
  session.outbox.enqueueItem(postDeletionHandler, {
    id: session.services.generateId(),
    queueId: QUEUE_ID,
    payload: { postId },
  });
}
