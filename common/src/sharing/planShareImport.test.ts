import { buildSlot, buildSubject, buildTerm } from "../../../dev/fixtures/buildRecords";
import { createImportedTerm, type ImportTarget } from "../imports/importTarget";
import { listMeetings } from "../imports/slotPattern";
import { hasChanges } from "../records/diffRecords";
import type { RecordChanges } from "../records/syncedCollections";
import { matchSharedSubjects } from "./matchSharedSubjects";
import { planShareImport } from "./planShareImport";
import { createSharedTimetable } from "./sharedTimetable";

const SUBJECTS = [
  buildSubject({ code: "CS 201", initialSkippedCount: 3 }),
  buildSubject({ id: "subject-2", name: "Physics" }),
];
const SLOTS = [
  buildSlot({ excludedDates: ["2027-01-11"] }),
  buildSlot({ id: "slot-2", weekday: 3, intervalWeeks: 2 }),
  buildSlot({ id: "slot-3", weekday: 4, subjectId: "subject-2" }),
];
const SHARED = createSharedTimetable(buildTerm(), SUBJECTS, SLOTS);
const EMPTY_TARGET: ImportTarget = { term: undefined, subjects: [], slots: [] };

function planImport(target: ImportTarget, selectedWeekdays = [1, 3, 4]) {
  const term = target.term ?? createImportedTerm(SHARED.term);
  const subjects = matchSharedSubjects(SHARED.subjects, target, term.id);
  const series = subjects
    .flatMap((subject) => subject.series)
    .filter(({ patterns }) => selectedWeekdays.includes(patterns[0].weekday));
  return planShareImport(subjects, new Set(series.map(({ id }) => id)), target, term);
}

function toTarget({ terms, subjects, classSlots }: RecordChanges): ImportTarget {
  return { term: terms?.save?.[0], subjects: subjects?.save ?? [], slots: classSlots?.save ?? [] };
}

it("shares no ids, targets or attendance counts", () => {
  expect(JSON.stringify(SHARED)).not.toMatch(/subject-1|slot-1|term-1|targetPct|initial/);
});

it("gives the importer the same meetings", () => {
  expect(listMeetings(toTarget(planImport(EMPTY_TARGET)).slots)).toEqual(listMeetings(SLOTS));
});

it("creates the term if there is none", () => {
  expect(toTarget(planImport(EMPTY_TARGET)).term).toMatchObject(SHARED.term);
});

it("omits deselected classes and subjects", () => {
  expect(toTarget(planImport(EMPTY_TARGET, [3]))).toMatchObject({
    subjects: [{ name: "Algorithms" }],
    slots: [{ weekday: 3 }],
  });
});

it("adds nothing on a second import", () => {
  expect(hasChanges(planImport(toTarget(planImport(EMPTY_TARGET))))).toBe(false);
});

it("adds nothing after the imported subjects were renamed and moved", () => {
  const { term, subjects, slots } = toTarget(planImport(EMPTY_TARGET));
  const editedTarget = {
    term,
    subjects: subjects.map((subject) => ({ ...subject, name: `My ${subject.name}`, code: null })),
    slots: slots.map((slot) => ({ ...slot, weekday: 5 })),
  };

  expect(hasChanges(planImport(editedTarget))).toBe(false);
});

it.each([{ name: "algorithms" }, { name: "Algo", code: "cs201" }])(
  "adds only the missing class to the typed subject %j",
  (fields) => {
    const target = {
      term: buildTerm(),
      subjects: [buildSubject(fields)],
      slots: [buildSlot({ start: "09:05" })],
    };

    expect(toTarget(planImport(target, [1, 3]))).toMatchObject({
      subjects: [],
      slots: [{ weekday: 3, subjectId: "subject-1" }],
    });
  },
);
