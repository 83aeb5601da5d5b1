import { z } from "zod";
import { groupBy } from "../collections/groupBy";
import { countDaysBetween } from "../dates/localDate";
import { listMeetings } from "../imports/slotPattern";
import {
  slotPatternSchema,
  subjectSchema,
  termSchema,
  type ClassSlot,
  type SlotPattern,
  type Subject,
  type Term,
} from "../timetable/timetableRecords";

export const SHARE_FORMAT_VERSION = 1;
export const SHARE_LIFETIME_DAYS = 7;
export const MAX_SHARED_SUBJECT_COUNT = 200;
const MAX_SHARED_SLOT_COUNT = 2000;
const MAX_SLOT_DAYS = 10 * 366;

const sharedSlotSchema = slotPatternSchema.refine(
  ({ start, end, termStart, termEnd }) =>
    start < end && termStart <= termEnd && countDaysBetween(termStart, termEnd) <= MAX_SLOT_DAYS,
  `expected start before end, and termEnd within ${MAX_SLOT_DAYS} days after termStart`,
);

const sharedSubjectSchema = subjectSchema
  .pick({ name: true, code: true, section: true, colorIndex: true, iconName: true })
  .extend({
    /** Each item holds the slots of one series. */
    series: z
      .array(z.array(sharedSlotSchema).min(1).max(MAX_SHARED_SLOT_COUNT))
      .max(MAX_SHARED_SLOT_COUNT),
  });
export type SharedSubject = z.infer<typeof sharedSubjectSchema>;

/** A copy of a timetable. It has no ids, marks, targets, initial counts, holidays or owner. */
export const sharedTimetableSchema = z.object({
  version: z.literal(SHARE_FORMAT_VERSION),
  term: termSchema.pick({ name: true, startDate: true, endDate: true }),
  subjects: z.array(sharedSubjectSchema).min(1).max(MAX_SHARED_SUBJECT_COUNT),
});
export type SharedTimetable = z.infer<typeof sharedTimetableSchema>;

/** Weeks start on Monday. */
function getSortKey({ weekday, start, termStart }: SlotPattern): string {
  return `${weekday || 7} ${start} ${termStart}`;
}

export function createSharedTimetable(
  term: Term,
  subjects: readonly Subject[],
  slots: readonly ClassSlot[],
): SharedTimetable {
  const sortedSlots = slots
    .filter((slot) => listMeetings([slot]).length > 0)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  const slotsBySubjectId = groupBy(sortedSlots, (slot) => slot.subjectId);

  return {
    version: SHARE_FORMAT_VERSION,
    term: { name: term.name, startDate: term.startDate, endDate: term.endDate },
    subjects: subjects.flatMap(({ id, name, code, section, colorIndex, iconName }) => {
      const slotsBySeriesId = groupBy(slotsBySubjectId.get(id) ?? [], (slot) => slot.seriesId);
      const series = [...slotsBySeriesId.values()].map((seriesSlots) =>
        seriesSlots.map((slot) => slotPatternSchema.parse(slot)),
      );
      return series.length > 0 ? [{ name, code, section, colorIndex, iconName, series }] : [];
    }),
  };
}

export function listSharedPatterns({ subjects }: SharedTimetable): SlotPattern[] {
  return subjects.flatMap((subject) => subject.series.flat());
}
