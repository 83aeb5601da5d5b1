import { randomUUID } from "node:crypto";
import type { ParsedRequests } from "@quadmate/common/api/operations";
import { addParticipant, removeParticipant } from "@quadmate/common/splits/editParticipants";
import { createEmptyGroup, type SplitGroup } from "@quadmate/common/splits/splitGroup";
import type { UserContext } from "../api/handlerTypes";
import { firestore } from "../database/firebaseAdmin";
import { requireInvitableUsers } from "../people/requireInvitableUsers";
import { enforceRateLimit } from "../security/rateLimits";
import { deleteGroupInvites, purgeEmptyGroups } from "./purgeEmptyGroups";
import { requireMembership, splitGroups, updateGroup } from "./splitDocuments";
import { enforceGroupCountLimit, GROUP_CHANGE_LIMIT } from "./splitLimits";

function addPeople(group: SplitGroup, userIds: string[], guestNames: string[]): SplitGroup {
  return [
    ...userIds.map((userId) => ({ id: randomUUID(), userId, guestName: null })),
    ...guestNames.map((guestName) => ({ id: randomUUID(), userId: null, guestName })),
  ].reduce(addParticipant, group);
}

/** Idempotent by `groupId`. */
export async function createSplitGroup(
  { groupId, name, currency }: ParsedRequests["createSplitGroup"],
  { user, now }: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_CHANGE_LIMIT, user.id, now);
  await enforceGroupCountLimit([user.id]);

  const emptyGroup = createEmptyGroup({ id: groupId, name, currency }, now);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(splitGroups.doc(groupId));
    if (snapshot.exists) requireMembership(snapshot, user.id);
    else transaction.create(snapshot.ref, addPeople(emptyGroup, [user.id], []));
  });
}

export async function renameSplitGroup(
  { groupId, name }: ParsedRequests["renameSplitGroup"],
  context: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_CHANGE_LIMIT, context.user.id, context.now);
  await updateGroup(groupId, context, ({ group }) => ({ ...group, name }));
}

export async function addSplitParticipants(
  { groupId, userIds, guestNames }: ParsedRequests["addSplitParticipants"],
  context: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_CHANGE_LIMIT, context.user.id, context.now);
  await requireInvitableUsers(context.user, userIds);
  await enforceGroupCountLimit(userIds);
  await updateGroup(groupId, context, ({ group }) => addPeople(group, userIds, guestNames));
}

/** Also serves leaving. The group's invite codes end, so that a removed member cannot use them. */
export async function removeSplitParticipant(
  { groupId, participantId }: ParsedRequests["removeSplitParticipant"],
  context: UserContext,
): Promise<void> {
  await enforceRateLimit(GROUP_CHANGE_LIMIT, context.user.id, context.now);
  const { memberIds } = await updateGroup(groupId, context, ({ group }) =>
    removeParticipant(group, participantId),
  );
  await deleteGroupInvites(groupId);
  if (memberIds.length === 0) await purgeEmptyGroups();
}
