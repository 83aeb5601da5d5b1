import { findUserParticipant } from "@quadmate/common/splits/splitGroup";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSession } from "../../providers/SessionProvider";
import { createSplitGroupsQuery } from "../../services/splits/splitQueries";
import { SummarySkeleton } from "../money/SummarySkeleton";
import { GroupProvider } from "./GroupProvider";
import { LoadingFallback } from "./LoadingFallback";

/**
 * Renders the screen in `children` once its group is known. It listens while mounted, not only
 * while focused: a group's stacked screens then share one listener, which is billed once.
 */
export function GroupLoader({ groupId, children }: PropsWithChildren<{ groupId: string }>) {
  const { t } = useTranslation("splits");
  const session = useSession();
  const query = useLiveQuery(createSplitGroupsQuery(session));
  const group = query.data?.find(({ id }) => id === groupId);
  const me = group && findUserParticipant(group, session.userId);

  if (me) {
    return (
      <GroupProvider group={group} me={me}>
        {children}
      </GroupProvider>
    );
  }
  return (
    <Screen title={t("group.fallbackTitle")}>
      <ScrollContent>
        {query.data && !query.isFromCache ? (
          <EmptyState
            icon="account-off-outline"
            tone="neutral"
            title={t("group.missingTitle")}
            message={t("group.missingMessage")}
          />
        ) : (
          <LoadingFallback query={query}>
            <SummarySkeleton />
          </LoadingFallback>
        )}
      </ScrollContent>
    </Screen>
  );
}
