import type { FreeStatus } from "@quadmate/common/campus/freeStatus";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { StatusBanner } from "../../components/feedback/StatusBanner";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { Icon } from "../../components/icons/Icon";
import { Screen } from "../../components/layout/Screen";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { ListCell } from "../../components/lists/ListCard";
import { VirtualList } from "../../components/lists/VirtualList";
import { PersonRow } from "../../components/people/PersonRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useNow } from "../../hooks/useNow";
import { useOpenDirectChat } from "../../hooks/useOpenDirectChat";
import { useProfile } from "../../hooks/useProfiles";
import { useLocale } from "../../providers/LocaleProvider";
import { formatDuration } from "../../translations/formatDuration";
import { OwnFreeStatusCard } from "./OwnFreeStatusCard";
import { useFreeStatuses } from "./useFreeStatuses";

const MAX_LISTED_STATUSES = 100;
const COUNTDOWN_THRESHOLD_MS = 15 * MINUTE_MS;
const NO_BREAK_SPACE = "\u00a0";

export function FreeNowScreen() {
  const { t } = useTranslation("campus");
  const isSuspended = useIsSuspended();
  const { ownStatus, statuses, error, retry } = useFreeStatuses(
    MAX_LISTED_STATUSES,
    useIsFocused(),
  );
  const count = statuses?.length ?? 0;

  function renderEmptyState() {
    if (error || !statuses) {
      return (
        <LoadingFallback query={{ error, retry }}>
          <ListSkeleton />
        </LoadingFallback>
      );
    }
    return (
      <EmptyState
        icon="coffee-outline"
        tone="success"
        title={t(ownStatus ? "free.emptyTitleWhileFree" : "free.emptyTitle")}
        message={t("free.emptyMessage")}
      />
    );
  }

  return (
    <Screen title={t("free.title")}>
      <StatusBanner offlineMessage={t("free.offline")} />
      <VirtualList
        data={statuses ?? []}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {isSuspended ? <SuspendedBanner /> : <OwnFreeStatusCard />}
            {count > 0 && <SectionHeader title={t("free.count", { count })} />}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === count - 1}>
            <FreePersonRow status={item} />
          </ListCell>
        )}
      />
    </Screen>
  );
}

function FreePersonRow({ status }: { status: FreeStatus }) {
  const { t } = useTranslation("campus");
  const { formatTime } = useLocale();
  const openDirectChat = useOpenDirectChat();
  const person = useProfile(status.id);
  const remainingMs = status.until - useNow();
  const expiry =
    remainingMs < COUNTDOWN_THRESHOLD_MS
      ? t("free.remaining", { duration: formatDuration(remainingMs) })
      : t("free.until", { time: formatTime(status.until) });

  return (
    <PersonRow
      person={person}
      subtitle={joinDetails(person.course, expiry.replaceAll(" ", NO_BREAK_SPACE))}
      onPress={() => openDirectChat(status.id)}
      trailing={
        <View className="size-10 items-center justify-center rounded-full bg-accent-soft">
          <Icon name="chat-outline" size={20} color="accent" />
        </View>
      }
    />
  );
}
