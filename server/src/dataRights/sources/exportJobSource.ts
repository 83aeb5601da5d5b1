import { getExportJobs, removeExports } from "../exportJobs";
import type { UserDataSource } from "./userDataSource";

export const exportJobSource: UserDataSource = {
  collectionNames: ["exportJobs"],
  exportFiles: [],
  removeData: (userId) => removeExports(getExportJobs(userId)),
};
