import { groupBy } from "../collections/groupBy";
import { getMatchKey } from "../imports/importedSubject";
import type { ImportTarget } from "../imports/importTarget";
import { suggestColorIndex, suggestSubjectIcon } from "../timetable/subjectAppearance";
import { SUBJECT_COLOR_COUNT, type Subject } from "../timetable/timetableRecords";
import type { CalendarSelection } from "./calendarSelection";
import { getGroupId, type ClassGroup } from "./groupOccurrences";

/** The groups that become one subject. */
export interface SubjectDraft extends Pick<Subject, "name" | "colorIndex" | "iconName"> {
  groups: ClassGroup[];
  /** The groups with at least one selected series. */
  selectedGroups: ClassGroup[];
  /** The subject that the import updates. */
  storedSubject: Subject | undefined;
}

/** Returns the subject that an earlier import put each group into, by group id. */
export function findImportedSubjects({ subjects, slots }: ImportTarget) {
  const subjectsById = new Map(subjects.map((subject) => [subject.id, subject]));
  return new Map(
    slots.map((slot) => [getGroupId(slot.seriesId), subjectsById.get(slot.subjectId)]),
  );
}

/** Goes by position while that colour is free, so that deselecting one draft recolours no other. */
function pickColorIndex(draftIndex: number, subjects: Pick<Subject, "colorIndex">[]): number {
  const colorIndex = draftIndex % SUBJECT_COLOR_COUNT;
  const isUsed = subjects.some((subject) => subject.colorIndex === colorIndex);
  return isUsed ? suggestColorIndex(subjects) : colorIndex;
}

/** A draft updates the subject of the same name, or else renames the one that holds its classes. */
export function createSubjectDrafts(
  classGroups: readonly ClassGroup[],
  { subjectNames, selectedIds }: CalendarSelection,
  target: ImportTarget,
): SubjectDraft[] {
  const getName = (group: ClassGroup) => subjectNames.get(group.id) ?? group.title;
  const groupsByKey = groupBy(classGroups, (group) => getMatchKey(getName(group)));
  const subjectsByKey = groupBy(target.subjects, (subject) => getMatchKey(subject.name));
  const importedSubjects = findImportedSubjects(target);
  const unclaimedSubjects = new Set<Subject | undefined>(
    target.subjects.filter((subject) => !groupsByKey.has(getMatchKey(subject.name))),
  );
  const coloredSubjects: Pick<Subject, "colorIndex">[] = [...target.subjects];

  return [...groupsByKey].map(([key, groups], draftIndex) => {
    const name = getName(groups[0]);
    const previousSubjects = groups.map((group) => importedSubjects.get(group.id));
    const namedSubjects: Subject[] = subjectsByKey.get(key) ?? [];
    const namedSubject =
      namedSubjects.find((subject) => previousSubjects.includes(subject)) ?? namedSubjects[0];
    const storedSubject =
      namedSubject ?? previousSubjects.find((subject) => unclaimedSubjects.has(subject));
    unclaimedSubjects.delete(storedSubject);

    const draft = {
      name: namedSubject?.name ?? name,
      colorIndex: storedSubject?.colorIndex ?? pickColorIndex(draftIndex, coloredSubjects),
      iconName: storedSubject?.iconName ?? suggestSubjectIcon(name),
      groups,
      selectedGroups: groups.filter(({ series }) => series.some(({ id }) => selectedIds.has(id))),
      storedSubject,
    };
    if (!storedSubject && draft.selectedGroups.length > 0) coloredSubjects.push(draft);
    return draft;
  });
}
