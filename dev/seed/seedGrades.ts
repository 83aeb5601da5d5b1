import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import {
  TARGET_CGPA_SETTING,
  UPCOMING_CREDITS_SETTING,
} from "@quadmate/common/grades/gradeSettings";
import { deriveId } from "@quadmate/common/records/deriveId";
import { writeSyncedRecords } from "../../server/src/records/writeSyncedRecords";
import { buildGrade } from "../fixtures/buildGrade";
import type { SeedContext } from "./seedPeople";

type SeedCourse = [name: string, credits: number, gradePoint: CourseGrade["gradePoint"]];

const COURSES_BY_TERM: SeedCourse[][] = [
  [
    ["Calculus", 5, 7],
    ["Introduction to Programming", 6, 9],
    ["Chemistry", 4, 7],
    ["Mechanics", 5, 8],
  ],
  [
    ["Data Structures", 6, 9],
    ["Discrete Mathematics", 5, 8],
    ["Digital Logic", 5, 8],
    ["Differential Equations", 4, 7],
  ],
  [
    ["Operating Systems", 6, 9],
    ["Probability", 6, 10],
    ["Computer Architecture", 6, 8.5],
    ["Technical Writing", 2, 7],
    ["Yoga", 1, "pass"],
  ],
];

export async function seedGrades({ now, people }: SeedContext): Promise<void> {
  const grades = COURSES_BY_TERM.flatMap((courses, termIndex) =>
    courses.map(([name, credits, gradePoint]) =>
      buildGrade({
        id: deriveId(name),
        term: `Semester ${termIndex + 1}`,
        termIndex,
        name,
        credits,
        gradePoint,
      }),
    ),
  );
  const settings = [
    { id: TARGET_CGPA_SETTING.id, value: 8.5 },
    { id: UPCOMING_CREDITS_SETTING.id, value: 20 },
  ];
  await writeSyncedRecords(people.asha.id, "courseGrades", grades, now);
  await writeSyncedRecords(people.asha.id, "settings", settings, now);
}
