export function MoneyEffects() {
  return null;
}
