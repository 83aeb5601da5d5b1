import { isDateInRange, listRangeDates } from "../dates/dateRanges";
import type { DateRange, LocalDate } from "../dates/localDate";
import type { Holiday } from "../timetable/timetableRecords";
import Holidays, { type Holiday as CalendarEntry } from "./holidayParser";

// The parser is slow to evaluate: load this module with `import()`, on first use.

/** A country, state or region. `code` joins the levels with dots, as in `DE.BY.A`. */
export interface HolidayArea {
  code: string;
  name: string;
}

const LANGUAGE = "en";

/** `rules` is the data of date-holidays. */
export function createHolidayLibrary(rules: unknown) {
  return {
    listAreas: (parentCode: string | null) => listAreas(rules, parentCode),
    listPublicHolidays: (areaCode: string, range: DateRange) =>
      listPublicHolidays(rules, areaCode, range),
  };
}

/** Lists the subdivisions of `parentCode` by name, or the countries if it is null. */
function listAreas(rules: unknown, parentCode: string | null): HolidayArea[] {
  const parentParts = parentCode?.split(".") ?? [];
  return Object.entries(queryAreaNames(rules, parentParts) ?? {})
    .map(([code, name]) => ({ code: [...parentParts, code].join("."), name }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

function queryAreaNames(
  rules: unknown,
  [country, state, region]: string[],
): Record<string, string> | undefined {
  const calendar = new Holidays(rules);
  if (country === undefined) return calendar.getCountries(LANGUAGE);
  if (state === undefined) return calendar.getStates(country, LANGUAGE);
  return region === undefined ? calendar.getRegions(country, state, LANGUAGE) : undefined;
}

/** Lists one holiday for each day of `range` that is a public holiday in the area. */
function listPublicHolidays(rules: unknown, areaCode: string, range: DateRange): Holiday[] {
  const [country = "", state, region] = areaCode.split(".");
  const calendar = new Holidays(
    rules,
    { country, state, region },
    { types: ["public"], timezone: "UTC" },
  );
  // A holiday of several days can begin in the previous year.
  const firstYear = Number(range.startDate.slice(0, 4)) - 1;
  const lastYear = Number(range.endDate.slice(0, 4));

  const holidaysByDate = new Map<LocalDate, Holiday>();
  for (let year = firstYear; year <= lastYear; year++) {
    for (const entry of calendar.getHolidays(year, LANGUAGE)) {
      for (const date of listFullDays(entry)) {
        holidaysByDate.set(date, { id: date, date, name: entry.name });
      }
    }
  }
  return [...holidaysByDate.values()]
    .filter(({ date }) => isDateInRange(date, range))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
}

/** A day counts when the holiday spans its noon, which leaves out eves and half days. */
function listFullDays({ start, end }: CalendarEntry): LocalDate[] {
  const startDate = start.toISOString().slice(0, 10);
  const endDate = end.toISOString().slice(0, 10);
  return listRangeDates({ startDate, endDate }).filter((date) => {
    const noon = new Date(`${date}T12:00:00Z`);
    return start < noon && noon < end;
  });
}
