import type { AttendanceMark, MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { partitionByEnd } from "@quadmate/common/attendance/classProgress";
import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import { addDaysToDate, getWeekStartDate, toLocalDate } from "@quadmate/common/dates/localDate";
import { MONDAY } from "@quadmate/common/dates/weekdays";
import { expandClassSlots } from "@quadmate/common/timetable/expandClassSlots";
import { suggestSubjectIcon } from "@quadmate/common/timetable/subjectAppearance";
import type {
  ClassSlot,
  Holiday,
  Subject,
  Term,
} from "@quadmate/common/timetable/timetableRecords";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { buildSlot, buildSubject, buildTerm } from "../fixtures/buildRecords";
import type { SeedContext } from "./seedPeople";

interface SeedCourse {
  subject: Pick<Subject, "id" | "name" | "code" | "section" | "colorIndex">;
  room: string;
  times: [weekday: number, start: string, end: string][];
  attendanceWeight?: number;
  /** Indexes, in date order, of the classes that are not marked "went". */
  markValues: Record<number, MarkValue>;
}

const ALGORITHMS: SeedCourse = {
  subject: { id: "algorithms", name: "Algorithms", code: "CS 201", section: "B", colorIndex: 0 },
  room: "Hall 2",
  times: [
    [1, "09:00", "10:00"],
    [2, "14:00", "15:00"],
    [3, "09:00", "10:00"],
    [4, "13:00", "14:00"],
  ],
  markValues: { 6: "bunked", 17: "cancelled", 18: "bunked" },
};
const LINEAR_ALGEBRA: SeedCourse = {
  subject: {
    id: "linear-algebra",
    name: "Linear Algebra",
    code: "MA 106",
    section: "A",
    colorIndex: 2,
  },
  room: "B-104",
  times: [
    [1, "11:00", "12:30"],
    [3, "11:00", "12:30"],
    [5, "12:00", "13:30"],
  ],
  markValues: { 2: "bunked", 5: "bunked", 8: "bunked", 9: "bunked", 11: "bunked" },
};
const DATABASES: SeedCourse = {
  subject: { id: "databases", name: "Databases", code: "CS 317", section: "A", colorIndex: 1 },
  room: "A-12",
  times: [
    [2, "09:30", "11:00"],
    [4, "09:30", "11:00"],
  ],
  markValues: { 3: "bunked" },
};
const ECONOMICS: SeedCourse = {
  subject: { id: "economics", name: "Economics", code: "HS 101", section: "C", colorIndex: 4 },
  room: "Hall 1",
  times: [[1, "14:00", "15:30"]],
  markValues: { 2: "bunked" },
};
const PHYSICS_LAB: SeedCourse = {
  subject: { id: "physics-lab", name: "Physics Lab", code: "PH 117", section: "L2", colorIndex: 3 },
  room: "Lab 3",
  times: [[3, "14:00", "16:00"]],
  attendanceWeight: 2,
  markValues: {},
};
const DESIGN: SeedCourse = {
  subject: { id: "design", name: "Design", code: "DE 250", section: "A", colorIndex: 5 },
  room: "Studio",
  times: [
    [2, "12:00", "13:00"],
    [5, "10:00", "11:00"],
  ],
  markValues: { 4: "bunked" },
};

const UNMARKED_CLASS_COUNT = 2;

/** Seeds five timetables in the sixth week of a 17-week term. */
export async function seedTimetables({ now, people }: SeedContext): Promise<void> {
  await seedFullTimetable(people.asha.id, now);
  await seedTimetable(people.mira.id, [ALGORITHMS, DESIGN], now);
  await seedTimetable(people.jon.id, [ALGORITHMS, LINEAR_ALGEBRA, PHYSICS_LAB], now);
  await seedTimetable(people.sana.id, [ALGORITHMS, DATABASES, ECONOMICS], now);
  await seedTimetable(people.theo.id, [ALGORITHMS, LINEAR_ALGEBRA, PHYSICS_LAB], now);
}

export function seedFullTimetable(userId: string, now: number): Promise<void> {
  const courses = [ALGORITHMS, LINEAR_ALGEBRA, DATABASES, ECONOMICS, PHYSICS_LAB, DESIGN];
  return seedTimetable(userId, courses, now);
}

async function seedTimetable(userId: string, courses: SeedCourse[], now: number): Promise<void> {
  const startDate = addDaysToDate(getWeekStartDate(toLocalDate(now), MONDAY), -5 * 7);
  const endDate = addDaysToDate(startDate, 16 * 7 + 4);
  const term = buildTerm({ id: "semester-4", name: "Semester 4", startDate, endDate });
  const subjects = courses.map(({ subject }) =>
    buildSubject({ ...subject, termId: term.id, iconName: suggestSubjectIcon(subject.name) }),
  );
  const slots = courses.flatMap((course) => createSlots(course, term));
  const holidays = createHolidays(term);
  const marks = createMarks(courses, slots, term, now);

  await writeSyncedRecords(userId, "terms", [term], now);
  await writeSyncedRecords(userId, "subjects", subjects, now);
  await writeSyncedRecords(userId, "classSlots", slots, now);
  await writeSyncedRecords(userId, "holidays", holidays, now);
  await writeSyncedRecords(userId, "attendanceMarks", marks, now);
}

function createSlots(course: SeedCourse, term: Term): ClassSlot[] {
  return course.times.map(([weekday, start, end]) =>
    buildSlot({
      id: `${course.subject.id}-${weekday}`,
      subjectId: course.subject.id,
      weekday,
      start,
      end,
      room: course.room,
      termStart: term.startDate,
      termEnd: term.endDate,
      attendanceWeight: course.attendanceWeight ?? 1,
    }),
  );
}

/** All lie after the current week. */
function createHolidays(term: Term): Holiday[] {
  function createHoliday(dayOffset: number, name: string): Holiday {
    const date = addDaysToDate(term.startDate, dayOffset);
    return { id: date, date, name };
  }
  return [
    createHoliday(45, "Foundation Day"),
    ...[63, 64, 65, 66, 67].map((dayOffset) => createHoliday(dayOffset, "Mid-term break")),
  ];
}

/** Marks every class that has ended, except the last ones before today. */
function createMarks(
  courses: SeedCourse[],
  slots: ClassSlot[],
  term: Term,
  now: number,
): AttendanceMark[] {
  const endedClasses = partitionByEnd(expandClassSlots(slots, [], term), now).ended;
  const unmarkedClasses = endedClasses
    .filter(({ date }) => date < toLocalDate(now))
    .slice(-UNMARKED_CLASS_COUNT);
  const markedClasses = endedClasses.filter((occurrence) => !unmarkedClasses.includes(occurrence));

  return courses.flatMap(({ subject, markValues }) =>
    markedClasses
      .filter(({ slot }) => slot.subjectId === subject.id)
      .map((occurrence, index) => ({
        ...toMarkTarget(occurrence),
        value: markValues[index] ?? "went",
      })),
  );
}
