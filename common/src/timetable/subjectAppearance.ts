import { SUBJECT_COLOR_COUNT, type Subject } from "./timetableRecords";

const DEFAULT_SUBJECT_ICON = "book-open-variant";

/** The first matching pattern suggests a subject's icon. */
const ICON_PATTERNS = [
  ["database-outline", /database|dbms|sql/i],
  ["code-braces", /algorithm|program|software|comput|informati|data struct/i],
  ["function-variant", /math|algebra|calculus|analysis|geometr/i],
  ["chart-bell-curve", /statisti|probab/i],
  ["flask-outline", /chemi|\blabs?\b|laborator/i],
  ["atom", /physics|physik|quantum/i],
  ["dna", /bio|geneti/i],
  ["stethoscope", /medic|anatom|nurs|pharma|health/i],
  ["chart-line", /econ|financ|account|market/i],
  ["briefcase-outline", /business|manage/i],
  ["scale-balance", /\blaw|legal|politi|ethic/i],
  ["palette-outline", /design|\barts?\b|studio|draw/i],
  ["chip", /electr|circuit|signal/i],
  ["cog-outline", /mechani|engineer|thermo/i],
  ["translate", /language|english|french|german|spanish|writing/i],
  ["bank-outline", /histor|architect|philosoph/i],
  ["earth", /geo|environment|climate/i],
  ["brain", /psych|neuro|sociolog/i],
  ["music-note", /music/i],
  ["run", /\bsport|physical ed|fitness|yoga/i],
] as const;

export const SUBJECT_ICON_NAMES = [
  DEFAULT_SUBJECT_ICON,
  ...ICON_PATTERNS.map(([iconName]) => iconName),
] as const;
type SubjectIconName = (typeof SUBJECT_ICON_NAMES)[number];

export function suggestSubjectIcon(subjectName: string): SubjectIconName {
  const match = ICON_PATTERNS.find(([, pattern]) => pattern.test(subjectName));
  return match?.[0] ?? DEFAULT_SUBJECT_ICON;
}

/** A newer release may have stored an icon that this one does not know. */
export function resolveSubjectIcon(iconName: string): SubjectIconName {
  return SUBJECT_ICON_NAMES.find((name) => name === iconName) ?? DEFAULT_SUBJECT_ICON;
}

/** Returns the colour index that `subjects` use least. */
export function suggestColorIndex(subjects: readonly Pick<Subject, "colorIndex">[]): number {
  const usageCounts = Array.from(
    { length: SUBJECT_COLOR_COUNT },
    (_, colorIndex) => subjects.filter((subject) => subject.colorIndex === colorIndex).length,
  );
  return usageCounts.indexOf(Math.min(...usageCounts));
}
