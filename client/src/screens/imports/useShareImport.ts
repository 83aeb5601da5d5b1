import { createImportedTerm, resolveImportTarget } from "@quadmate/common/imports/importTarget";
import { matchSharedSubjects } from "@quadmate/common/sharing/matchSharedSubjects";
import { planShareImport } from "@quadmate/common/sharing/planShareImport";
import { listSharedPatterns, type SharedTimetable } from "@quadmate/common/sharing/sharedTimetable";
import { useMemo, useState } from "react";
import { useToday } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";
import { updateSelectedIds, type SelectIds } from "./selectIds";

export function useShareImport(shared: SharedTimetable) {
  const timetable = useTimetable();
  const today = useToday();

  const { target, term, subjects } = useMemo(() => {
    const target = resolveImportTarget(timetable, listSharedPatterns(shared), today);
    const term = target.term ?? createImportedTerm(shared.term);
    return { target, term, subjects: matchSharedSubjects(shared.subjects, target, term.id) };
  }, [shared, timetable, today]);

  const [selectedIds, setSelectedIds] = useState(
    () => new Set(subjects.flatMap(({ series }) => series.map(({ id }) => id))),
  );
  const selectIds: SelectIds = (ids, isSelected) =>
    setSelectedIds((previousIds) => updateSelectedIds(previousIds, ids, isSelected));

  const changes = planShareImport(subjects, selectedIds, target, term);
  return { target, subjects, selectedIds, selectIds, changes };
}
