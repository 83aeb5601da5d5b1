import { foldText } from "../text/foldText";
import { DEFAULT_TARGET_PCT, type Subject } from "../timetable/timetableRecords";

/** Names and codes match if their keys are equal: "CS 201" and "cs-201". */
export function getMatchKey(text: string): string {
  return foldText(text).replace(/[\s_-]/g, "");
}

type PersonalField = "targetPct" | "initialAttendedCount" | "initialSkippedCount";

export function createImportedSubject(fields: Omit<Subject, PersonalField>): Subject {
  return {
    ...fields,
    targetPct: DEFAULT_TARGET_PCT,
    initialAttendedCount: 0,
    initialSkippedCount: 0,
  };
}
