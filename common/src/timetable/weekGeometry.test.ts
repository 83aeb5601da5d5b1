import { buildSlot } from "../../../dev/fixtures/buildRecords";
import { getWeekday } from "../dates/localDate";
import { getMinuteOffset, HOUR_HEIGHT, layOutWeek } from "./weekGeometry";

const WEEK_START = "2027-01-04";

function layOutMonday(...times: [start: string, end: string][]) {
  const slots = times.map(([start, end], index) => buildSlot({ id: `slot-${index}`, start, end }));
  return layOutWeek(slots, [], WEEK_START);
}

function listLanes(...times: [start: string, end: string][]) {
  return layOutMonday(...times).days[0]?.blocks.map(
    (block) => `${block.laneIndex + 1}/${block.laneCount}`,
  );
}

describe("layOutWeek", () => {
  it("shows a weekend day only when it has a class", () => {
    const { days } = layOutWeek([buildSlot({ weekday: 6 })], [], WEEK_START);

    expect(days.map(({ date }) => getWeekday(date))).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it("fits the hours to the classes", () => {
    const { hours } = layOutMonday(["07:30", "08:30"], ["17:00", "18:15"]);

    expect([hours[0], hours.at(-1)]).toEqual([7, 18]);
  });

  it("shows a working day around a single class", () => {
    expect(layOutMonday(["14:00", "15:00"]).hours).toEqual([9, 10, 11, 12, 13, 14, 15, 16]);
  });

  it("ends at midnight", () => {
    expect(layOutMonday(["23:45", "23:59"]).hours.at(-1)).toBe(23);
  });

  it("gives back-to-back classes the full width", () => {
    expect(listLanes(["09:00", "10:00"], ["10:00", "11:00"])).toEqual(["1/1", "1/1"]);
  });

  it("puts overlapping classes side by side and reuses a free lane", () => {
    expect(listLanes(["09:00", "10:00"], ["09:30", "12:00"], ["10:00", "11:00"])).toEqual([
      "1/2",
      "2/2",
      "1/2",
    ]);
  });
});

describe("getMinuteOffset", () => {
  it("measures from the first hour", () => {
    expect(getMinuteOffset(10 * 60 + 30, 9)).toBe(1.5 * HOUR_HEIGHT);
  });
});
