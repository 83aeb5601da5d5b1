import type { RecordChanges } from "@quadmate/common/records/syncedCollections";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildMark,
  buildSlot,
  buildSubject,
  buildTerm,
} from "../../../../dev/fixtures/buildRecords";
import { advanceClockTo } from "../../../test/advanceClockTo";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import type { RouteParams } from "../../routes/routeParams";

const WEDNESDAY_MORNING = new Date(2027, 0, 27, 11, 30).getTime();
const HOLIDAY = { id: "2027-01-29", date: "2027-01-29", name: "Sports Day" };
const RECORDS: RecordChanges = {
  terms: { save: [buildTerm()] },
  subjects: { save: [buildSubject()] },
  classSlots: { save: [buildSlot({ weekday: 2 })] },
  attendanceMarks: { save: [buildMark({ date: "2027-01-26" })] },
  holidays: { save: [HOLIDAY] },
  settings: { save: [{ id: "holidayArea", value: "IN" }] },
};

async function renderRoute<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]) {
  return (await renderApp({ route: { name, params }, records: RECORDS })).records;
}

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(WEDNESDAY_MORNING));

describe("week grid", () => {
  const renderGrid = () => renderRoute("Tabs", { screen: "Academics" });

  it("names a class with its mark", async () => {
    await renderGrid();

    expect(screen.getByRole("button", { name: /^Algorithms · Tuesday.+Went$/ })).toBeOnTheScreen();
  });

  it("has no now line in another week", async () => {
    await renderGrid();

    await pressControl("button", "Next week");

    expect(screen.queryByTestId("now-line")).toBeNull();
  });

  it("jumps back to this week", async () => {
    await renderGrid();
    await pressControl("button", "Next week");

    await pressControl("button", "This week");

    expect(screen.getByTestId("now-line")).toBeOnTheScreen();
  });

  it("shows the current week on Monday after the next week was left open", async () => {
    await renderGrid();
    await pressControl("button", "Next week");

    await advanceClockTo("2027-02-01", "00:00");

    expect(screen.getByText(/Week 5/)).toBeOnTheScreen();
  });

  it("extends a change of one class to the following classes", async () => {
    const records = await renderGrid();

    for (const scopeName of [/This class only/, /From this date/]) {
      await pressControl("button", /^Algorithms · Tuesday/);
      await pressControl("button", "Edit or move");
      await pressControl("button", scopeName);
      fireEvent.changeText(screen.getByLabelText("Room"), "Lab 1");
      await pressControl("button", "Save");
    }

    expect(records.listRecords("classSlots")).toContainEqual(
      expect.objectContaining({ room: "Lab 1", termEnd: "2027-04-30" }),
    );
  });

  it("keeps a marked class when the student declines to clear its mark", async () => {
    const records = await renderGrid();

    await pressControl("button", /^Algorithms · Tuesday/);
    await pressControl("button", "Remove");
    await pressControl("button", /All classes/);
    await pressControl("button", "Cancel");

    expect(records.listRecords("classSlots")).toEqual(RECORDS.classSlots?.save);
  });
});

describe("subject form", () => {
  it("adds to the subject whose name is typed", async () => {
    const records = await renderRoute("SubjectForm", { cell: { date: "2027-01-28", hour: 14 } });

    fireEvent.changeText(screen.getByLabelText("Subject"), "ALGORITHMS ");
    await pressControl("button", "Save");
    await pressControl("button", /From today/);

    expect(records.listGroup("classSlots", "subject-1")).toContainEqual(
      expect.objectContaining({ weekday: 4, start: "14:00", termStart: "2027-01-27" }),
    );
  });

  it("continues with the next period after “Save, add next”", async () => {
    await renderRoute("SubjectForm", { cell: { date: "2027-01-28", hour: 10 } });

    fireEvent.changeText(screen.getByLabelText("Subject"), "Physics");
    await pressControl("button", "Save, add next");

    expect(screen.getByRole("button", { name: /^Thursday 11:00/ })).toBeOnTheScreen();
  });

  it("deletes a subject with its classes and marks", async () => {
    const records = await renderRoute("SubjectForm", { subjectId: "subject-1" });

    await pressControl("button", "Delete subject");
    await pressControl("button", "Delete");

    const collectionNames = ["subjects", "classSlots", "attendanceMarks"] as const;
    expect(collectionNames.flatMap((name) => records.listRecords(name))).toEqual([]);
  });
});

