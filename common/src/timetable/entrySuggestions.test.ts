import { buildSlot, buildSubject } from "../../../dev/fixtures/buildRecords";
import {
  findSubjectByName,
  listUsedRooms,
  suggestNextTimeRange,
  suggestTimeRange,
} from "./entrySuggestions";

const FIRST_PERIOD = { start: "08:30", end: "09:25" };
const SECOND_PERIOD = { start: "09:35", end: "10:30" };

describe("findSubjectByName", () => {
  const subject = buildSubject({ name: "Linear Algebra" });

  it("ignores case and extra spaces", () => {
    expect(findSubjectByName([subject], " linear  ALGEBRA ")).toBe(subject);
  });

  it("does not match a longer name", () => {
    expect(findSubjectByName([subject], "Linear Algebra II")).toBeUndefined();
  });
});

describe("suggestTimeRange", () => {
  it("suggests one hour in an empty timetable", () => {
    expect(suggestTimeRange(11, [], [])).toEqual({ start: "11:00", end: "12:00" });
  });

  it("prefers a period in use that starts in the hour", () => {
    expect(suggestTimeRange(9, [FIRST_PERIOD, SECOND_PERIOD], [])).toEqual(SECOND_PERIOD);
  });

  it("starts after a class that ends in the hour", () => {
    expect(suggestTimeRange(9, [FIRST_PERIOD], [FIRST_PERIOD])).toEqual({
      start: "09:25",
      end: "10:20",
    });
  });

  it("ends before midnight", () => {
    expect(suggestTimeRange(23, [], []).end).toBe("23:59");
  });
});

describe("suggestNextTimeRange", () => {
  it("continues with the next period in use", () => {
    expect(suggestNextTimeRange(FIRST_PERIOD, [SECOND_PERIOD, FIRST_PERIOD])).toEqual(
      SECOND_PERIOD,
    );
  });

  it("repeats the length after the last period", () => {
    expect(suggestNextTimeRange(SECOND_PERIOD, [FIRST_PERIOD])).toEqual({
      start: "10:30",
      end: "11:25",
    });
  });
});

describe("listUsedRooms", () => {
  it("lists the most used room first", () => {
    const slots = ["Lab 1", "Hall 2", null, "Hall 2"].map((room) => buildSlot({ room }));

    expect(listUsedRooms(slots)).toEqual(["Hall 2", "Lab 1"]);
  });
});
