import { toInstant } from "@quadmate/common/dates/localDate";
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  buildMark,
  buildSlot,
  buildSubject,
  buildTerm,
} from "../../../../dev/fixtures/buildRecords";
import { advanceClockTo } from "../../../test/advanceClockTo";
import { pressControl } from "../../../test/pressControl";
import { renderApp } from "../../../test/renderApp";
import { Button } from "../../components/buttons/Button";

const SUBJECT_ROUTE = { name: "SubjectDetail", params: { subjectId: "subject-1" } };

jest.useFakeTimers();

// A Monday, after the third of the term's seven classes.
beforeEach(() => jest.setSystemTime(toInstant("2027-01-18", "12:00")));

function renderSemester(route, records = {}, services = {}) {
  return renderApp({
    route,
    services,
    records: {
      terms: { save: [buildTerm({ endDate: "2027-02-15" })] },
      subjects: { save: [buildSubject({ initialAttendedCount: 6, initialSkippedCount: 4 })] },
      classSlots: { save: [buildSlot({ termEnd: "2027-02-15" })] },
      ...records,
    },
  });
}

function LastWeekPicker({ onConfirm }) {
  return <Button label="Pick last Monday" onPress={() => onConfirm(toInstant("2027-01-11"))} />;
}

const listMarkValues = ({ records }) =>
  records.listRecords("attendanceMarks").map(({ value }) => value);

describe("Today", () => {
  it("marks a class with one press", async () => {
    const session = await renderSemester();

    await pressControl("button", "Went, Algorithms");

    expect(listMarkValues(session)).toEqual(["went"]);
  });

  it("says that a lab counts as 2", async () => {
    await renderSemester(undefined, { classSlots: { save: [buildSlot({ attendanceWeight: 2 })] } });

    expect(screen.getAllByText(/Counts as 2/)[0]).toBeOnTheScreen();
  });

  it("marks the new day's class when midnight has passed on an earlier day's screen", async () => {
    const { records } = await renderSemester(undefined, {}, { DateTimeDialog: LastWeekPicker });
    await pressControl("button", "Go to a day");
    await pressControl("button", "Pick last Monday");

    await advanceClockTo("2027-01-25", "00:00");
    await pressControl("button", "Went, Algorithms");

    expect(records.listRecords("attendanceMarks")).toMatchObject([{ date: "2027-01-25" }]);
  });

  it("marks a class of an earlier day", async () => {
    const { records } = await renderSemester(undefined, {}, { DateTimeDialog: LastWeekPicker });
    await pressControl("button", "Go to a day");
    await pressControl("button", "Pick last Monday");

    await pressControl("button", "Went, Algorithms");

    expect(records.listRecords("attendanceMarks")).toMatchObject([{ date: "2027-01-11" }]);
  });

  it("says when the term has not started", async () => {
    jest.setSystemTime(toInstant("2027-01-03", "23:59"));

    await renderSemester();

    expect(screen.getByText("Spring term hasn’t started")).toBeOnTheScreen();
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

describe("Catch up", () => {
  it("marks every past class", async () => {
    const session = await renderSemester({ name: "CatchUp" });

    await pressControl("button", "Mark the rest");
    await pressControl("button", "Mark all as Went");

    expect(listMarkValues(session)).toEqual(["went", "went", "went"]);
  });

  it("lists a class that ends while the screen is open", async () => {
    await renderSemester({ name: "CatchUp" });

    await advanceClockTo("2027-01-25", "10:00");

    expect(screen.getAllByRole("button", { name: "Went, Algorithms" })).toHaveLength(4);
  });

  it("leaves out the classes that initial counts cover", async () => {
    await renderSemester(SUBJECT_ROUTE);
    await pressControl("button", /Earlier classes/);
    fireEvent.changeText(screen.getByLabelText("Classes held"), "12");
    await pressControl("button", "Save");

    await pressControl("button", "Back");

    expect(await screen.findByText("1 unmarked")).toBeOnTheScreen();
  });

  it("is not offered while a new device pulls its marks", async () => {
    const session = await renderSemester();
    // Stops sync, so that the pull stays pending once the device is online.
    session.stop();

    act(() => session.services.deviceState.setState({ isOnline: true }));

    expect(screen.queryByText("3 unmarked")).toBeNull();
  });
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

describe("Simulator", () => {
  const route = { ...SUBJECT_ROUTE, name: "Simulator" };

  it("says when too few classes remain to recover", async () => {
    await renderSemester(route);

    expect(screen.getByText("Too few classes are left this term to recover.")).toBeOnTheScreen();
  });

  it("neither passes nor fails a subject without marks", async () => {
    await renderSemester(route, { subjects: { save: [buildSubject()] } });

    expect(screen.getByText("No marks yet")).toBeOnTheScreen();
  });
});

it("projects a skipped day without saving a mark", async () => {
  const session = await renderSemester({ name: "SkipPlanner", params: { date: "2027-01-25" } });

  expect(screen.getByText("Skip 1 · 60% → 54%")).toBeOnTheScreen();
  expect(listMarkValues(session)).toEqual([]);
});

it("shows the result of an archived term in place of advice", async () => {
  await renderSemester(
    { name: "TermAttendance", params: { termId: "term-1" } },
    { terms: { save: [buildTerm({ archived: true })] } },
  );

  expect(screen.getByRole("button", { name: /Algorithms/ })).toHaveTextContent(
    /6 of 10.+Below target/,
  );
});
