import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useProposeTerm } from "./useProposeTerm";
import { useRecord } from "./useRecords";
import { useTimetable } from "./useTimetable";

/** Returns the term `termId`, by default the current one, or an unsaved proposal if none exists. */
export function useTerm(termId?: string): Term {
  const proposeTerm = useProposeTerm();
  const [proposedTerm] = useState(() => proposeTerm());
  const currentTerm = useTimetable().term;
  return useRecord("terms", termId) ?? currentTerm ?? proposedTerm;
}
