import { buildAllDayLines } from "../../../dev/fixtures/buildCalendar";
import { buildTask } from "../../../dev/fixtures/buildTask";
import { HOUR_MS } from "../dates/durations";
import { toInstant } from "../dates/localDate";
import { hasChanges } from "../records/diffRecords";
import type { Task } from "../tasks/task";
import type { CalendarContents } from "./groupOccurrences";
import { importEvents, planImport, records, resetRecords } from "./test/importFixtures";

const DUE_DATE = "2027-02-05";
const DUE_AT = toInstant(DUE_DATE, "23:59").getTime();
const MOVED_DATE = "2027-02-08";
const MOVED_DUE_AT = toInstant(MOVED_DATE, "23:59").getTime();
const EDITED_DUE_AT = toInstant("2027-02-04", "12:00").getTime();
const HOLIDAY_EVENTS = [buildAllDayLines("Bank holiday", "2027-03-01")];

function buildDeadlineEvents({ uid = "d1", title = "Essay", date = DUE_DATE } = {}): string[][] {
  return [[`UID:${uid}@moodle.example.edu`, ...buildAllDayLines(title, date)]];
}

function editTask(changes: Partial<Task>) {
  records.saveRecord("tasks", { ...records.listRecords("tasks")[0], ...changes });
}

function selectAllEntries({ entries }: CalendarContents) {
  return { selectedIds: new Set(entries.map(({ id }) => id)) };
}

beforeEach(resetRecords);

describe("an imported deadline", () => {
  beforeEach(() => void importEvents(buildDeadlineEvents()));

  describe.each(["d1", "regenerated"])("in an unchanged file with the UID %s", (uid) => {
    const events = buildDeadlineEvents({ uid });

    it.each<Partial<Task>>([
      { dueAt: EDITED_DUE_AT },
      { title: "Essay on Kant" },
      { type: "exam" },
      { done: true },
    ])("keeps the edit %j", (changes) => {
      editTask(changes);

      expect(hasChanges(importEvents(events, selectAllEntries))).toBe(false);
    });

    it("stays deleted", () => {
      records.removeRecord("tasks", records.listRecords("tasks")[0].id);

      expect(hasChanges(importEvents(events))).toBe(false);
    });
  });

  it.each<Partial<Task>>([{ done: true }, { title: "Essay on Kant" }])(
    "moves with the file and keeps the edit %j",
    (changes) => {
      editTask(changes);

      importEvents(buildDeadlineEvents({ date: MOVED_DATE }));

      expect(records.listRecords("tasks")).toMatchObject([{ ...changes, dueAt: MOVED_DUE_AT }]);
    },
  );

  it("keeps its reminder's lead time when it moves", () => {
    editTask({ remindAt: DUE_AT - HOUR_MS });

    importEvents(buildDeadlineEvents({ date: MOVED_DATE }));

    expect(records.listRecords("tasks")).toMatchObject([{ remindAt: MOVED_DUE_AT - HOUR_MS }]);
  });

  it("takes the file's new title", () => {
    importEvents(buildDeadlineEvents({ title: "Final essay" }));

    expect(records.listRecords("tasks")).toMatchObject([{ title: "Final essay" }]);
  });

  it("takes the kind that the student picks", () => {
    importEvents(buildDeadlineEvents(), ({ entries }) => ({
      entryKinds: new Map([[entries[0].id, "exam"]]),
    }));

    expect(records.listRecords("tasks")).toMatchObject([{ type: "exam" }]);
  });

  describe("with an edited due time and no log", () => {
    beforeEach(() => {
      editTask({ dueAt: EDITED_DUE_AT });
      records.removeRecord("settings", records.listRecords("settings")[0].id);
    });

    it("keeps the edit by default", () => {
      importEvents(buildDeadlineEvents());

      expect(records.listRecords("tasks")).toMatchObject([{ dueAt: EDITED_DUE_AT }]);
    });

    it("takes the file's due time when it is selected", () => {
      importEvents(buildDeadlineEvents(), selectAllEntries);

      expect(records.listRecords("tasks")).toMatchObject([{ dueAt: DUE_AT }]);
    });
  });
});

describe.each([
  ["tasks", buildDeadlineEvents()],
  ["holidays", HOLIDAY_EVENTS],
] as const)("an entry for %s", (collectionName, events) => {
  it("stays out after it was deselected", () => {
    importEvents(events, () => ({ selectedIds: new Set() }));

    importEvents(events);

    expect(records.listRecords(collectionName)).toEqual([]);
  });

  it("is imported again after Undo", () => {
    const undoImport = records.applyChanges(planImport(events));
    undoImport();

    importEvents(events);

    expect(records.listRecords(collectionName)).toHaveLength(1);
  });
});

it("does not duplicate a task that was typed by hand", () => {
  records.saveRecord("tasks", buildTask({ title: "Essay", dueAt: DUE_AT }));

  importEvents(buildDeadlineEvents());

  expect(records.listRecords("tasks")).toHaveLength(1);
});

it("imports a deadline with a UID and a title of the maximum length", () => {
  importEvents([[`UID:${"a".repeat(120)}`, ...buildAllDayLines("b".repeat(120), DUE_DATE)]]);

  expect(records.listRecords("tasks")).toHaveLength(1);
});

it("does not restore a deleted holiday", () => {
  importEvents(HOLIDAY_EVENTS);
  records.removeRecord("holidays", "2027-03-01");

  expect(hasChanges(importEvents(HOLIDAY_EVENTS))).toBe(false);
});
