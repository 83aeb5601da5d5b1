import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/feedback/ErrorState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useRequest } from "../../hooks/useRequest";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { fetchSharedTimetable } from "../../services/imports/fetchSharedTimetable";
import { SharePreview } from "./SharePreview";
import { useIsTargetPending } from "./useIsTargetPending";

export function SharedTimetableScreen({ route }: ScreenProps<"SharedTimetable">) {
  const { t } = useTranslation("imports");
  const session = useSession();
  const { code } = route.params;
  const { data, error, retry } = useRequest(code, () => fetchSharedTimetable(session, code));
  const isTargetPending = useIsTargetPending();

  if (data && !isTargetPending) return <SharePreview shared={data} />;
  return (
    <Screen title={t("preview.title")}>
      <ScrollContent>
        {error ? <ErrorState error={error} onRetry={retry} /> : <ListSkeleton />}
      </ScrollContent>
    </Screen>
  );
}
