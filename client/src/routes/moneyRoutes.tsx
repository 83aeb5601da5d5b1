import type { Month } from "@quadmate/common/budget/months";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import { BudgetLimitFormScreen } from "../screens/budget/BudgetLimitFormScreen";
import { ExpenseFormScreen } from "../screens/budget/ExpenseFormScreen";
import { BillFormScreen } from "../screens/splits/billForm/BillFormScreen";
import { SplitEntryScreen } from "../screens/splits/entries/SplitEntryScreen";
import { AddSplitPeopleScreen } from "../screens/splits/groups/AddSplitPeopleScreen";
import { JoinSplitGroupScreen } from "../screens/splits/groups/JoinSplitGroupScreen";
import { SplitGroupFormScreen } from "../screens/splits/groups/SplitGroupFormScreen";
import { SplitGroupSettingsScreen } from "../screens/splits/groups/SplitGroupSettingsScreen";
import { SplitInviteScreen } from "../screens/splits/groups/SplitInviteScreen";
import { SettlementFormScreen } from "../screens/splits/SettlementFormScreen";
import { SplitBalancesScreen } from "../screens/splits/SplitBalancesScreen";
import { SplitGroupScreen } from "../screens/splits/SplitGroupScreen";
import { MODAL_OPTIONS, Stack } from "./stack";

export type MoneyRouteParams = {
  /** `date` is the initial date of a new expense. */
  ExpenseForm: { expenseId?: string; date?: LocalDate } | undefined;
  BudgetLimitForm: { month: Month };
  SplitGroupForm: undefined;
  JoinSplitGroup: undefined;
  SplitGroup: { groupId: string };
  SplitBalances: { groupId: string };
  SplitGroupSettings: { groupId: string };
  AddSplitPeople: { groupId: string };
  SplitInvite: { groupId: string };
  SplitEntry: { groupId: string; entryId: string };
  BillForm: { groupId: string; billId?: string };
  SettlementForm: { groupId: string; fromId: string; toId: string };
};

export const moneyRoutes = (
  <>
    <Stack.Screen name="JoinSplitGroup" component={JoinSplitGroupScreen} />
    <Stack.Screen name="SplitGroup" component={SplitGroupScreen} />
    <Stack.Screen name="SplitBalances" component={SplitBalancesScreen} />
    <Stack.Screen name="SplitGroupSettings" component={SplitGroupSettingsScreen} />
    <Stack.Screen name="AddSplitPeople" component={AddSplitPeopleScreen} />
    <Stack.Screen name="SplitInvite" component={SplitInviteScreen} />
    <Stack.Screen name="SplitEntry" component={SplitEntryScreen} />
    <Stack.Group screenOptions={MODAL_OPTIONS}>
      <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
      <Stack.Screen name="BudgetLimitForm" component={BudgetLimitFormScreen} />
      <Stack.Screen name="SplitGroupForm" component={SplitGroupFormScreen} />
      <Stack.Screen name="BillForm" component={BillFormScreen} />
      <Stack.Screen name="SettlementForm" component={SettlementFormScreen} />
    </Stack.Group>
  </>
);
