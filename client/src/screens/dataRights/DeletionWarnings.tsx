import { getUserBalance } from "@quadmate/common/splits/splitGroup";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useLocale } from "../../providers/LocaleProvider";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { createSplitGroupsQuery } from "../../services/splits/splitQueries";

/** What this account should know before it is deleted. */
export function DeletionWarnings() {
  const { t } = useTranslation("dataRights");
  const { formatDate } = useLocale();
  const { id: userId, suspendedUntil } = useCurrentUser();
  const isSuspended = useIsSuspended();
  const { data: groups = [] } = useLiveQuery(createSplitGroupsQuery(useSession()), useIsFocused());
  const hasOpenBalance = groups.some((group) => getUserBalance(group, userId) !== 0);

  return (
    <>
      {isSuspended && suspendedUntil !== null && (
        <Banner
          tone="warning"
          icon="account-clock-outline"
          message={t("delete.suspended", { date: formatDate(suspendedUntil, "long") })}
        />
      )}
      {hasOpenBalance && (
        <Banner tone="warning" icon="scale-balance" message={t("delete.balances")} />
      )}
    </>
  );
}
