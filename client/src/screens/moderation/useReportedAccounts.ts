import type { ReportGroup } from "@quadmate/common/moderation/groupReports";
import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useCanReachServer } from "../../hooks/useCanReachServer";
import { useRequest } from "../../hooks/useRequest";
import { useSession } from "../../providers/SessionProvider";

type AccountsById = ReadonlyMap<string, ModeratedAccount | null>;

/**
 * The accounts that `groups` are about; a deleted account is null. They reload whenever a group
 * is added or removed, because a decision on one report changes the status shown on the others.
 */
export function useReportedAccounts(groups: readonly ReportGroup[]) {
  const { backend } = useSession();
  const isFocused = useIsFocused();
  const canReachServer = useCanReachServer();

  async function fetchAccounts(): Promise<AccountsById> {
    const userIds = [...new Set(groups.map(({ firstReport }) => firstReport.targetUserId))];
    const accounts = await backend.callApi("listModeratedAccounts", { userIds });
    return new Map(
      userIds.map((userId) => [userId, accounts.find(({ id }) => id === userId) ?? null]),
    );
  }

  const isEnabled = isFocused && canReachServer && groups.length > 0;
  const groupKey = groups.map(({ firstReport }) => firstReport.id).join();
  const { data, error, retry } = useRequest(isEnabled ? groupKey : null, fetchAccounts);

  // The previous accounts stay on screen during a reload.
  const [accountsById, setAccountsById] = useState<AccountsById>(new Map());
  if (data && data !== accountsById) setAccountsById(data);
  return { accountsById, error, retry };
}
