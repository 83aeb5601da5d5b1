import { anonymizeSplitMember } from "../../splits/anonymizeSplitMember";
import { exportSplitGroups } from "../../splits/exportSplitGroups";
import type { UserDataSource } from "./userDataSource";

export const splitSource: UserDataSource = {
  collectionNames: ["splitGroups", "entries", "splitInvites"],
  exportFiles: [
    {
      name: "splitGroups",
      description: "Your split groups and balances, with the bills and payments you added",
      async *readRecords({ user }) {
        yield* await exportSplitGroups(user.id);
      },
    },
  ],
  removeData: anonymizeSplitMember,
};
