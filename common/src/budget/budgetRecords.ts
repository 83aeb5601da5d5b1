import { z } from "zod";
import {
  createTextSchema,
  currencySchema,
  idSchema,
  localDateSchema,
  monthSchema,
} from "../validation/fieldSchemas";

/** Its id is its month. */
export const budgetSchema = z.object({
  id: idSchema,
  month: monthSchema,
  limit: z.int().positive(),
  currency: currencySchema,
});
export type Budget = z.infer<typeof budgetSchema>;

export const expenseSchema = z.object({
  id: idSchema,
  month: monthSchema,
  date: localDateSchema,
  amount: z.int().positive(),
  currency: currencySchema,
  category: createTextSchema(40),
  note: createTextSchema(120).nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;
