import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { findRegularSlot, listRegularSlots } from "./regularSlots";

const DATE = "2027-01-11";
const ONE_OFF_SLOT = buildSlot({
  id: "one-off",
  seriesId: "slot-1",
  termStart: DATE,
  termEnd: DATE,
});
const REPLACED_SLOT = buildSlot({ excludedDates: [DATE] });
const LATER_SLOT = buildSlot({ termStart: "2027-01-18" });

describe("findRegularSlot", () => {
  const occurrence = { slot: ONE_OFF_SLOT, date: DATE };

  it("returns the slot that an edit of one class replaced", () => {
    expect(findRegularSlot([ONE_OFF_SLOT, REPLACED_SLOT], occurrence)).toBe(REPLACED_SLOT);
  });

  it("returns a one-off slot that replaced nothing", () => {
    expect(findRegularSlot([ONE_OFF_SLOT, LATER_SLOT], occurrence)).toBe(ONE_OFF_SLOT);
  });
});

describe("listRegularSlots", () => {
  it("ignores an edit of one class", () => {
    expect(listRegularSlots([ONE_OFF_SLOT, REPLACED_SLOT], DATE)).toEqual([REPLACED_SLOT]);
  });

  it("includes a week that an import stored as a one-off slot of its series", () => {
    expect(listRegularSlots([ONE_OFF_SLOT, LATER_SLOT], DATE)).toEqual([ONE_OFF_SLOT]);
  });

  it("omits an extra class", () => {
    expect(listRegularSlots([ONE_OFF_SLOT], DATE)).toEqual([]);
  });
});
