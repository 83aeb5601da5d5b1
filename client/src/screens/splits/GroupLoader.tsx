import { findUserParticipant } from "@quadmate/common/splits/splitGroup";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { MissingRecordScreen } from "../../components/feedback/MissingRecordScreen";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createSplitGroupsQuery } from "../../services/splits/splitQueries";
import { SummarySkeleton } from "../money/SummarySkeleton";
import { GroupProvider } from "./GroupProvider";

/**
 * Renders the screen in `children` once its group is known. It listens while mounted, not only
 * while focused: a group's stacked screens then share one listener, which is billed once.
 */
export function GroupLoader({ groupId, children }: PropsWithChildren<{ groupId: string }>) {
  const { t } = useTranslation("splits");
  const session = useSession();
  const query = useLiveQuery(createSplitGroupsQuery(session));
  const group = query.data?.find(({ id }) => id === groupId);
  const ownParticipant = group && findUserParticipant(group, session.userId);

  if (ownParticipant) {
    return (
      <GroupProvider group={group} ownParticipant={ownParticipant}>
        {children}
      </GroupProvider>
    );
  }
  if (query.data && !query.isFromCache) {
    return (
      <MissingRecordScreen
        icon="account-off-outline"
        title={t("group.missingTitle")}
        message={t("group.missingMessage")}
      />
    );
  }
  return (
    <Screen title={t("group.fallbackTitle")}>
      <ScrollContent>
        <LoadingFallback query={query}>
          <SummarySkeleton />
        </LoadingFallback>
      </ScrollContent>
    </Screen>
  );
}
