import type { RecordChanges } from "../records/syncedCollections";
import { isSameName } from "../text/normalizeName";
import type { CourseGrade } from "./courseGrade";
import { findTermInsertionIndex, groupGradesByTerm, type GradeTerm } from "./gradeTerms";

/** Lists the grades that must change for each to carry the name and index of its term. */
function listReassignedGrades(terms: GradeTerm[]): CourseGrade[] {
  return terms.flatMap(({ name, grades }, termIndex) =>
    grades
      .filter((grade) => grade.term !== name || grade.termIndex !== termIndex)
      .map((grade) => ({ ...grade, term: name, termIndex })),
  );
}

/** Adds or updates `grade`, in the existing term of that name if there is one. */
export function saveGrade(
  grades: readonly CourseGrade[],
  grade: Omit<CourseGrade, "termIndex">,
): RecordChanges {
  const terms = groupGradesByTerm(grades);
  const existingTerm = terms.find(({ name }) => isSameName(name, grade.term));
  const term = existingTerm ?? { name: grade.term, grades: [] };
  if (!existingTerm) terms.splice(findTermInsertionIndex(terms, term.name), 0, term);

  const otherGrades = listReassignedGrades(terms).filter(({ id }) => id !== grade.id);
  const savedGrade = { ...grade, term: term.name, termIndex: terms.indexOf(term) };
  return { courseGrades: { save: [...otherGrades, savedGrade] } };
}

/** A retake of `grade` goes on to replace the attempt that `grade` replaced. */
export function removeGrade(grades: readonly CourseGrade[], grade: CourseGrade): RecordChanges {
  const retakes = grades
    .filter(({ replacedGradeId }) => replacedGradeId === grade.id)
    .map((retake) => ({ ...retake, replacedGradeId: grade.replacedGradeId }));
  return { courseGrades: { save: retakes, removeIds: [grade.id] } };
}

export function renameTerm(term: GradeTerm, name: string): RecordChanges {
  return { courseGrades: { save: term.grades.map((grade) => ({ ...grade, term: name })) } };
}

export function moveTerm(
  terms: readonly GradeTerm[],
  fromIndex: number,
  toIndex: number,
): RecordChanges {
  const reorderedTerms = [...terms];
  const movedTerms = reorderedTerms.splice(fromIndex, 1);
  reorderedTerms.splice(toIndex, 0, ...movedTerms);
  return { courseGrades: { save: listReassignedGrades(reorderedTerms) } };
}
