import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { findDuplicateClass } from "./findDuplicateClass";
import { EMPTY_SCHEDULE } from "./schedule";
import { MONDAY_SLOT, TERM } from "./test/scheduleFixtures";

const DUPLICATED = { slots: [MONDAY_SLOT, buildSlot({ id: "copy" })], marks: [] };

describe("findDuplicateClass", () => {
  it("finds a time entered twice", () => {
    expect(findDuplicateClass(EMPTY_SCHEDULE, DUPLICATED, TERM)?.date).toBe("2027-01-04");
  });

  it("ignores duplicates that existed before the edit", () => {
    expect(findDuplicateClass(DUPLICATED, DUPLICATED, TERM)).toBeUndefined();
  });

  it("accepts one time in odd and in even weeks", () => {
    const slots = [
      buildSlot({ intervalWeeks: 2 }),
      buildSlot({ id: "even", intervalWeeks: 2, termStart: "2027-01-11" }),
    ];

    expect(findDuplicateClass(EMPTY_SCHEDULE, { slots, marks: [] }, TERM)).toBeUndefined();
  });
});
