export type MoneyRouteParams = {
  ExpenseForm: { expenseId?: string } | undefined;
};

export const moneyRoutes = <></>;
