import { z } from "zod";
import type { OperationTable } from "../api/operationTypes";
import { shortCodeSchema } from "../codes/shortCode";
import { CURRENCIES } from "../money/currencies";
import { currencySchema, idSchema, instantSchema } from "../validation/fieldSchemas";
import { billInputSchema, settlementInputSchema } from "./splitEntry";
import { groupNameSchema, guestNameSchema, MAX_PARTICIPANT_COUNT } from "./splitGroup";

const groupRequestSchema = z.object({ groupId: idSchema });

export const splitOperations = {
  createSplitGroup: {
    request: groupRequestSchema.extend({
      name: groupNameSchema,
      currency: currencySchema.refine((code) => code in CURRENCIES, "expected an ISO 4217 code"),
    }),
    response: z.void(),
  },
  renameSplitGroup: {
    request: groupRequestSchema.extend({ name: groupNameSchema }),
    response: z.void(),
  },
  addSplitParticipants: {
    request: groupRequestSchema.extend({
      userIds: z.array(idSchema).max(MAX_PARTICIPANT_COUNT),
      guestNames: z.array(guestNameSchema).max(MAX_PARTICIPANT_COUNT),
    }),
    response: z.void(),
  },
  removeSplitParticipant: {
    request: groupRequestSchema.extend({ participantId: idSchema }),
    response: z.void(),
  },
  setCountsInBudget: {
    request: groupRequestSchema.extend({ countsInBudget: z.boolean() }),
    response: z.void(),
  },
  createSplitInvite: {
    request: groupRequestSchema,
    response: z.object({ code: z.string(), expiresAt: instantSchema }),
  },
  previewSplitInvite: {
    request: z.object({ code: shortCodeSchema }),
    response: z.object({
      name: z.string(),
      currency: currencySchema,
      participantCount: z.int(),
      isMember: z.boolean(),
      guests: z.array(z.object({ id: idSchema, guestName: z.string() })),
    }),
  },
  joinSplitGroup: {
    request: z.object({ code: shortCodeSchema, guestId: idSchema.nullable() }),
    response: groupRequestSchema,
  },
  saveBill: { request: groupRequestSchema.extend({ bill: billInputSchema }), response: z.void() },
  recordSettlement: {
    request: groupRequestSchema.extend({ settlement: settlementInputSchema }),
    response: z.void(),
  },
  deleteSplitEntry: {
    request: groupRequestSchema.extend({ entryId: idSchema }),
    response: z.void(),
  },
} satisfies OperationTable;
