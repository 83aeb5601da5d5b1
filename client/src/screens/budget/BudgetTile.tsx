export function BudgetTile() {
  return null;
}
