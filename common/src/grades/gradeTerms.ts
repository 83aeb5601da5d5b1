import { groupBy } from "../collections/groupBy";
import { isSameName, normalizeName } from "../text/normalizeName";
import type { CourseGrade } from "./courseGrade";

export interface GradeTerm {
  name: string;
  grades: CourseGrade[];
}

function compareGrades(left: CourseGrade, right: CourseGrade): number {
  return left.termIndex - right.termIndex || left.name.localeCompare(right.name);
}

/** Terms are ordered earliest first, and the grades of a term by course name. */
export function groupGradesByTerm(grades: readonly CourseGrade[]): GradeTerm[] {
  const gradesByTerm = groupBy([...grades].sort(compareGrades), ({ term }) => normalizeName(term));
  return [...gradesByTerm.values()].map((termGrades) => ({
    name: termGrades[0].term,
    grades: termGrades,
  }));
}

/** True for names that differ only in their numbers, such as "Semester 4" after "Semester 2". */
function isNumberedAfter(name: string, otherName: string): boolean {
  const removeNumbers = (text: string) => text.replace(/\d+/g, "");
  const padNumbers = (text: string) =>
    normalizeName(text.replace(/\d+/g, (digits) => digits.padStart(4, "0")));

  return (
    isSameName(removeNumbers(name), removeNumbers(otherName)) &&
    padNumbers(name) > padNumbers(otherName)
  );
}

/** A new term goes last, unless its number places it before an existing term. */
export function findTermInsertionIndex(terms: readonly GradeTerm[], termName: string): number {
  const index = terms.findIndex((term) => isNumberedAfter(term.name, termName));
  return index === -1 ? terms.length : index;
}
