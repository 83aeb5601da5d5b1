import { buildSlot, buildSubject } from "../../../dev/fixtures/buildRecords";
import { createOccurrence } from "../timetable/expandClassSlots";
import { createInitialCountChanges, omitCountedClasses } from "./initialCounts";

const MONDAYS = ["2027-01-04", "2027-01-11", "2027-01-18"];
const CLASSES = MONDAYS.map((date) => createOccurrence(buildSlot(), date));

/** Saves the counts on the second Monday. */
function listUncountedDates(subject, initialAttendedCount) {
  const counts = { initialAttendedCount, initialSkippedCount: 0 };
  const { subjects, settings } = createInitialCountChanges(subject, counts, "2027-01-11");
  return omitCountedClasses(CLASSES, subjects.save, settings.save).map(({ date }) => date);
}

describe("omitCountedClasses", () => {
  it("omits the classes before the date on which the counts were saved", () => {
    expect(listUncountedDates(buildSubject(), 1)).toEqual(["2027-01-11", "2027-01-18"]);
  });

  it("omits nothing once the counts are set back to 0", () => {
    expect(listUncountedDates(buildSubject(), 0)).toEqual(MONDAYS);
  });

  it("keeps the classes of other subjects", () => {
    expect(listUncountedDates(buildSubject({ id: "other" }), 1)).toEqual(MONDAYS);
  });

  it("omits nothing for counts that were saved without a date", () => {
    const subject = buildSubject({ initialAttendedCount: 1 });

    expect(omitCountedClasses(CLASSES, [subject], [])).toEqual(CLASSES);
  });
});
