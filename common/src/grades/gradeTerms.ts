import type { CourseGrade } from "./courseGrade";

export interface GradeTerm {
  name: string;
  grades: CourseGrade[];
}

function normalizeName(name: string): string {
  return name.normalize("NFKC").toLowerCase().replace(/\s/g, "");
}

/** Compares term or course names, ignoring case and spacing. */
export function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}

function compareGrades(left: CourseGrade, right: CourseGrade): number {
  return left.termIndex - right.termIndex || left.name.localeCompare(right.name);
}

/** Terms are ordered earliest first, and the grades of a term by course name. */
export function groupGradesByTerm(grades: readonly CourseGrade[]): GradeTerm[] {
  const termsByKey = new Map<string, GradeTerm>();
  for (const grade of [...grades].sort(compareGrades)) {
    const key = normalizeName(grade.term);
    const term = termsByKey.get(key) ?? { name: grade.term, grades: [] };
    term.grades.push(grade);
    termsByKey.set(key, term);
  }
  return [...termsByKey.values()];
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
