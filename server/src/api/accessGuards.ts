import { ApiError } from "@quadmate/common/api/ApiError";
import { isSuspended, type User } from "@quadmate/common/users/user";
import { findUser } from "../users/userDocuments";
import type { AuthenticatedContext, Handler, UserContext } from "./handlerTypes";

/** `member` includes suspended users; `active` and `moderator` do not. */
export type AccessLevel = "member" | "active" | "moderator";

/** Reads status and role from the user document, so that a ban applies before the token expires. */
export async function authorizeUser(
  userId: string,
  accessLevel: AccessLevel,
  now: number,
): Promise<User> {
  const user = await findUser(userId);
  if (!user || user.status === "deleted") {
    throw new ApiError("accountMissing", "the caller has no user document");
  }
  if (user.status === "banned") {
    throw new ApiError("banned", "the caller's status is banned");
  }
  if (accessLevel !== "member" && isSuspended(user, now)) {
    throw new ApiError("suspended", `accessLevel ${accessLevel} excludes status suspended`);
  }
  if (accessLevel === "moderator" && user.role !== "moderator") {
    throw new ApiError("forbidden", `role is ${user.role}, expected moderator`);
  }
  return user;
}

/** For callers that are signed in and may not have a user document yet. */
export function requireAuthentication<Request, Response>(
  handler: Handler<Request, Response, AuthenticatedContext>,
): Handler<Request, Response> {
  return async (request, { token, ...context }) => {
    if (!token) throw new ApiError("unauthenticated", "the request has no ID token");
    return handler(request, { ...context, token });
  };
}

export function requireUser<Request, Response>(
  accessLevel: AccessLevel,
  handler: Handler<Request, Response, UserContext>,
): Handler<Request, Response> {
  return requireAuthentication(async (request, { token, now }) =>
    handler(request, { now, user: await authorizeUser(token.uid, accessLevel, now) }),
  );
}
