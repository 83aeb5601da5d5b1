import { getWeekday, getWeekStartDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { toClassTime } from "@quadmate/common/timetable/classTime";
import {
  DEFAULT_CLASS_DETAILS,
  suggestNextTimeRange,
  suggestTimeRange,
} from "@quadmate/common/timetable/entrySuggestions";
import { listRegularSlots } from "@quadmate/common/timetable/regularSlots";
import { suggestColorIndex } from "@quadmate/common/timetable/subjectAppearance";
import type { SubjectTime } from "@quadmate/common/timetable/subjectTimes";
import {
  DEFAULT_TARGET_PCT,
  type ClassSlot,
  type Subject,
  type Term,
} from "@quadmate/common/timetable/timetableRecords";
import { useTimetable } from "../../../hooks/useTimetable";
import { useLocale } from "../../../providers/LocaleProvider";
import { useSession } from "../../../providers/SessionProvider";
import type { SubjectFormValues } from "./subjectFormSchema";

export interface GridCell {
  date: LocalDate;
  hour: number;
}

/** Builds the values that the subject form starts with. */
export function useSubjectDefaults(term: Term) {
  const { records } = useSession();
  const { firstWeekday } = useLocale();
  const { slots } = useTimetable();

  function getEditValues(subject: Subject, subjectSlots: ClassSlot[]): SubjectFormValues {
    const { name, code, section, targetPct, colorIndex, iconName } = subject;
    const times = subjectSlots.map((slot) => ({
      ...toClassTime(slot, firstWeekday),
      seriesId: slot.seriesId,
    }));
    return {
      name,
      code: code ?? "",
      section: section ?? "",
      targetPct,
      colorIndex,
      iconName,
      times,
    };
  }

  function getNewValues(times: SubjectTime[]): SubjectFormValues {
    const subjects = records.listGroup("subjects", term.id);
    return {
      name: "",
      code: "",
      section: "",
      // A college usually sets one target for all subjects.
      targetPct: subjects.at(-1)?.targetPct ?? DEFAULT_TARGET_PCT,
      colorIndex: suggestColorIndex(subjects),
      iconName: null,
      times,
    };
  }

  function getCellTime({ date, hour }: GridCell): SubjectTime {
    return {
      ...DEFAULT_CLASS_DETAILS,
      ...suggestTimeRange(hour, slots, listRegularSlots(slots, date)),
      seriesId: null,
      weekday: getWeekday(date),
      intervalWeeks: 1,
      anchorDate: getWeekStartDate(date, firstWeekday),
    };
  }

  function getNextTime(previous: SubjectTime): SubjectTime {
    return {
      ...previous,
      ...DEFAULT_CLASS_DETAILS,
      ...suggestNextTimeRange(previous, slots),
      intervalWeeks: 1,
    };
  }

  return { getEditValues, getNewValues, getCellTime, getNextTime };
}
