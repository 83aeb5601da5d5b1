import { queryUserBugReports, removeUserBugReports } from "../../support/bugReports";
import { streamRecords } from "./streamRecords";
import type { UserDataSource } from "./userDataSource";

export const bugReportSource: UserDataSource = {
  collectionNames: ["bugReports"],
  exportFiles: [
    {
      name: "bugReports",
      description: "Bugs you reported",
      readRecords: ({ user }) => streamRecords(queryUserBugReports(user.id)),
    },
  ],
  removeData: removeUserBugReports,
};
