import { getMarkId } from "../attendance/attendanceMark";
import type { LocalDate } from "../dates/localDate";
import { createOverlapCheck, type Meeting } from "../imports/slotPattern";
import type { ClassSlot } from "../timetable/timetableRecords";
import { hashRoom } from "./importLog";

export type SeriesMeeting = Meeting & Pick<ClassSlot, "seriesId" | "attendanceWeight">;

interface MergeInput {
  storedMeetings: readonly SeriesMeeting[];
  fileMeetings: readonly SeriesMeeting[];
  /** The meetings of the previous file, by occurrence id. */
  loggedRoomHashes: ReadonlyMap<string, string>;
  /** Stored meetings before this date are kept, because many exports omit the past. */
  cutoffDate: LocalDate;
  /** The subject's meetings from other sources, such as the class form. */
  otherMeetings: readonly Meeting[];
}

function getOccurrenceId({ seriesId, date }: SeriesMeeting): string {
  return getMarkId(seriesId, date);
}

/** Applies only what changed since the previous file, which preserves the student's own edits. */
export function mergeMeetings(input: MergeInput): SeriesMeeting[] {
  const { storedMeetings, fileMeetings, loggedRoomHashes, cutoffDate, otherMeetings } = input;
  const knownIds = new Set([...loggedRoomHashes.keys(), ...storedMeetings.map(getOccurrenceId)]);
  const fileMeetingsById = new Map(
    fileMeetings.map((meeting) => [getOccurrenceId(meeting), meeting]),
  );
  const overlapsOtherMeeting = createOverlapCheck(otherMeetings);
  const addedMeetings = fileMeetings.filter(
    (meeting) => !knownIds.has(getOccurrenceId(meeting)) && !overlapsOtherMeeting(meeting),
  );
  const overlapsAddedMeeting = createOverlapCheck(addedMeetings);

  function updateStoredMeeting(meeting: SeriesMeeting): SeriesMeeting[] {
    const fileMeeting = fileMeetingsById.get(getOccurrenceId(meeting));
    const loggedRoomHash = loggedRoomHashes.get(getOccurrenceId(meeting));
    if (fileMeeting) {
      const { room } = fileMeeting;
      return hashRoom(room) === loggedRoomHash ? [meeting] : [{ ...meeting, room }];
    }
    const isRemovedFromFile = loggedRoomHash !== undefined && meeting.date >= cutoffDate;
    // An overlap means that the file now has a move that the student made first.
    return isRemovedFromFile || overlapsAddedMeeting(meeting) ? [] : [meeting];
  }

  return [...storedMeetings.flatMap(updateStoredMeeting), ...addedMeetings];
}
