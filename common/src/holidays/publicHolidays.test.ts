import { data } from "date-holidays/data";
import { createHolidayLibrary } from "./publicHolidays";

const { listAreas, listPublicHolidays } = createHolidayLibrary(data);

function listDates(areaCode: string, startDate: string, endDate: string): string[] {
  return listPublicHolidays(areaCode, { startDate, endDate }).map(({ date }) => date);
}

describe("listPublicHolidays", () => {
  it("uses the date as the id", () => {
    expect(listPublicHolidays("IN", { startDate: "2027-01-04", endDate: "2027-01-31" })).toEqual([
      { id: "2027-01-26", date: "2027-01-26", name: "Republic Day" },
    ]);
  });

  it("leaves out observances such as Valentine's Day", () => {
    expect(listDates("US", "2027-02-01", "2027-02-28")).toEqual(["2027-02-15"]);
  });

  it.each([
    ["DE", []],
    ["DE.BY", ["2027-01-06"]],
  ])("includes a regional holiday only in its region (%s)", (areaCode, expectedDates) => {
    expect(listDates(areaCode, "2027-01-02", "2027-01-31")).toEqual(expectedDates);
  });

  it("covers a term that spans two years", () => {
    expect(listDates("DE", "2026-12-01", "2027-01-31")).toEqual([
      "2026-12-25",
      "2026-12-26",
      "2027-01-01",
    ]);
  });

  it("lists each full day of a holiday that begins on the evening before", () => {
    expect(listDates("TR", "2027-03-01", "2027-03-31")).toEqual([
      "2027-03-09",
      "2027-03-10",
      "2027-03-11",
    ]);
  });

  it("leaves out a half day", () => {
    expect(listDates("IS", "2027-12-24", "2027-12-25")).toEqual(["2027-12-25"]);
  });

  it("lists nothing for an unknown country", () => {
    expect(listDates("ZZ", "2027-01-01", "2027-12-31")).toEqual([]);
  });
});

describe("listAreas", () => {
  it("names every country, state and region", () => {
    const listAllAreas = (parentCode) =>
      listAreas(parentCode).flatMap((area) => [area, ...listAllAreas(area.code)]);

    expect(listAllAreas(null).filter(({ name }) => !name)).toEqual([]);
  });

  it.each([
    [null, { code: "DE", name: "Germany" }],
    ["DE", { code: "DE.BY", name: "Bayern" }],
    ["DE.BY", { code: "DE.BY.A", name: "Stadt Augsburg" }],
  ])("lists the areas below %s", (parentCode, expectedArea) => {
    expect(listAreas(parentCode)).toContainEqual(expectedArea);
  });

  it.each(["JP", "ZZ"])("lists nothing below %s", (parentCode) => {
    expect(listAreas(parentCode)).toEqual([]);
  });
});
