import { formatShortCode } from "@quadmate/common/codes/shortCode";
import {
  createSharedTimetable,
  type SharedTimetable,
} from "@quadmate/common/sharing/sharedTimetable";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { CodeCard, CodeCardSkeleton } from "../../components/codes/CodeCard";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ErrorState } from "../../components/feedback/ErrorState";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useRequest } from "../../hooks/useRequest";
import { useTimetable } from "../../hooks/useTimetable";
import { useLocale } from "../../providers/LocaleProvider";
import { useIsOnline, useServices } from "../../providers/ServicesProvider";
import { requestShareCode } from "../../services/imports/requestShareCode";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";

export function ShareTimetableScreen() {
  const { t } = useTranslation("imports");
  const isSuspended = useIsSuspended();
  const { term, subjects, slots } = useTimetable();
  const timetable = useMemo(
    () => term && createSharedTimetable(term, subjects, slots),
    [slots, subjects, term],
  );

  if (isSuspended) return <SuspendedNotice />;
  if (timetable && timetable.subjects.length > 0) return <ShareCode timetable={timetable} />;
  return (
    <Screen title={t("share.title")}>
      <ScrollContent>
        <TimetableEmptyState />
      </ScrollContent>
    </Screen>
  );
}

function SuspendedNotice() {
  const { t } = useTranslation("imports");
  return (
    <Screen title={t("share.title")}>
      <ScrollContent>
        <SuspendedBanner />
        <EmptyState
          icon="qrcode-remove"
          tone="warning"
          title={t("share.suspendedTitle")}
          message={t("share.suspendedMessage")}
        />
      </ScrollContent>
    </Screen>
  );
}

function ShareCode({ timetable }: { timetable: SharedTimetable }) {
  const { t } = useTranslation("imports");
  const { backend, shareText } = useServices();
  const { formatDate } = useLocale();
  const isOnline = useIsOnline();
  const {
    data: share,
    error,
    retry,
  } = useRequest(JSON.stringify(timetable), () => requestShareCode(backend.callApi, timetable));
  const [sendCode] = useAsyncAction((code: string) =>
    shareText(t("share.message", { code: formatShortCode(code) })),
  );

  function renderCode() {
    if (share) {
      const caption = t("share.expiry", { date: formatDate(share.expiresAt) });
      return <CodeCard code={share.code} caption={caption} />;
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t("share.offlineTitle")}
          message={t("share.offlineMessage")}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={retry} /> : <CodeCardSkeleton />;
  }

  return (
    <Screen
      title={t("share.title")}
      footer={
        share && (
          <Button
            icon="share-variant-outline"
            label={t("share.send")}
            onPress={() => sendCode(share.code)}
          />
        )
      }
    >
      <ScrollContent>
        {renderCode()}
        <ListCard>
          <ListRow
            icon="calendar-check-outline"
            title={t("share.includedTitle", { count: timetable.subjects.length })}
            subtitle={t("share.includedMessage")}
          />
          <ListRow
            icon="lock-outline"
            title={t("share.privateTitle")}
            subtitle={t("share.privateMessage")}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
