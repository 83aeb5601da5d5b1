import { groupBy } from "../collections/groupBy";
import { getMatchKey } from "../imports/importedSubject";
import type { ImportTarget } from "../imports/importTarget";
import { suggestColorIndex, suggestSubjectIcon } from "../timetable/subjectAppearance";
import type { Subject } from "../timetable/timetableRecords";
import { getGroupId, type ClassGroup } from "./groupOccurrences";

/** The groups that become one subject. */
export interface SubjectDraft extends Pick<Subject, "name" | "colorIndex" | "iconName"> {
  groups: ClassGroup[];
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

/** A draft updates the subject of the same name, or else renames the one that holds its classes. */
export function createSubjectDrafts(
  classGroups: readonly ClassGroup[],
  subjectNames: ReadonlyMap<string, string>,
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

  return [...groupsByKey].map(([key, groups]) => {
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
      colorIndex: storedSubject?.colorIndex ?? suggestColorIndex(coloredSubjects),
      iconName: storedSubject?.iconName ?? suggestSubjectIcon(name),
      groups,
      storedSubject,
    };
    if (!storedSubject) coloredSubjects.push(draft);
    return draft;
  });
}
