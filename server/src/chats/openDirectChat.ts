import { ApiError } from "@quadmate/common/api/ApiError";
import type { OperationResponse, ParsedRequests } from "@quadmate/common/api/operations";
import { HOUR_MS } from "@quadmate/common/dates/durations";
import type { UserContext } from "../api/handlerTypes";
import { requireInvitableUsers } from "../people/requireInvitableUsers";
import { createKeyedHash } from "../security/createKeyedHash";
import { createConversation } from "./createConversation";

export const NEW_DIRECT_CHAT_LIMIT = { name: "newDirectChats", maxCount: 40, windowMs: HOUR_MS };

/** Returns the one DM between the caller and `userId`, creating it if necessary. */
export async function openDirectChat(
  { userId }: ParsedRequests["openDirectChat"],
  context: UserContext,
): Promise<OperationResponse<"openDirectChat">> {
  const { user } = context;
  if (userId === user.id) throw new ApiError("invalidRequest", "userId is the caller's own id");
  await requireInvitableUsers(user, [userId]);

  const memberIds = [user.id, userId].sort();
  // A keyed hash, so that the id reveals neither member after an account is deleted.
  const id = createKeyedHash("directChat", memberIds.join(":"));
  await createConversation(
    { id, type: "dm", name: null, ownerId: null, memberIds },
    NEW_DIRECT_CHAT_LIMIT,
    context,
  );
  return { conversationId: id };
}
