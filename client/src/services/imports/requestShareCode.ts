import { ApiError } from "@quadmate/common/api/ApiError";
import {
  MAX_SHARED_SUBJECT_COUNT,
  type SharedTimetable,
} from "@quadmate/common/sharing/sharedTimetable";
import type { CallApi } from "../backend/createApiCaller";

export async function requestShareCode(callApi: CallApi, timetable: SharedTimetable) {
  const subjectCount = timetable.subjects.length;
  if (subjectCount > MAX_SHARED_SUBJECT_COUNT) {
    throw new ApiError(
      "timetableTooLarge",
      `timetable has ${subjectCount} subjects, expected at most ${MAX_SHARED_SUBJECT_COUNT}`,
    );
  }
  return callApi("shareTimetable", timetable);
}
