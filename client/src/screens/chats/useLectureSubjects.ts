import { getLectureConversationId, getLectureKey } from "@quadmate/common/chats/lectureKey";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useMemo } from "react";
import { useTimetable } from "../../hooks/useTimetable";
import { useCurrentUser } from "../../providers/SessionProvider";

/** The user's subjects by the id of their lecture chat. */
export function useLectureSubjects(): ReadonlyMap<string, Subject> {
  const { collegeId } = useCurrentUser();
  const { subjects } = useTimetable();

  return useMemo(() => {
    const subjectsByConversationId = new Map<string, Subject>();
    for (const subject of subjects) {
      const lectureKey = getLectureKey(collegeId, subject);
      if (lectureKey) subjectsByConversationId.set(getLectureConversationId(lectureKey), subject);
    }
    return subjectsByConversationId;
  }, [collegeId, subjects]);
}
