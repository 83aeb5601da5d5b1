import { buildMark } from "../../../dev/fixtures/buildRecords";
import { createHolidayEdit, expandPeriod, groupHolidays } from "./holidayPeriods";

const BREAK = { name: "Mid-term break", startDate: "2027-02-27", endDate: "2027-03-01" };

describe("groupHolidays", () => {
  it("joins consecutive days of one name", () => {
    expect(groupHolidays(expandPeriod(BREAK).reverse())).toEqual([BREAK]);
  });

  it("separates adjacent days with different names", () => {
    const nextDay = { name: "Holi", startDate: "2027-03-02", endDate: "2027-03-02" };

    expect(groupHolidays([BREAK, nextDay].flatMap(expandPeriod))).toEqual([BREAK, nextDay]);
  });
});

describe("createHolidayEdit", () => {
  it("clears the marks on the new holidays only", () => {
    const marks = [buildMark({ date: "2027-02-22" }), buildMark({ date: "2027-03-01" })];

    expect(createHolidayEdit(expandPeriod(BREAK), marks)).toMatchObject({
      changes: { attendanceMarks: { removeIds: ["slot-1_2027-03-01"] } },
      clearedMarkCount: 1,
    });
  });

  it("removes the days that a shortened break no longer covers", () => {
    const holidays = expandPeriod({ ...BREAK, endDate: "2027-02-28" });

    expect(createHolidayEdit(holidays, [], BREAK).changes.holidays?.removeIds).toEqual([
      "2027-03-01",
    ]);
  });
});
