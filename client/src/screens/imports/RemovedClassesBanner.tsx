import { countRemovedClasses } from "@quadmate/common/calendar/countRemovedClasses";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import type { CalendarImport } from "./useCalendarImport";

export function RemovedClassesBanner({ calendarImport }: { calendarImport: CalendarImport }) {
  const { t } = useTranslation("imports");
  const { drafts, target, planChanges } = calendarImport;
  // Planning a large file is slow, and a first import removes nothing.
  if (!drafts.some((draft) => draft.storedSubject)) return null;

  const count = countRemovedClasses(planChanges(), target.slots);
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-remove-outline"
      title={t("calendar.removedClasses", { count })}
      message={t("calendar.removedClassesReason")}
    />
  );
}
