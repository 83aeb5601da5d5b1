import { countDaysBetween, toMinuteOfDay } from "../dates/localDate";
import type { Task } from "../tasks/task";
import type { CalendarOccurrence } from "./calendarOccurrence";

export type EntryKind = Task["type"] | "holiday";

const HOLIDAY_PATTERNS = [
  /\b(holidays?|vacation|break|recess|reading week|closed|closure|day off)\b/i,
  /\bno (class|classes|lectures?|school|teaching)\b/i,
  /\b(christmas|easter|good friday|thanksgiving|new year|diwali|holi|eid)\b/i,
  /\b(labou?r|independence|republic|memorial|veterans) day\b/i,
  /férié|fermé|fermeture|vacances|congé|festivo|feriado|vacaciones|vacanz/i,
  /feiertag|ferien|vorlesungsfrei|vakantie|helgdag|放假|祝日/i,
];
const EXAM_PATTERN =
  /\b(exam|exams|examen|examination|mid-?terms?|mid-?sem|end-?sem|partiel|tentamen|esame)\b|klausur\b|\bprüfung\b|考试|試験/i;
const DEADLINE_PATTERN = /\b(due|deadline|abgabe|fällig)\b/i;
const COURSE_SUFFIX_PATTERN = /\[.+\]$/;

const DAY_MINUTES = 24 * 60;
const MIN_HOLIDAY_MINUTES = 6 * 60;
const MAX_DEADLINE_MINUTES = 1;
/** A title with more occurrences, such as "Exam preparation", is a class. */
const MAX_TASK_OCCURRENCE_COUNT = 2;

/** Returns undefined for an all-day occurrence. */
function getDurationMinutes({ date, endDate, startTime, endTime }: CalendarOccurrence) {
  if (!startTime || !endTime) return undefined;
  const dayCount = endDate ? countDaysBetween(date, endDate) : 0;
  return dayCount * DAY_MINUTES + toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

/**
 * Returns the function that classifies each of the `occurrenceCount` occurrences of `title`.
 * iCalendar has no field for this, so it goes by length and by words in the title.
 */
export function createClassifier(title: string, occurrenceCount: number) {
  const taskType = EXAM_PATTERN.test(title) ? "exam" : "assignment";
  const namesDeadline = DEADLINE_PATTERN.test(title);
  // Canvas appends the course to the title of each assignment.
  const namesHoliday =
    HOLIDAY_PATTERNS.some((pattern) => pattern.test(title)) &&
    !namesDeadline &&
    !COURSE_SUFFIX_PATTERN.test(title);
  const namesTask =
    (taskType === "exam" || namesDeadline) && occurrenceCount <= MAX_TASK_OCCURRENCE_COUNT;

  return (occurrence: CalendarOccurrence): EntryKind | "class" => {
    const minutes = getDurationMinutes(occurrence) ?? DAY_MINUTES;
    if (namesHoliday && minutes >= MIN_HOLIDAY_MINUTES) return "holiday";
    const hasClassLength = minutes > MAX_DEADLINE_MINUTES && minutes < DAY_MINUTES - 1;
    return hasClassLength && !namesTask && occurrence.startTime !== "23:59" ? "class" : taskType;
  };
}
