import { ApiError } from "@quadmate/common/api/ApiError";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import { isConversationHidden, isSenderHidden } from "@quadmate/common/chats/chatVisibility";
import { replaceReaction } from "@quadmate/common/chats/message";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { enforceRateLimit } from "../security/rateLimits";
import {
  getMessageReference,
  parseMessage,
  requireMembership,
  toMessageUpdate,
} from "./chatDocuments";

const REACTION_LIMIT = { name: "reactions", maxCount: 60, windowMs: MINUTE_MS };

export async function setReaction(
  { emoji, ...key }: ParsedRequests["setReaction"],
  { user, now }: UserContext,
): Promise<void> {
  const conversation = await requireMembership(key.conversationId, user.id);
  const hiddenUserIds = new Set(user.hiddenUserIds);
  if (isConversationHidden(conversation, hiddenUserIds)) {
    throw new ApiError("notChatMember", `a block hides conversationId ${conversation.id}`);
  }
  await enforceRateLimit(REACTION_LIMIT, user.id, now);

  const reference = getMessageReference(key);
  await firestore.runTransaction(async (transaction) => {
    const message = parseMessage(await transaction.get(reference));
    if (!message || message.removed || isSenderHidden(message, hiddenUserIds)) {
      throw new ApiError("messageUnavailable", `messageId ${key.messageId} is missing or hidden`);
    }
    const reactions = replaceReaction(message.reactions, user.id, emoji);
    const reactorIds = reactions.map(({ userId }) => userId);
    transaction.update(reference, toMessageUpdate({ reactions, reactorIds }));
  });
}
