import { getMarkId } from "../attendance/attendanceMark";
import { groupBy } from "../collections/groupBy";
import { getWeekStartDate, type LocalDate } from "../dates/localDate";
import { MONDAY } from "../dates/weekdays";
import { createOverlapCheck, type Meeting } from "../imports/slotPattern";
import type { ClassSlot } from "../timetable/timetableRecords";
import { hashRoom } from "./classLog";

export type SeriesMeeting = Meeting & Pick<ClassSlot, "seriesId" | "attendanceWeight">;

interface MergeInput {
  storedMeetings: readonly SeriesMeeting[];
  fileMeetings: readonly SeriesMeeting[];
  /** The meetings of the previous file, by occurrence id. */
  loggedRoomHashes: ReadonlyMap<string, string>;
  /** Stored meetings before this date stay even if the file lacks them. */
  cutoffDate: LocalDate;
  /** The subject's meetings from other sources, such as the class form. */
  otherMeetings: readonly Meeting[];
}

function getOccurrenceId({ seriesId, date }: SeriesMeeting): string {
  return getMarkId(seriesId, date);
}

/** Returns the function that finds the meeting that a new one replaces: on its date, or in its week. */
function createPredecessorFinder(removedMeetings: readonly SeriesMeeting[]) {
  const meetingsByWeek = groupBy(removedMeetings, ({ date }) => getWeekStartDate(date, MONDAY));
  return ({ date }: SeriesMeeting): SeriesMeeting | undefined => {
    if (meetingsByWeek.size === 0) return undefined;
    const candidates = meetingsByWeek.get(getWeekStartDate(date, MONDAY));
    return candidates?.find((candidate) => candidate.date === date) ?? candidates?.[0];
  };
}

/**
 * Applies only what changed since the previous file, which preserves the student's own edits. An
 * unchanged meeting is returned as the same object.
 */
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

  function isRemoved(stored: SeriesMeeting): boolean {
    const id = getOccurrenceId(stored);
    if (fileMeetingsById.has(id)) return false;
    // An overlap means that the file now has a move that the student made first.
    return (loggedRoomHashes.has(id) && stored.date >= cutoffDate) || overlapsAddedMeeting(stored);
  }

  function mergeRoom(stored: SeriesMeeting, fileRoom: string | null): string | null {
    const isUnchangedInFile = hashRoom(fileRoom) === loggedRoomHashes.get(getOccurrenceId(stored));
    return isUnchangedInFile ? stored.room : fileRoom;
  }

  function updateRoom(stored: SeriesMeeting): SeriesMeeting {
    const fileMeeting = fileMeetingsById.get(getOccurrenceId(stored));
    const room = fileMeeting ? mergeRoom(stored, fileMeeting.room) : stored.room;
    return room === stored.room ? stored : { ...stored, room };
  }

  const findPredecessor = createPredecessorFinder(storedMeetings.filter(isRemoved));
  function inheritEdits(added: SeriesMeeting): SeriesMeeting {
    const predecessor = findPredecessor(added);
    if (!predecessor) return added;
    const { attendanceWeight } = predecessor;
    return { ...added, attendanceWeight, room: mergeRoom(predecessor, added.room) };
  }

  const keptMeetings = storedMeetings.filter((stored) => !isRemoved(stored));
  return [...keptMeetings.map(updateRoom), ...addedMeetings.map(inheritEdits)];
}
