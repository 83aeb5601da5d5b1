import type { OperationResponse, ParsedRequests } from "@quadmate/common/api/operations";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { RequestContext } from "../api/handlerTypes";
import { enforceRateLimit } from "../security/rateLimits";
import { findUser } from "../users/userDocuments";

const CLOSURE_LOOKUP_LIMIT = { name: "closureLookups", maxCount: 600, windowMs: 10 * MINUTE_MS };

/**
 * Answers a device whose token is revoked, so it needs none. A ban is disclosed only with the
 * account's exact `createdAt`, which other students cannot read.
 */
export async function findAccountClosure(
  { userId, createdAt }: ParsedRequests["findAccountClosure"],
  { now, ipAddress }: RequestContext,
): Promise<OperationResponse<"findAccountClosure">> {
  await enforceRateLimit(CLOSURE_LOOKUP_LIMIT, ipAddress, now);
  const user = await findUser(userId);
  if (!user || user.status === "deleted") return "deleted";
  return user.status === "banned" && user.createdAt === createdAt ? "banned" : null;
}
