const SUNDAY = 0;
export const MONDAY = 1;
export const SATURDAY = 6;

export function isWeekend(weekday: number): boolean {
  return weekday === SATURDAY || weekday === SUNDAY;
}

/** Lists the seven weekdays in order, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
}
