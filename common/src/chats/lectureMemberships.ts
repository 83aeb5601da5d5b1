import { DAY_MS } from "../dates/durations";
import type { Subject, Term } from "../timetable/timetableRecords";
import { getLectureConversationId, getLectureKey } from "./lectureKey";

export const LECTURE_GRACE_DAYS = 30;
export const MAX_LECTURE_COUNT = 40;

export interface LectureMembership {
  conversationId: string;
  lectureKey: string;
  expiresAt: number;
}

/** Membership lasts through the last grace day, in UTC. An archived or missing term grants none. */
export function getMembershipExpiry(term: Term | undefined): number {
  if (!term || term.archived) return 0;
  return Date.parse(term.endDate) + (LECTURE_GRACE_DAYS + 1) * DAY_MS;
}

/** The lecture chats that a student's timetable grants at `now`. */
export function listLectureMemberships(
  student: { collegeId: string; subjects: readonly Subject[]; terms: readonly Term[] },
  now: number,
): LectureMembership[] {
  const expiriesByKey = new Map<string, number>();
  for (const subject of student.subjects) {
    const lectureKey = getLectureKey(student.collegeId, subject);
    const expiresAt = getMembershipExpiry(student.terms.find(({ id }) => id === subject.termId));
    if (lectureKey === null || expiresAt <= now) continue;
    expiriesByKey.set(lectureKey, Math.max(expiresAt, expiriesByKey.get(lectureKey) ?? 0));
  }
  return [...expiriesByKey].slice(0, MAX_LECTURE_COUNT).map(([lectureKey, expiresAt]) => ({
    conversationId: getLectureConversationId(lectureKey),
    lectureKey,
    expiresAt,
  }));
}
