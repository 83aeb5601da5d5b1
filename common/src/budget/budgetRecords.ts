import { z } from "zod";
import { amountSchema } from "../money/amount";
import { groupNameSchema } from "../splits/splitGroup";
import {
  createTextSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  monthSchema,
} from "../validation/fieldSchemas";
import { categorySchema } from "./categories";

export const MAX_NOTE_LENGTH = 120;

/** Its id is its month. */
export const budgetSchema = z.object({
  id: idSchema,
  month: monthSchema,
  limit: amountSchema,
  currency: currencySchema,
});
export type Budget = z.infer<typeof budgetSchema>;

export const expenseSchema = z.object({
  id: idSchema,
  month: monthSchema,
  date: localDateSchema,
  amount: amountSchema,
  currency: currencySchema,
  category: categorySchema,
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  /** Set on the user's share of a split bill, which the server keeps equal to the bill. */
  source: z.object({ groupId: idSchema, groupName: groupNameSchema, billId: idSchema }).nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
