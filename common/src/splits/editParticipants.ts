import { ApiError } from "../api/ApiError";
import {
  findUserParticipant,
  getBalance,
  listCurrentParticipants,
  MAX_PARTICIPANT_COUNT,
  type Participant,
  type SplitGroup,
} from "./splitGroup";

/** Includes those who left. It bounds the size of the group's document. */
export const MAX_STORED_PARTICIPANT_COUNT = 200;

function listUserIds(participants: Participant[]): string[] {
  return participants.map(({ userId }) => userId).filter((userId) => userId !== null);
}

function setParticipants(group: SplitGroup, participants: Participant[]): SplitGroup {
  return {
    ...group,
    participants,
    memberIds: listUserIds(participants.filter(({ hasLeft }) => !hasLeft)),
    formerMemberIds: listUserIds(participants.filter(({ hasLeft }) => hasLeft)),
  };
}

export function updateParticipant(
  group: SplitGroup,
  participantId: string,
  fields: Partial<Participant>,
): SplitGroup {
  return setParticipants(
    group,
    group.participants.map((participant) =>
      participant.id === participantId ? { ...participant, ...fields } : participant,
    ),
  );
}

function assertCapacity(group: SplitGroup): void {
  if (
    listCurrentParticipants(group).length > MAX_PARTICIPANT_COUNT ||
    group.participants.length > MAX_STORED_PARTICIPANT_COUNT
  ) {
    throw new ApiError("splitGroupFull", `group ${group.id} has reached its participant limit`, {
      limit: MAX_PARTICIPANT_COUNT,
    });
  }
}

/** Adding someone again changes nothing, and someone who left returns with their history. */
export function addParticipant(
  group: SplitGroup,
  identity: Pick<Participant, "id" | "userId" | "guestName">,
): SplitGroup {
  const existing = group.participants.find(
    ({ userId, guestName }) => userId === identity.userId && guestName === identity.guestName,
  );
  if (existing && !existing.hasLeft) return group;

  const newParticipant = { ...identity, hasLeft: false, countsInBudget: false };
  const nextGroup = existing
    ? updateParticipant(group, existing.id, { hasLeft: false })
    : setParticipants(group, [...group.participants, newParticipant]);
  assertCapacity(nextGroup);
  return nextGroup;
}

/** A user who has been in the group keeps their own participant, so they can claim no guest. */
export function listClaimableGuests(group: SplitGroup, userId: string) {
  if (findUserParticipant(group, userId)) return [];
  return listCurrentParticipants(group).flatMap(({ id, guestName }) =>
    guestName === null ? [] : [{ id, guestName }],
  );
}

/** Gives a guest's bills and balance to the user that the guest stood for. */
export function claimGuest(group: SplitGroup, guestId: string, userId: string): SplitGroup {
  if (!listClaimableGuests(group, userId).some(({ id }) => id === guestId)) {
    throw new ApiError("guestUnavailable", `guestId ${guestId} is not claimable`);
  }
  return updateParticipant(group, guestId, { userId, guestName: null });
}

export function removeParticipant(group: SplitGroup, participantId: string): SplitGroup {
  if (!group.participants.some(({ id }) => id === participantId)) {
    throw new ApiError("notFound", `participantId ${participantId} is not in the group`);
  }
  const balance = getBalance(group, participantId);
  if (balance !== 0) {
    throw new ApiError("balanceNotSettled", `balance is ${balance}, expected 0`, { balance });
  }
  return updateParticipant(group, participantId, { hasLeft: true });
}

/** Unlinks a deleted account from its participant, whose balance stays. */
export function anonymizeParticipant(group: SplitGroup, userId: string): SplitGroup {
  const participant = findUserParticipant(group, userId);
  if (!participant) return group;
  return updateParticipant(group, participant.id, { userId: null, countsInBudget: false });
}
