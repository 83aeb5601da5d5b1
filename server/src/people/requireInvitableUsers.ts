import { ApiError } from "@quadmate/common/api/ApiError";
import type { User } from "@quadmate/common/users/user";
import { findUser } from "../users/userDocuments";

/** Every refusal has the same reason, so that it does not reveal a block or a ban. */
async function requireInvitableUser(inviter: User, userId: string): Promise<User> {
  const user = inviter.hiddenUserIds.includes(userId) ? null : await findUser(userId);
  if (!user || user.status === "banned" || user.status === "deleted") {
    throw new ApiError("personUnavailable", `userId ${userId} is not available to the caller`);
  }
  return user;
}

/** Returns the users of `userIds` in order, unless one is hidden from `inviter`, banned or gone. */
export function requireInvitableUsers(inviter: User, userIds: readonly string[]): Promise<User[]> {
  return Promise.all(userIds.map((userId) => requireInvitableUser(inviter, userId)));
}
