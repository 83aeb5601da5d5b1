import type { Expense } from "@quadmate/common/budget/budgetRecords";
import type { Category } from "@quadmate/common/budget/categories";
import {
  getMonthEndDate,
  getMonthStartDate,
  shiftMonth,
  toMonth,
} from "@quadmate/common/budget/months";
import {
  addDaysToDate,
  countDaysBetween,
  toLocalDate,
  type LocalDate,
} from "@quadmate/common/dates/localDate";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { recordSettlement } from "../../server/src/splits/manageEntries";
import { setCountsInBudget } from "../../server/src/splits/shareExpenses";
import { buildBudget, buildExpense } from "../fixtures/buildMoney";
import { createTestSplitGroup } from "../fixtures/createTestSplitGroup";
import type { SeedContext } from "./seedPeople";

const PAISE_PER_RUPEE = 100;

type ExpenseRow = [category: Category, rupees: number, note: string | null];

const MONTHLY_EXPENSES: ExpenseRow[] = [
  ["travel", 450, "Metro card"],
  ["food", 120, "Canteen lunch"],
  ["books", 740, "Linear Algebra Done Right"],
  ["food", 45, "Chai and samosa"],
  ["food", 380, "Biryani with Sana"],
  ["travel", 160, "Auto to the station"],
  ["food", 110, null],
  ["fun", 350, "Film night"],
  ["books", 120, "Printouts"],
  ["food", 215, "Late-night Maggi"],
  ["travel", 370, "Cab home"],
  ["fun", 250, "Open mic"],
  ["food", 160, "Cold coffee"],
  ["food", 90, "Canteen lunch"],
];

/** Returns the date at `fraction` (0 to 1) of the way from the first of its month to `endDate`. */
function getDateInMonth(endDate: LocalDate, fraction: number): LocalDate {
  const startDate = getMonthStartDate(toMonth(endDate));
  return addDaysToDate(startDate, Math.round(fraction * countDaysBetween(startDate, endDate)));
}

function buildMonthExpenses(endDate: LocalDate, extraRows: ExpenseRow[]): Expense[] {
  return [...MONTHLY_EXPENSES, ...extraRows].map(([category, rupees, note], index, rows) =>
    buildExpense({
      id: `${toMonth(endDate)}-${index}`,
      date: getDateInMonth(endDate, index / (rows.length - 1)),
      amount: rupees * PAISE_PER_RUPEE,
      category,
      note,
    }),
  );
}

/** This month is within the limit, the last was close to it, and the one before exceeded it. */
async function seedBudget({ now, people: { asha } }: SeedContext): Promise<void> {
  const today = toLocalDate(now);
  const firstMonth = shiftMonth(toMonth(today), -2);
  const expenses = [
    ...buildMonthExpenses(getMonthEndDate(firstMonth), [
      ["groceries", 2150, null],
      ["travel", 6870, "Flight home"],
    ]),
    ...buildMonthExpenses(getMonthEndDate(shiftMonth(firstMonth, 1)), [
      ["groceries", 2380, null],
      ["shopping", 3499, "Running shoes"],
      ["home", 890, "Desk lamp"],
    ]),
    ...buildMonthExpenses(today, []),
  ];
  const budget = buildBudget({ month: firstMonth, limit: 12_000 * PAISE_PER_RUPEE });
  await writeSyncedRecords(asha.id, "budgets", [budget], now);
  await writeSyncedRecords(asha.id, "expenses", expenses, now);
}

async function seedTrip({ now, people: { asha, sana, theo } }: SeedContext): Promise<void> {
  const { addBill, getParticipantId } = await createTestSplitGroup(sana, {
    name: "Goa weekend",
    members: [asha, theo],
    guestNames: ["Ravi"],
  });
  const date = addDaysToDate(toLocalDate(now), -35);
  await addBill(sana, { title: "Beach hotel", amount: 360_000, date });
  await addBill(asha, { title: "Train tickets", amount: 196_000, date });
  await addBill(theo, { title: "Seafood dinner", amount: 184_000, date: addDaysToDate(date, 1) });
  await addBill(asha, {
    title: "Scooters",
    amount: 160_000,
    payerId: getParticipantId("Ravi"),
    date: addDaysToDate(date, 2),
  });
}

async function seedFlat({ now, people: { asha, mira, jon } }: SeedContext): Promise<void> {
  const { groupId, addBill, getParticipantId } = await createTestSplitGroup(asha, {
    name: "Flat 4B",
    members: [mira, jon],
  });
  const today = toLocalDate(now);
  const settlement = {
    id: "repayment",
    fromId: getParticipantId(jon.id),
    toId: getParticipantId(asha.id),
    amount: 30_000,
    date: getDateInMonth(today, 0.4),
  };
  await setCountsInBudget({ groupId, countsInBudget: true }, { user: asha, now });
  await addBill(asha, { title: "Groceries", amount: 120_000, date: getDateInMonth(today, 0.2) });
  await recordSettlement({ groupId, settlement }, { user: jon, now: Date.now() });
  await addBill(mira, { title: "Wi-Fi", amount: 90_000, date: getDateInMonth(today, 0.6) });
  await addBill(asha, { title: "Friday pizza", amount: 96_000, date: getDateInMonth(today, 0.6) });
}

export async function seedMoney(context: SeedContext): Promise<void> {
  await seedBudget(context);
  await seedTrip(context);
  await seedFlat(context);
}
