import { selectCurrentTimetable } from "@quadmate/common/timetable/selectCurrentTimetable";
import { useMemo } from "react";
import { useRecords } from "./useRecords";

export function useTimetable() {
  const terms = useRecords("terms");
  const allSubjects = useRecords("subjects");
  const allSlots = useRecords("classSlots");
  const holidays = useRecords("holidays");

  return useMemo(
    () => ({ ...selectCurrentTimetable(terms, allSubjects, allSlots), holidays }),
    [allSlots, allSubjects, holidays, terms],
  );
}

export type Timetable = ReturnType<typeof useTimetable>;
