import { countRangeDays } from "@quadmate/common/dates/dateRanges";
import { localDateSchema } from "@quadmate/common/validation/fieldSchemas";
import { z } from "zod";
import { i18n } from "../../../translations/i18n";

export function createDateRangeSchema(maxDayCount: number, tooLongMessage: string) {
  return z
    .object({ startDate: localDateSchema, endDate: localDateSchema })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ["endDate"],
      error: i18n.t("timetable:dateRange.endsBeforeStart"),
    })
    .refine((range) => countRangeDays(range) <= maxDayCount, {
      path: ["endDate"],
      error: tooLongMessage,
    });
}