describe("class forms", () => {
  it.each(["occurrence", "all"] as const)(
    "updates the weight of the mark in the scope %s",
    async (scope) => {
      const records = await renderRoute("ClassForm", {
        slotId: "slot-1",
        date: "2027-01-26",
        scope,
      });

      await pressControl("button", "Increase Counts as");
      await pressControl("button", "Save");

      expect(records.listRecords("attendanceMarks")).toMatchObject([{ attendanceWeight: 2 }]);
    },
  );

  it.each([
    ["at the time of a regular class", "2027-01-26", /already has a class/],
    ["on a holiday", HOLIDAY.date, /That day is a holiday \(Sports Day\)/],
  ])("refuses an extra class %s", async (_description, date, expectedError) => {
    await renderRoute("ExtraClass", { subjectId: "subject-1", date });

    await pressControl("button", "Add extra class");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it("gives this Saturday the classes of another weekday", async () => {
    const records = await renderRoute("SubstituteDay");

    await pressControl("radio", "Tuesday");
    await pressControl("button", "Save");

    expect(records.listRecords("classSlots")).toContainEqual(
      expect.objectContaining({ termStart: "2027-01-30", termEnd: "2027-01-30" }),
    );
  });
});

describe("terms", () => {
  it("keeps the old term's grid viewable after a new term starts", async () => {
    await renderRoute("Terms");

    await pressControl("button", "Start a new term");
    await pressControl("button", "Save");
    await pressControl("button", /Spring term/);

    expect(screen.getByRole("button", { name: /^Algorithms · Tuesday/ })).toBeOnTheScreen();
  });

  describe("a past term", () => {
    const currentSubject = buildSubject({ id: "subject-2", termId: "term-2" });

    async function openTermOptions() {
      const { records } = await renderApp({
        route: { name: "PastTerm", params: { termId: "term-1" } },
        records: {
          ...RECORDS,
          terms: { save: [buildTerm({ archived: true }), buildTerm({ id: "term-2" })] },
          subjects: { save: [buildSubject(), currentSubject] },
        },
      });
      await pressControl("button", "Term options");
      return records;
    }

    it("is deleted with only its own subjects, classes and marks", async () => {
      const records = await openTermOptions();

      await pressControl("button", /Delete term/);
      await pressControl("button", "Delete term");

      const collectionNames = ["terms", "subjects", "classSlots", "attendanceMarks"] as const;
      const remainingRecords = collectionNames.flatMap((name) => records.listRecords(name));
      expect(remainingRecords.map(({ id }) => id)).toEqual(["term-2", "subject-2"]);
    });

    it("archives the current term when it is made current again", async () => {
      const records = await openTermOptions();

      await pressControl("button", /Make this the current term/);

      expect(records.listRecords("terms").filter(({ archived }) => !archived)).toMatchObject([
        { id: "term-1" },
      ]);
    });
  });
});

describe("holidays", () => {
  it("saves a day of the student's own", async () => {
    const records = await renderRoute("Holidays");

    await pressControl("button", "Add holiday");
    fireEvent.changeText(screen.getByLabelText("Name"), "Holi");
    await pressControl("button", "Save");

    expect(records.getRecord("holidays", "2027-01-27")?.name).toBe("Holi");
  });

  it("leaves a public holiday with marks unticked", async () => {
    await renderRoute("HolidayImport");

    expect(await screen.findByRole("checkbox", { name: /Republic Day/ })).not.toBeChecked();
  });

  it("clears the marks of a ticked public holiday after asking", async () => {
    const records = await renderRoute("HolidayImport");

    await pressControl("checkbox", /Republic Day/);
    await pressControl("button", /^Add \d holidays/);
    await pressControl("button", "Clear and continue");

    expect(records.listRecords("attendanceMarks")).toEqual([]);
  });

  it("finds a country by its short name", async () => {
    await renderRoute("HolidayArea", { level: "country", parentCode: null });

    fireEvent.changeText(await screen.findByLabelText("Search"), "uk");

    expect(screen.getByText("United Kingdom")).toBeOnTheScreen();
  });

  it("remembers the chosen region", async () => {
    const records = await renderRoute("HolidayArea", { level: "state", parentCode: "IN" });

    await pressControl("button", "Assam");

    expect(records.getRecord("settings", "holidayArea")?.value).toBe("IN.AS");
  });
});
