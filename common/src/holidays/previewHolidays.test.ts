import { buildMark } from "../../../dev/fixtures/buildRecords";
import { previewHolidays } from "./previewHolidays";

const HOLIDAY = { id: "2027-01-26", date: "2027-01-26", name: "Republic Day" };
const NO_RECORDS = { holidays: [], marks: [], isDeleted: () => false };

describe("previewHolidays", () => {
  it.each([
    ["new", {}],
    ["saved", { holidays: [HOLIDAY] }],
    ["deleted", { isDeleted: () => true }],
    ["hasMarks", { marks: [buildMark({ date: HOLIDAY.date })] }],
  ])("reports the status %s", (status, records) => {
    expect(previewHolidays([HOLIDAY], { ...NO_RECORDS, ...records })).toEqual([
      { holiday: HOLIDAY, status },
    ]);
  });
});
