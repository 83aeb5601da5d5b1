import { toInstant } from "@quadmate/common/dates/localDate";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  buildMark,
  buildSlot,
  buildSubject,
  buildTerm,
} from "../../../../dev/fixtures/buildRecords";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";

const SUBJECT_ROUTE = { name: "SubjectDetail", params: { subjectId: "subject-1" } };

// A Monday, after the third of the term's seven classes.
jest.useFakeTimers({ now: toInstant("2027-01-18", "12:00") });

function renderSemester(route, records = {}) {
  return renderApp({
    route,
    records: {
      terms: { save: [buildTerm({ endDate: "2027-02-15" })] },
      subjects: { save: [buildSubject({ initialAttendedCount: 6, initialSkippedCount: 4 })] },
      classSlots: { save: [buildSlot({ termEnd: "2027-02-15" })] },
      ...records,
    },
  });
}

const listMarkValues = ({ records }) =>
  records.listRecords("attendanceMarks").map(({ value }) => value);

describe("Today", () => {
  it("marks a class with one press", async () => {
    const session = await renderSemester();

    await pressControl("button", "Went, Algorithms");

    expect(listMarkValues(session)).toEqual(["went"]);
  });

  it("offers no mark on a holiday", async () => {
    await renderSemester(undefined, {
      holidays: { save: [{ id: "2027-01-18", date: "2027-01-18", name: "Founders’ Day" }] },
    });

    expect(screen.getByText("Founders’ Day")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Went, Algorithms" })).toBeNull();
  });

  it("marks the whole day from its menu", async () => {
    const session = await renderSemester();

    await pressControl("button", "Mark the whole day");
    await pressControl("button", "Mark all as Cancelled");

    expect(listMarkValues(session)).toEqual(["cancelled"]);
  });

  it("leaves an archived term out of the overall percentage", async () => {
    const archivedSubject = buildSubject({ id: "old", termId: "old", initialSkippedCount: 50 });
    await renderSemester(undefined, {
      terms: { save: [buildTerm(), buildTerm({ id: "old", archived: true })] },
      subjects: { save: [buildSubject({ initialAttendedCount: 5 }), archivedSubject] },
    });

    expect(screen.getByText("100%")).toBeOnTheScreen();
  });
});

it("marks every past class from the catch-up list", async () => {
  const session = await renderSemester({ name: "CatchUp" });

  await pressControl("button", "Mark the rest");
  await pressControl("button", "Mark all as Went");

  expect(listMarkValues(session)).toEqual(["went", "went", "went"]);
});

describe("Subject detail", () => {
  it("shows the best possible percentage below target", async () => {
    await renderSemester(SUBJECT_ROUTE);

    expect(screen.getByText("4 left · best possible 71%")).toBeOnTheScreen();
  });

  it("clears a mark from the history", async () => {
    const session = await renderSemester(SUBJECT_ROUTE, {
      attendanceMarks: { save: [buildMark({ value: "cancelled" })] },
    });

    await pressControl("button", /Cancelled/);
    await pressControl("button", "Clear mark");

    expect(listMarkValues(session)).toEqual([]);
  });

  it("applies initial counts of 8 of 12", async () => {
    await renderSemester(SUBJECT_ROUTE);

    await pressControl("button", /Earlier classes/);
    fireEvent.changeText(screen.getByLabelText("Classes attended"), "8");
    fireEvent.changeText(screen.getByLabelText("Classes held"), "12");
    await pressControl("button", "Save");

    expect(await screen.findByText("You need to attend 4 more")).toBeOnTheScreen();
  });

  it("reads initial counts from an Arabic keypad", async () => {
    await renderSemester(SUBJECT_ROUTE);

    await pressControl("button", /Earlier classes/);
    fireEvent.changeText(screen.getByLabelText("Classes held"), "١٢");
    await pressControl("button", "Save");

    expect(await screen.findByText("6 of 12")).toBeOnTheScreen();
  });

  it("keeps typed counts when the student dismisses the sheet and keeps editing", async () => {
    await renderSemester(SUBJECT_ROUTE);
    await pressControl("button", /Earlier classes/);
    fireEvent.changeText(screen.getByLabelText("Classes held"), "12");

    fireEvent(screen.getByLabelText("Classes held"), "accessibilityEscape");
    await pressControl("button", "Keep editing");

    expect(screen.getByLabelText("Classes held")).toHaveDisplayValue("12");
  });

  it("applies a new target", async () => {
    await renderSemester(SUBJECT_ROUTE);

    await pressControl("button", /Attendance target/);
    fireEvent.press(screen.getByRole("radio", { name: "50%" }));
    await pressControl("button", "Save");

    expect(screen.getByText("You can skip 2")).toBeOnTheScreen();
  });
});

it("says in the simulator when too few classes remain to recover", async () => {
  await renderSemester({ ...SUBJECT_ROUTE, name: "Simulator" });

  expect(screen.getByText("Too few classes are left this term to recover.")).toBeOnTheScreen();
});

it("projects a skipped day without saving a mark", async () => {
  const session = await renderSemester({ name: "SkipPlanner", params: { date: "2027-01-25" } });

  expect(screen.getByText("Skip 1 · 60% → 54%")).toBeOnTheScreen();
  expect(listMarkValues(session)).toEqual([]);
});

it("shows an archived term's attendance", async () => {
  await renderSemester(
    { name: "TermAttendance", params: { termId: "term-1" } },
    { terms: { save: [buildTerm({ archived: true })] } },
  );

  expect(screen.getByText(/6 of 10/)).toBeOnTheScreen();
});
