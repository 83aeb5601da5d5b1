import type { CourseGrade } from "./courseGrade";

export function getReplacedGradeIds(grades: readonly CourseGrade[]): Set<string> {
  return new Set(grades.flatMap((grade) => grade.replacedGradeId ?? []));
}

/**
 * Lists the attempts that the grade `gradeId` can replace. It leaves out attempts that another
 * grade replaces, and the grade's own retakes, which would form a cycle.
 */
export function listReplaceableGrades(
  grades: readonly CourseGrade[],
  gradeId: string,
): CourseGrade[] {
  const laterAttemptIds = new Set([gradeId]);
  // A Set iterator also visits the ids that are added during the loop.
  for (const attemptId of laterAttemptIds) {
    const retakes = grades.filter((grade) => grade.replacedGradeId === attemptId);
    for (const retake of retakes) laterAttemptIds.add(retake.id);
  }

  const replacedIds = getReplacedGradeIds(grades.filter((grade) => grade.id !== gradeId));
  return grades.filter(({ id }) => !laterAttemptIds.has(id) && !replacedIds.has(id));
}
