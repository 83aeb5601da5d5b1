import { applyEntryKinds, type CalendarTarget } from "@quadmate/common/calendar/calendarSelection";
import type { EntryKind } from "@quadmate/common/calendar/classifyOccurrence";
import { createSubjectDrafts } from "@quadmate/common/calendar/createSubjectDrafts";
import { createEntryMatcher } from "@quadmate/common/calendar/entryLog";
import {
  getClassDates,
  listPatterns,
  type CalendarContents,
  type ClassGroup,
} from "@quadmate/common/calendar/groupOccurrences";
import { planCalendarImport } from "@quadmate/common/calendar/planCalendarImport";
import { suggestSelection } from "@quadmate/common/calendar/suggestSelection";
import { createImportedTerm, resolveImportTarget } from "@quadmate/common/imports/importTarget";
import { useMemo, useState } from "react";
import { useToday } from "../../hooks/useNow";
import { useProposeTerm } from "../../hooks/useProposeTerm";
import { useRecords } from "../../hooks/useRecords";
import { useTimetable } from "../../hooks/useTimetable";
import { useSession } from "../../providers/SessionProvider";
import { updateSelectedIds } from "./selectIds";

function useCalendarTarget({ classGroups }: CalendarContents): CalendarTarget {
  const { records } = useSession();
  const timetable = useTimetable();
  const today = useToday();
  const marks = useRecords("attendanceMarks");
  const tasks = useRecords("tasks");
  const settings = useRecords("settings");

  return useMemo(
    () => ({
      ...resolveImportTarget(timetable, listPatterns(classGroups), today),
      holidays: timetable.holidays,
      today,
      marks,
      tasks,
      settings,
      isDeleted: (name, id) => records.isDeleted(name, id),
    }),
    [classGroups, marks, records, settings, tasks, timetable, today],
  );
}

export function useCalendarImport(contents: CalendarContents) {
  const target = useCalendarTarget(contents);
  const proposeTerm = useProposeTerm();
  const [initialSelection] = useState(() => suggestSelection(contents, target));
  const [selection, setSelection] = useState(initialSelection);
  const { selectedIds, subjectNames, entryKinds } = selection;

  const drafts = useMemo(
    () => createSubjectDrafts(contents.classGroups, selection, target),
    [contents, selection, target],
  );
  const entries = useMemo(() => applyEntryKinds(contents, { entryKinds }), [contents, entryKinds]);
  const classDates = useMemo(() => getClassDates(contents.classGroups), [contents]);
  const matchEntry = useMemo(
    () => createEntryMatcher(contents.entries, target),
    [contents, target],
  );

  function selectIds(ids: string[], isSelected: boolean) {
    setSelection({ ...selection, selectedIds: updateSelectedIds(selectedIds, ids, isSelected) });
  }

  function renameGroups(groups: ClassGroup[], name: string | null) {
    const nextNames = new Map(subjectNames);
    for (const { id, title } of groups) nextNames.set(id, name ?? title);
    setSelection({ ...selection, subjectNames: nextNames });
  }

  function setEntryKind(id: string, kind: EntryKind) {
    setSelection({
      subjectNames,
      selectedIds: updateSelectedIds(selectedIds, [id], true),
      entryKinds: new Map(entryKinds).set(id, kind),
    });
  }

  function planChanges() {
    return planCalendarImport(contents, selection, target, (range) =>
      createImportedTerm(proposeTerm(range)),
    );
  }

  const isDirty = selection !== initialSelection;
  return {
    target,
    drafts,
    entries,
    classDates,
    matchEntry,
    selectedIds,
    isDirty,
    selectIds,
    renameGroups,
    setEntryKind,
    planChanges,
  };
}

export type CalendarImport = ReturnType<typeof useCalendarImport>;
