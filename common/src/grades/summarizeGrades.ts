import { calculateGpa, sumGradedCredits } from "./calculateGpa";
import type { CourseGrade } from "./courseGrade";
import { groupGradesByTerm, type GradeTerm } from "./gradeTerms";
import { getReplacedGradeIds } from "./retakes";

export interface TermSummary extends GradeTerm {
  gpa: number | null;
}

export interface GradeSummary {
  /** Earliest first. */
  terms: TermSummary[];
  replacedGradeIds: Set<string>;
  /** Every grade that no retake replaces. */
  currentGrades: CourseGrade[];
  gradedCredits: number;
  cgpa: number | null;
  /** The change in CGPA over the latest term that has a GPA. Null before the second such term. */
  cgpaChange: number | null;
}

export function summarizeGrades(grades: readonly CourseGrade[]): GradeSummary {
  const replacedGradeIds = getReplacedGradeIds(grades);
  const isCurrent = (grade: CourseGrade) => !replacedGradeIds.has(grade.id);
  const currentGrades = grades.filter(isCurrent);
  const terms = groupGradesByTerm(grades).map((term) => ({
    ...term,
    gpa: calculateGpa(term.grades.filter(isCurrent)),
  }));
  const cgpa = calculateGpa(currentGrades);
  const previousCgpa = calculatePreviousCgpa(terms);

  return {
    terms,
    replacedGradeIds,
    currentGrades,
    gradedCredits: sumGradedCredits(currentGrades),
    cgpa,
    cgpaChange:
      cgpa === null || previousCgpa === null ? null : Math.round((cgpa - previousCgpa) * 100) / 100,
  };
}

/** The CGPA as it stood before the latest term with a GPA, and so before that term's retakes. */
function calculatePreviousCgpa(terms: TermSummary[]): number | null {
  const latestIndex = terms.findLastIndex((term) => term.gpa !== null);
  const earlierGrades = terms.slice(0, Math.max(0, latestIndex)).flatMap((term) => term.grades);
  const replacedGradeIds = getReplacedGradeIds(earlierGrades);
  return calculateGpa(earlierGrades.filter((grade) => !replacedGradeIds.has(grade.id)));
}
