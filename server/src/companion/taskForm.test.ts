import { createZoneClock } from "@quadmate/common/dates/createZoneClock";
import { createTaskForm, parseTaskForm, type FormValues } from "./taskForm";

const CLOCK = createZoneClock("Asia/Kolkata");
/** 01:30 on 11 February in Kolkata. */
const NOW = Date.parse("2027-02-10T20:00Z");

function parseValues(values: FormValues) {
  const defaults = { ...createTaskForm(NOW, CLOCK).values, title: "Essay", subjectId: "" };
  return parseTaskForm({ ...defaults, ...values }, NOW, CLOCK);
}

describe("createTaskForm", () => {
  it("proposes tomorrow in the student's time zone", () => {
    expect(createTaskForm(NOW, CLOCK).values.dueDate).toBe("2027-02-12");
  });
});

describe("parseTaskForm", () => {
  it("reads the due time and the reminder in the student's time zone", () => {
    const result = parseValues({ dueDate: "2027-03-01", dueTime: "09:00", reminder: "hourBefore" });

    expect(result).toMatchObject({
      task: { dueAt: Date.parse("2027-03-01T03:30Z"), remindAt: Date.parse("2027-03-01T02:30Z") },
    });
  });

  it("trims the title and stores no subject as null", () => {
    expect(parseValues({ title: "  Essay " })).toMatchObject({
      task: { title: "Essay", subjectId: null },
    });
  });

  it.each([
    ["title", "   "],
    ["title", "a".repeat(121)],
    ["dueDate", ""],
    ["dueDate", "2027-02-30"],
    ["dueDate", "0027-03-01"],
    ["dueTime", ""],
    ["reminder", "weekBefore"],
  ])("rejects %s %j", (fieldName, value) => {
    expect(parseValues({ [fieldName]: value })).toMatchObject({
      values: { [fieldName]: value },
      invalidFields: expect.arrayContaining([fieldName]),
    });
  });
});
