import { getMessageAudience } from "@quadmate/common/chats/getMessageAudience";
import type { Message } from "@quadmate/common/chats/message";
import { attachMedia } from "../media/attachMedia";
import { removeMedia } from "../media/removeMedia";

export async function attachMessageMedia(conversationId: string, message: Message): Promise<void> {
  const { mediaUrl, senderId, kind } = message;
  if (mediaUrl === null || senderId === null) return;
  await attachMedia({
    mediaUrl,
    ownerId: senderId,
    audience: getMessageAudience(conversationId, kind),
  });
}

export async function removeMessageMedia({ mediaUrl, senderId }: Message): Promise<void> {
  if (mediaUrl === null || senderId === null) return;
  await removeMedia({ mediaUrl, ownerId: senderId });
}
