import { onDocumentCreated } from "firebase-functions/firestore";
import { removeUserData } from "./deletionJobs";
import { runExportJob } from "./runExportJob";

export { handleExportRequest } from "./handleExportRequest";

const MAX_TRIGGER_TIMEOUT_SECONDS = 540;

/** A job holds its compressed archive in memory, so it gets a large instance to itself. */
export const handleExportJobCreated = onDocumentCreated(
  {
    document: "users/{userId}/exportJobs/{jobId}",
    timeoutSeconds: MAX_TRIGGER_TIMEOUT_SECONDS,
    memory: "2GiB",
    concurrency: 1,
  },
  ({ params }) => runExportJob(params.userId, params.jobId, Date.now()),
);

export const handleDeletionJobCreated = onDocumentCreated(
  {
    document: "deletionJobs/{userId}",
    timeoutSeconds: MAX_TRIGGER_TIMEOUT_SECONDS,
    concurrency: 4,
  },
  ({ params }) => removeUserData(params.userId),
);
