import type { ReportGroup } from "@quadmate/common/moderation/groupReports";
import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useRequest } from "../../hooks/useRequest";
import { useSession } from "../../providers/SessionProvider";

/**
 * The accounts that `groups` are about; a deleted account is null. They reload whenever a group
 * comes or goes, because a decision on one report changes the standing shown on the others.
 */
export function useReportedAccounts(groups: readonly ReportGroup[]) {
  const { backend } = useSession();
  const isFocused = useIsFocused();
  const canReachServer = useCanReachServer();
  const [accountsById, setAccountsById] = useState(new Map<string, ModeratedAccount | null>());

  async function loadAccounts(): Promise<void> {
    const userIds = [...new Set(groups.map(({ firstReport }) => firstReport.targetUserId))];
    const accounts = await backend.callApi("listModeratedAccounts", { userIds });
    setAccountsById(
      new Map(userIds.map((userId) => [userId, accounts.find(({ id }) => id === userId) ?? null])),
    );
  }

  const isEnabled = isFocused && canReachServer && groups.length > 0;
  const groupKey = groups.map(({ firstReport }) => firstReport.id).join();
  const { error, retry } = useRequest(isEnabled ? groupKey : null, loadAccounts);
  return { accountsById, error, retry };
}
