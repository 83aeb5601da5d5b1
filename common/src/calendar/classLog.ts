import { getMarkId } from "../attendance/attendanceMark";
import { groupBy } from "../collections/groupBy";
import { addDaysToDate, countDaysBetween } from "../dates/localDate";
import { deriveId } from "../records/deriveId";
import type { SyncedRecord } from "../records/syncedCollections";
import type { SlotPattern } from "../timetable/timetableRecords";

// The class log holds the meetings of the last imported file, so that the next import can tell a
// change in the file from a student's edit. Each pattern is one setting:
//   id     importLog_<seriesId>_<pattern index>
//   value  <first date> <1 or 0 for each week> <hash of the room>

type Setting = SyncedRecord<"settings">;

const ID_PREFIX = "importLog_";

const hashesByRoom = new Map<string | null, string>();

/** Cached, because hashing is slow and a calendar has few rooms. */
export function hashRoom(room: string | null): string {
  const hash = hashesByRoom.get(room) ?? deriveId("room", room ?? "");
  hashesByRoom.set(room, hash);
  return hash;
}

function formatWeekFlags({
  termStart,
  termEnd,
  intervalWeeks,
  excludedDates,
}: SlotPattern): string {
  const getWeekIndex = (date: string) => countDaysBetween(termStart, date) / 7;
  const excludedIndexes = excludedDates.map(getWeekIndex);
  const flags = Array.from({ length: getWeekIndex(termEnd) + 1 }, (_, weekIndex) =>
    weekIndex % intervalWeeks === 0 && !excludedIndexes.includes(weekIndex) ? "1" : "0",
  );
  return flags.join("");
}

export function createClassLog(seriesId: string, patterns: readonly SlotPattern[]): Setting[] {
  return patterns.map((pattern, index) => ({
    id: `${ID_PREFIX}${seriesId}_${index}`,
    value: `${pattern.termStart} ${formatWeekFlags(pattern)} ${hashRoom(pattern.room)}`,
  }));
}

function getLoggedSeriesId({ id }: Setting): string {
  return id.slice(ID_PREFIX.length, id.lastIndexOf("_"));
}

/** Returns the class log among `settings`, by `seriesId`. */
export function groupClassLog(settings: readonly Setting[]): Map<string, Setting[]> {
  return groupBy(
    settings.filter(({ id }) => id.startsWith(ID_PREFIX)),
    getLoggedSeriesId,
  );
}

/** Returns the room hash of each logged meeting, by occurrence id. */
export function parseClassLog(logSettings: readonly Setting[]): Map<string, string> {
  const roomHashes = new Map<string, string>();
  for (const setting of logSettings) {
    const [firstDate = "", weekFlags = "", roomHash = ""] = String(setting.value).split(" ");
    [...weekFlags].forEach((flag, weekIndex) => {
      const date = addDaysToDate(firstDate, weekIndex * 7);
      if (flag === "1") roomHashes.set(getMarkId(getLoggedSeriesId(setting), date), roomHash);
    });
  }
  return roomHashes;
}
