import { ApiError } from "@quadmate/common/api/ApiError";
import {
  SHARE_FORMAT_VERSION,
  sharedTimetableSchema,
  type SharedTimetable,
} from "@quadmate/common/sharing/sharedTimetable";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";

const getTimetableCache = createSessionResource(() => new Map<string, SharedTimetable>());

/** The copy behind a code never changes, so each code is looked up once per session. */
export async function fetchSharedTimetable(
  session: Session,
  code: string,
): Promise<SharedTimetable> {
  const cache = getTimetableCache(session);
  const cachedTimetable = cache.get(code);
  if (cachedTimetable) return cachedTimetable;

  const response = await session.backend.callApi("getSharedTimetable", { code });
  if (response.version > SHARE_FORMAT_VERSION) {
    throw new ApiError(
      "timetableVersionUnsupported",
      `version is ${response.version}, expected at most ${SHARE_FORMAT_VERSION}`,
    );
  }
  const timetable = sharedTimetableSchema.parse(response);
  cache.set(code, timetable);
  return timetable;
}
