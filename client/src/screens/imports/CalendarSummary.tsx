import { listEntryDates } from "@quadmate/common/calendar/planHolidays";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../components/text/joinDetails";
import { ImportSummary } from "./ImportSummary";
import type { CalendarImport } from "./useCalendarImport";

export function CalendarSummary(props: { fileName: string; calendarImport: CalendarImport }) {
  const { t } = useTranslation("imports");
  const { drafts, entries, selectedIds, target } = props.calendarImport;
  const isSelected = ({ id }: { id: string }) => selectedIds.has(id);

  const patternsBySubject = drafts.map(({ groups, colorIndex }) =>
    groups
      .flatMap(({ series }) => series.filter(isSelected))
      .flatMap(({ patterns }) => patterns.map((pattern) => ({ ...pattern, colorIndex }))),
  );
  const subjectCount = patternsBySubject.filter((patterns) => patterns.length > 0).length;
  const selectedEntries = entries.filter(isSelected);
  const holidayEntries = selectedEntries.filter(({ kind }) => kind === "holiday");
  const taskCount = selectedEntries.length - holidayEntries.length;
  const holidayCount = new Set(holidayEntries.flatMap(listEntryDates)).size;

  const [headline, ...details] = [
    subjectCount > 0 && t("preview.subjectCount", { count: subjectCount }),
    taskCount > 0 && t("calendar.taskCount", { count: taskCount }),
    holidayCount > 0 && t("calendar.holidayCount", { count: holidayCount }),
  ].filter((text) => text !== false);

  return (
    <ImportSummary
      sourceName={props.fileName}
      headline={headline ?? t("calendar.nothingSelected")}
      detail={headline ? joinDetails(...details) : t("calendar.nothingSelectedHint")}
      patterns={patternsBySubject.flat()}
      target={target}
      showsWeek={drafts.length > 0}
    />
  );
}
