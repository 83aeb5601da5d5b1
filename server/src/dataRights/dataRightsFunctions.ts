import { onDocumentCreated } from "firebase-functions/firestore";
import { removeUserData } from "./deletionJobs";
import { runExportJob } from "./runExportJob";

export { handleExportRequest } from "./handleExportRequest";

/** 540 seconds is the longest that a trigger can run. */
const JOB_OPTIONS = { timeoutSeconds: 540, concurrency: 4 };

export const handleExportJobCreated = onDocumentCreated(
  { document: "users/{userId}/exportJobs/{jobId}", ...JOB_OPTIONS },
  ({ params }) => runExportJob(params.userId, params.jobId, Date.now()),
);

export const handleDeletionJobCreated = onDocumentCreated(
  { document: "deletionJobs/{userId}", ...JOB_OPTIONS },
  ({ params }) => removeUserData(params.userId),
);
