import { z } from "zod";
import { categorySchema } from "../budget/categories";
import { amountSchema } from "../money/amount";
import {
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from "../validation/fieldSchemas";
import { MAX_PARTICIPANT_COUNT } from "./splitGroup";

const MAX_BILL_TITLE_LENGTH = 80;
export const MAX_SHARE_WEIGHT = 99;

function createPartsSchema<Part extends { participantId: string }>(
  partSchema: z.ZodType<Part, Part>,
) {
  return z
    .array(partSchema)
    .min(1)
    .max(MAX_PARTICIPANT_COUNT)
    .refine(
      (parts) => new Set(parts.map((part) => part.participantId)).size === parts.length,
      "participantId must be unique",
    );
}

const partSchema = z.object({ participantId: idSchema });

/** How a bill is divided, as its creator entered it. */
const splitSchema = z.discriminatedUnion("method", [
  z.object({ method: z.literal("equal"), parts: createPartsSchema(partSchema) }),
  z.object({
    method: z.literal("exact"),
    parts: createPartsSchema(partSchema.extend({ amount: amountSchema })),
  }),
  z.object({
    method: z.literal("weighted"),
    parts: createPartsSchema(partSchema.extend({ weight: z.int().min(1).max(MAX_SHARE_WEIGHT) })),
  }),
]);
export type Split = z.infer<typeof splitSchema>;
export type SplitMethod = Split["method"];

const shareSchema = partSchema.extend({ amount: z.int().nonnegative() });
export type Share = z.infer<typeof shareSchema>;

export const billInputSchema = z.object({
  id: idSchema,
  title: createTextSchema(MAX_BILL_TITLE_LENGTH),
  category: categorySchema,
  payerId: idSchema,
  amount: amountSchema,
  date: localDateSchema,
  split: splitSchema,
  /** Set by the creator's device. The server keeps the version with the highest value. */
  updatedAt: instantSchema,
});
export type BillInput = z.infer<typeof billInputSchema>;

export const settlementInputSchema = z
  .object({
    id: idSchema,
    fromId: idSchema,
    toId: idSchema,
    amount: amountSchema,
    date: localDateSchema,
  })
  .refine(({ fromId, toId }) => fromId !== toId, "fromId must differ from toId");
export type SettlementInput = z.infer<typeof settlementInputSchema>;

/** `creatorId` is a participant id, so an entry holds no user id. */
const creationFields = { creatorId: idSchema, createdAt: instantSchema };

const billSchema = z.object({
  ...billInputSchema.shape,
  ...creationFields,
  kind: z.literal("bill"),
  shares: z.array(shareSchema),
});
export type Bill = z.infer<typeof billSchema>;

const settlementSchema = z.object({
  ...settlementInputSchema.shape,
  ...creationFields,
  kind: z.literal("settlement"),
});
export type Settlement = z.infer<typeof settlementSchema>;

/** `splitGroups/{groupId}/entries/{id}`, readable by the members and written by the server. */
export const splitEntrySchema = z.discriminatedUnion("kind", [billSchema, settlementSchema]);
export type SplitEntry = z.infer<typeof splitEntrySchema>;

export function getShareAmount(shares: readonly Share[], participantId: string): number {
  return shares.find((share) => share.participantId === participantId)?.amount ?? 0;
}
