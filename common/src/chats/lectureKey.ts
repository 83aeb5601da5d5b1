import { deriveId } from "../records/deriveId";
import type { Subject } from "../timetable/timetableRecords";

/** Keeps letters and digits, and a dot between digits: 18.01 and 1.801 are different subjects. */
function normalizeCode(code: string | null): string {
  const parts = code
    ?.normalize("NFKC")
    .toUpperCase()
    .match(/\d+(\.\d+)+|[\p{L}\p{M}\p{N}]/gu);
  return parts?.join("") ?? "";
}

/** Classmates get the same key however they type the code. Null if `subject` has no usable code. */
export function getLectureKey(
  collegeId: string,
  subject: Pick<Subject, "code" | "section">,
): string | null {
  const code = normalizeCode(subject.code);
  const section = normalizeCode(subject.section).replace(/^0+(?=\d)/, "");
  return code === "" ? null : `${collegeId}:${code}:${section}`;
}

/** The code and section in `lectureKey`, such as "CS201 B". */
export function formatLectureKey(lectureKey: string): string {
  return lectureKey.split(":").slice(1).join(" ").trim();
}

export function getLectureConversationId(lectureKey: string): string {
  return deriveId("lecture", lectureKey);
}
