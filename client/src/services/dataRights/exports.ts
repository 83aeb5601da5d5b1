import { exportJobSchema } from "@quadmate/common/dataRights/exportJob";
import { collection, limit, orderBy, query } from "firebase/firestore";
import { createListQuery } from "../queries/liveQuery";
import type { Session } from "../session/Session";

/** Lists the newest job, if there is one. */
export function createExportJobsQuery({ backend, userId }: Session) {
  return createListQuery(
    { key: "exportJobs" },
    query(
      collection(backend.firestore, "users", userId, "exportJobs"),
      orderBy("createdAt", "desc"),
      limit(1),
    ),
    exportJobSchema,
  );
}
