import { ApiError } from "@quadmate/common/api/ApiError";
import type { OperationResponse, ParsedRequests } from "@quadmate/common/api/operations";
import { MAX_GROUP_SIZE, type Conversation } from "@quadmate/common/chats/conversation";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { requireInvitableUsers } from "../people/requireInvitableUsers";
import { createKeyedHash } from "../security/createKeyedHash";
import { enforceRateLimit } from "../security/rateLimits";
import { conversations, findConversation, parseConversation } from "./chatDocuments";
import { createConversation } from "./createConversation";
import { cacheMemberships } from "./membershipCache";
import { removeMember } from "./removeMember";

export const NEW_GROUP_LIMIT = { name: "newGroupChats", maxCount: 10, windowMs: HOUR_MS };
const GROUP_EDIT_LIMIT = { name: "groupChatEdits", maxCount: 60, windowMs: HOUR_MS };

function requireOwnership(conversation: Conversation | null, userId: string): Conversation {
  if (conversation?.ownerId !== userId) {
    throw new ApiError("notGroupChatOwner", "the caller is not the conversation's ownerId");
  }
  return conversation;
}

export async function createGroupChat(
  { requestId, name, userIds }: ParsedRequests["createGroupChat"],
  context: UserContext,
): Promise<OperationResponse<"createGroupChat">> {
  const { user } = context;
  await requireInvitableUsers(user, userIds);

  // Derived on the server, so that a caller cannot claim the id of a lecture or a DM.
  const id = createKeyedHash("groupChat", `${user.id}:${requestId}`);
  const memberIds = [...new Set([user.id, ...userIds])];
  await createConversation(
    { id, type: "group", name, ownerId: user.id, memberIds },
    NEW_GROUP_LIMIT,
    context,
  );
  return { conversationId: id };
}

export async function renameGroupChat(
  { conversationId, name }: ParsedRequests["renameGroupChat"],
  { user, now }: UserContext,
): Promise<void> {
  requireOwnership(await findConversation(conversationId), user.id);
  await enforceRateLimit(GROUP_EDIT_LIMIT, user.id, now);
  await conversations.doc(conversationId).update({ name });
}

export async function addGroupChatMembers(
  { conversationId, userIds }: ParsedRequests["addGroupChatMembers"],
  { user, now }: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_EDIT_LIMIT, user.id, now);
  await requireInvitableUsers(user, userIds);

  const reference = conversations.doc(conversationId);
  await firestore.runTransaction(async (transaction) => {
    const group = requireOwnership(parseConversation(await transaction.get(reference)), user.id);
    const memberIds = [...new Set([...group.memberIds, ...userIds])];
    if (memberIds.length > MAX_GROUP_SIZE) {
      throw new ApiError(
        "groupChatFull",
        `member count ${memberIds.length} exceeds MAX_GROUP_SIZE ${MAX_GROUP_SIZE}`,
        { limit: MAX_GROUP_SIZE },
      );
    }
    transaction.update(reference, { memberIds });
  });
  await cacheMemberships(conversationId);
}

export async function removeGroupChatMember(
  { conversationId, userId }: ParsedRequests["removeGroupChatMember"],
  { user }: UserContext,
): Promise<void> {
  requireOwnership(await findConversation(conversationId), user.id);
  await removeMember(conversationId, userId);
}

export async function leaveGroupChat(
  { conversationId }: ParsedRequests["leaveGroupChat"],
  { user }: UserContext,
): Promise<void> {
  const conversation = await findConversation(conversationId);
  if (conversation?.type !== "group") {
    throw new ApiError("notFound", `conversationId ${conversationId} is not a group`);
  }
  await removeMember(conversationId, user.id);
}
