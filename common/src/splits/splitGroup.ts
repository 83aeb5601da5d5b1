import { z } from "zod";
import {
  createTextSchema,
  currencySchema,
  idSchema,
  instantSchema,
} from "../validation/fieldSchemas";

export const MAX_GROUP_NAME_LENGTH = 60;
const MAX_GUEST_NAME_LENGTH = 40;
/** People in a group at one time. */
export const MAX_PARTICIPANT_COUNT = 50;
/** Groups that one user belongs to. */
export const MAX_GROUP_COUNT = 100;

export const groupNameSchema = createTextSchema(MAX_GROUP_NAME_LENGTH);
export const guestNameSchema = createTextSchema(MAX_GUEST_NAME_LENGTH);

/** A member has a `userId`, a guest has a `guestName`, and a deleted account has neither. */
const participantSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  guestName: guestNameSchema.nullable(),
  /** Someone who left or was removed stays listed, because earlier entries refer to them. */
  hasLeft: z.boolean(),
  countsInBudget: z.boolean(),
});
export type Participant = z.infer<typeof participantSchema>;

const paymentSchema = z.object({ fromId: idSchema, toId: idSchema, amount: z.int().positive() });
export type Payment = z.infer<typeof paymentSchema>;
export type PaymentParties = Pick<Payment, "fromId" | "toId">;

/** Minor units by participant id. A positive balance is owed money; a missing one is zero. */
export type Balances = Record<string, number>;

/** `splitGroups/{id}`, readable by its members and written by the server. */
export const splitGroupSchema = z.object({
  id: idSchema,
  name: groupNameSchema,
  currency: currencySchema,
  participants: z.array(participantSchema),
  /** The user ids in `participants`, for rules and queries. */
  memberIds: z.array(idSchema),
  formerMemberIds: z.array(idSchema),
  balances: z.record(idSchema, z.int()),
  suggestions: z.array(paymentSchema),
  updatedAt: instantSchema,
});
export type SplitGroup = z.infer<typeof splitGroupSchema>;

export function createEmptyGroup(
  fields: Pick<SplitGroup, "id" | "name" | "currency">,
  now: number,
): SplitGroup {
  return {
    ...fields,
    participants: [],
    memberIds: [],
    formerMemberIds: [],
    balances: {},
    suggestions: [],
    updatedAt: now,
  };
}

export function findUserParticipant(group: SplitGroup, userId: string): Participant | undefined {
  return group.participants.find((participant) => participant.userId === userId);
}

export function getBalance(group: SplitGroup, participantId: string): number {
  return group.balances[participantId] ?? 0;
}

export function getUserBalance(group: SplitGroup, userId: string): number {
  const participant = findUserParticipant(group, userId);
  return participant ? getBalance(group, participant.id) : 0;
}

export function findSuggestion(group: SplitGroup, parties: PaymentParties): Payment | undefined {
  return group.suggestions.find(
    ({ fromId, toId }) => fromId === parties.fromId && toId === parties.toId,
  );
}

export function isDeletedAccount(participant: Participant): boolean {
  return participant.userId === null && participant.guestName === null;
}

/** Excludes those who left, and deleted accounts once they are settled up. */
export function listCurrentParticipants(group: SplitGroup): Participant[] {
  return group.participants.filter((participant) =>
    isDeletedAccount(participant) ? getBalance(group, participant.id) !== 0 : !participant.hasLeft,
  );
}
