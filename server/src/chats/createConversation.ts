import type { Conversation } from "@quadmate/common/chats/conversation";
import { GrpcStatus } from "firebase-admin/firestore";
import type { UserContext } from "../api/handlerTypes";
import { hasErrorCode } from "../database/hasErrorCode";
import { enforceRateLimit, type RateLimit } from "../security/rateLimits";
import { conversations, findConversation } from "./chatDocuments";
import { cacheMemberships } from "./membershipCache";

type NewConversation = Pick<Conversation, "id" | "type" | "name" | "ownerId" | "memberIds">;

/** Does nothing, and does not count against `limit`, if the conversation exists. */
export async function createConversation(
  { id, ...fields }: NewConversation,
  limit: RateLimit,
  { user, now }: UserContext,
): Promise<void> {
  if (await findConversation(id)) return;
  await enforceRateLimit(limit, user.id, now);
  try {
    await conversations
      .doc(id)
      .create({ ...fields, lectureKey: null, lastMessage: null, lastActivityAt: now });
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
  }
  await cacheMemberships(id);
}
