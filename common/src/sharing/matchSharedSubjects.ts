import { getMatchKey } from "../imports/importedSubject";
import type { ImportTarget } from "../imports/importTarget";
import { createOverlapCheck, listMeetings } from "../imports/slotPattern";
import { deriveId } from "../records/deriveId";
import type { SlotPattern, Subject } from "../timetable/timetableRecords";
import type { SharedSubject } from "./sharedTimetable";

export interface MatchedSeries {
  id: string;
  patterns: SlotPattern[];
  /** Whether the student already has this class. */
  isStored: boolean;
}

export interface MatchedSubject extends Omit<SharedSubject, "series"> {
  /** The id of the stored subject that matches, or else the id for a new one. */
  id: string;
  isStored: boolean;
  series: MatchedSeries[];
}

type SubjectIdentity = Pick<Subject, "name" | "code">;

function haveSameCode(left: SubjectIdentity, right: SubjectIdentity): boolean {
  return !!left.code && !!right.code && getMatchKey(left.code) === getMatchKey(right.code);
}

function haveSameName(left: SubjectIdentity, right: SubjectIdentity): boolean {
  const hasCodeConflict = !!left.code && !!right.code && !haveSameCode(left, right);
  return getMatchKey(left.name) === getMatchKey(right.name) && !hasCodeConflict;
}

/** A lecture and its lab can share a code, so the code decides only if the name matches nothing. */
function findStoredSubject(
  shared: SharedSubject,
  allShared: readonly SharedSubject[],
  storedSubjects: readonly Subject[],
): Subject | undefined {
  const isUnmatched = (stored: Subject) => !allShared.some((other) => haveSameName(stored, other));
  return (
    storedSubjects.find((stored) => haveSameName(stored, shared)) ??
    storedSubjects.find((stored) => haveSameCode(stored, shared) && isUnmatched(stored))
  );
}

/** Finds the shared subjects and classes that the student has, whether imported or typed. */
export function matchSharedSubjects(
  sharedSubjects: readonly SharedSubject[],
  target: ImportTarget,
  termId: string,
): MatchedSubject[] {
  return sharedSubjects.map((shared) => {
    const sourceId = deriveId(
      "sharedSubject",
      termId,
      shared.name,
      shared.code ?? "",
      shared.section ?? "",
    );
    const stored =
      target.subjects.find(({ id }) => id === sourceId) ??
      findStoredSubject(shared, sharedSubjects, target.subjects);
    const storedSlots = target.slots.filter((slot) => slot.subjectId === stored?.id);
    const overlapsStoredClass = createOverlapCheck(listMeetings(storedSlots));

    const series = shared.series.map((patterns) => {
      const times = patterns.map(
        (slot) => `${slot.weekday} ${slot.start} ${slot.termStart} ${slot.room}`,
      );
      const id = deriveId(sourceId, ...times);
      const isStored =
        storedSlots.some((slot) => slot.seriesId === id) ||
        listMeetings(patterns).some(overlapsStoredClass);
      return { id, patterns, isStored };
    });
    return { ...shared, id: sourceId, ...stored, isStored: stored !== undefined, series };
  });
}
