import { exportJobSchema } from "@quadmate/common/dataRights/exportJob";
import { lightFormat } from "date-fns/lightFormat";
import { collection, limit, orderBy, query } from "firebase/firestore";
import type { RemoteArchive } from "../../interfaces/DataRightsServices";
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

/** The file name includes `now`, because iOS refuses to save over an existing file. */
export function getRemoteArchive(
  { backend }: Session,
  fileUrl: string,
  now: number,
): RemoteArchive {
  return {
    url: `${backend.functionsUrl}/${fileUrl}`,
    fileName: `quadmate-data-${lightFormat(now, "yyyy-MM-dd-HHmmss")}.zip`,
  };
}
