import type { ClassDetails } from "@quadmate/common/timetable/classTime";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../components/text/joinDetails";
import { useLocale } from "../providers/LocaleProvider";

/** Prevents a line break, so that a room such as B-104 stays whole. */
const WORD_JOINER = "\u2060";

export function useDescribeClass() {
  const { t } = useTranslation("timetable");
  const { formatTimeRange } = useLocale();

  /** "2:00 – 4:00 pm · Lab 3 · Counts as 2" */
  return function describeClass({ start, end, room, attendanceWeight }: ClassDetails): string {
    return joinDetails(
      formatTimeRange(start, end),
      room?.replaceAll("-", `-${WORD_JOINER}`),
      attendanceWeight > 1 && t("fields.weightValue", { count: attendanceWeight }),
    );
  };
}
