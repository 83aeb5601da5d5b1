import { randomUUID } from "node:crypto";
import { ApiError } from "@quadmate/common/api/ApiError";
import type { OperationResponse, ParsedRequests } from "@quadmate/common/api/operations";
import { DAY_MS } from "@quadmate/common/dates/durations";
import {
  addParticipant,
  claimGuest,
  listClaimableGuests,
} from "@quadmate/common/splits/editParticipants";
import { listCurrentParticipants, type SplitGroup } from "@quadmate/common/splits/splitGroup";
import type { Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import type { UserContext } from "../api/handlerTypes";
import { deleteQueryResults } from "../database/deleteQueryResults";
import { firestore } from "../database/firebaseAdmin";
import { generateShortCode } from "../security/generateShortCode";
import { enforceRateLimit } from "../security/rateLimits";
import { parseGroup, requireMembership, splitGroups, splitInvites } from "./splitDocuments";
import { enforceGroupCountLimit, GROUP_CHANGE_LIMIT, INVITE_LOOKUP_LIMIT } from "./splitLimits";

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** `splitInvites/{code}`. `inviterId` is a participant id. */
export const inviteSchema = z.object({
  groupId: z.string(),
  inviterId: z.string(),
  expiresAt: z.number(),
});

/** Returns the caller's code for the group, or a new one if it has less than a day left. */
export async function createSplitInvite(
  { groupId }: ParsedRequests["createSplitInvite"],
  { user, now }: UserContext,
): Promise<OperationResponse<"createSplitInvite">> {
  const { caller } = requireMembership(await splitGroups.doc(groupId).get(), user.id);
  const { docs } = await splitInvites.where("inviterId", "==", caller.id).get();
  const currentInvite = docs
    .map((snapshot) => ({
      code: snapshot.id,
      expiresAt: inviteSchema.parse(snapshot.data()).expiresAt,
    }))
    .find(({ expiresAt }) => expiresAt > now + DAY_MS);
  if (currentInvite) return currentInvite;

  await enforceRateLimit(GROUP_CHANGE_LIMIT, user.id, now);
  const code = generateShortCode();
  const expiresAt = now + INVITE_LIFETIME_MS;
  await splitInvites.doc(code).create({ groupId, inviterId: caller.id, expiresAt });
  return { code, expiresAt };
}

function createInviteError(): ApiError {
  return new ApiError("splitInviteNotFound", "code matches no invite that the caller can use");
}

/** A code from across a block is refused like an unknown one, so that it reveals no block. */
async function readInvitedGroup(
  transaction: Transaction,
  code: string,
  { user, now }: UserContext,
): Promise<SplitGroup> {
  const inviteSnapshot = await transaction.get(splitInvites.doc(code));
  const invite = inviteSchema.optional().parse(inviteSnapshot.data());
  if (!invite || invite.expiresAt <= now) throw createInviteError();

  const group = parseGroup(await transaction.get(splitGroups.doc(invite.groupId)));
  const inviter = group?.participants.find(({ id }) => id === invite.inviterId);
  if (!group || !inviter?.userId || inviter.hasLeft) throw createInviteError();
  if (user.hiddenUserIds.includes(inviter.userId)) throw createInviteError();
  return group;
}

export async function previewSplitInvite(
  { code }: ParsedRequests["previewSplitInvite"],
  context: UserContext,
): Promise<OperationResponse<"previewSplitInvite">> {
  const { user, now } = context;
  await enforceRateLimit(INVITE_LOOKUP_LIMIT, user.id, now);
  const group = await firestore.runTransaction(
    (transaction) => readInvitedGroup(transaction, code, context),
    { readOnly: true },
  );
  return {
    name: group.name,
    currency: group.currency,
    participantCount: listCurrentParticipants(group).length,
    isMember: group.memberIds.includes(user.id),
    guests: listClaimableGuests(group, user.id),
  };
}

/** With a `guestId`, the caller takes over that guest's bills and balance. */
export async function joinSplitGroup(
  { code, guestId }: ParsedRequests["joinSplitGroup"],
  context: UserContext,
): Promise<OperationResponse<"joinSplitGroup">> {
  const { user, now } = context;
  await enforceRateLimit(INVITE_LOOKUP_LIMIT, user.id, now);
  await enforceGroupCountLimit([user.id]);

  return firestore.runTransaction(async (transaction) => {
    const group = await readInvitedGroup(transaction, code, context);
    if (!group.memberIds.includes(user.id)) {
      const joinedGroup = guestId
        ? claimGuest(group, guestId, user.id)
        : addParticipant(group, { id: randomUUID(), userId: user.id, guestName: null });
      transaction.set(splitGroups.doc(group.id), { ...joinedGroup, updatedAt: now });
    }
    return { groupId: group.id };
  });
}

export function purgeExpiredSplitInvites(now: number): Promise<void> {
  return deleteQueryResults(splitInvites.where("expiresAt", "<=", now));
}
