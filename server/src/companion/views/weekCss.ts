import { toMinuteOfDay, type LocalDate, type LocalTime } from "@quadmate/common/dates/localDate";
import type { WeekLayout } from "@quadmate/common/timetable/weekGeometry";

export function getBlockElementId(date: LocalDate, blockIndex: number): string {
  return `block-${date}-${blockIndex}`;
}

/** Passes the layout to week.css as variables. Positions are in hours from the top of the grid. */
export function createWeekCss(
  { days, startHour, hours }: WeekLayout,
  currentTime: LocalTime,
): string {
  const toPosition = (minuteOfDay: number) => minuteOfDay / 60 - startHour;

  const gridRule = `.week{--hour-count:${hours.length};--now:${toPosition(toMinuteOfDay(currentTime))}}`;
  const dayRules = days.map(({ date, blocks }) => {
    const laneCount = Math.max(1, ...blocks.map((block) => block.laneCount));
    return `.day[data-date="${date}"]{--lane-count:${laneCount}}`;
  });
  const blockRules = days.flatMap(({ date, blocks }) =>
    blocks.map(({ startMinute, endMinute, laneIndex, laneCount }, index) => {
      const variables = [
        `--start:${toPosition(startMinute)}`,
        `--end:${toPosition(endMinute)}`,
        `--lane-index:${laneIndex}`,
        `--lane-count:${laneCount}`,
      ];
      return `#${getBlockElementId(date, index)}{${variables.join(";")}}`;
    }),
  );
  return [gridRule, ...dayRules, ...blockRules].join("");
}
