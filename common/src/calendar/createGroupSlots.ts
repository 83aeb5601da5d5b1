import { groupBy } from "../collections/groupBy";
import { getWeekday, type LocalDate } from "../dates/localDate";
import { createSlots, listMeetings } from "../imports/slotPattern";
import type { ClassSlot, SlotPattern, Subject } from "../timetable/timetableRecords";
import { compressMeetings } from "./compressMeetings";
import { getSlotSeriesId, type MeetingSeries } from "./groupOccurrences";
import { mergeMeetings, type SeriesMeeting } from "./mergeMeetings";

interface GroupContext {
  /** From an earlier import of the group. */
  storedSlots: readonly ClassSlot[];
  /** The subject's slots from other sources. */
  otherSlots: readonly ClassSlot[];
  loggedRoomHashes: ReadonlyMap<string, string>;
  cutoffDate: LocalDate;
}

function listSeriesMeetings(slot: ClassSlot): SeriesMeeting[] {
  const { seriesId, attendanceWeight } = slot;
  return listMeetings([slot]).map((meeting) => ({ ...meeting, seriesId, attendanceWeight }));
}

function haveSameItems(left: readonly SeriesMeeting[], right: readonly SeriesMeeting[]): boolean {
  return left.length === right.length && left.every((meeting, index) => meeting === right[index]);
}

/** After a student's edits, the meetings of a series can differ in weekday, time and weight. */
function createPatterns(meetings: SeriesMeeting[]): SlotPattern[] {
  const meetingsByKey = groupBy(
    meetings.sort((left, right) => (left.date < right.date ? -1 : 1)),
    ({ date, start, end, attendanceWeight }) =>
      `${getWeekday(date)} ${start} ${end} ${attendanceWeight}`,
  );
  return [...meetingsByKey.values()].flatMap((similarMeetings) => {
    const { attendanceWeight } = similarMeetings[0];
    return compressMeetings(similarMeetings).map((pattern) => ({ ...pattern, attendanceWeight }));
  });
}

/** Returns the slots that one title has after the import of its `selectedSeries`. */
export function createGroupSlots(
  selectedSeries: readonly MeetingSeries[],
  subject: Subject,
  { storedSlots, otherSlots, ...mergeInput }: GroupContext,
): ClassSlot[] {
  const fileMeetings = selectedSeries.flatMap((series) => {
    const seriesId = getSlotSeriesId(series, subject.termId);
    const storedSlot = storedSlots.find((slot) => slot.seriesId === seriesId);
    const attendanceWeight = storedSlot?.attendanceWeight ?? 1;
    return series.meetings.map((meeting) => ({ ...meeting, seriesId, attendanceWeight }));
  });
  const storedMeetings = storedSlots.flatMap(listSeriesMeetings);
  const meetings = mergeMeetings({
    ...mergeInput,
    fileMeetings,
    storedMeetings,
    otherMeetings: listMeetings(otherSlots),
  });

  const storedMeetingsBySeriesId = groupBy(storedMeetings, ({ seriesId }) => seriesId);
  const meetingsBySeriesId = groupBy(meetings, ({ seriesId }) => seriesId);
  return [...meetingsBySeriesId].flatMap(([seriesId, seriesMeetings]) =>
    haveSameItems(seriesMeetings, storedMeetingsBySeriesId.get(seriesId) ?? [])
      ? storedSlots
          .filter((slot) => slot.seriesId === seriesId)
          .map((slot) => ({ ...slot, subjectId: subject.id }))
      : createSlots(createPatterns(seriesMeetings), seriesId, subject.id),
  );
}
