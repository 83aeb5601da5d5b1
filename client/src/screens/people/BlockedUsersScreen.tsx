import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/avatars/Avatar";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { LoadingFallback } from "../../components/feedback/LoadingFallback";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ListCell } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { VirtualList } from "../../components/lists/VirtualList";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useSafetyActions } from "../../hooks/useSafetyActions";
import { useLocale } from "../../providers/LocaleProvider";
import type { BlockedUser } from "../../services/people/blocks";
import { useBlockedUsers } from "./useBlockedUsers";

export function BlockedUsersScreen() {
  const { t } = useTranslation("people");
  const { blockedUsers, isLoaded, error, retry } = useBlockedUsers();

  function renderEmptyState() {
    if (error || !isLoaded) {
      return (
        <LoadingFallback query={{ error, retry }} offlineMessage={t("blockedUsers.offlineMessage")}>
          <ListSkeleton rowCount={2} />
        </LoadingFallback>
      );
    }
    return (
      <EmptyState
        icon="account-cancel-outline"
        title={t("blockedUsers.emptyTitle")}
        message={t("blockedUsers.emptyMessage")}
      />
    );
  }

  return (
    <Screen title={t("blockedUsers.title")}>
      <VirtualList
        data={blockedUsers}
        keyExtractor={(user) => user.blockedId}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === blockedUsers.length - 1}>
            <BlockedUserRow user={item} />
          </ListCell>
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          blockedUsers.length > 0 ? (
            <Text variant="small" color="text-muted" className="px-1.5 pt-3">
              {t("blockedUsers.explanation")}
            </Text>
          ) : null
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}

function BlockedUserRow({ user: { blockedId, displayName, createdAt } }: { user: BlockedUser }) {
  const { t } = useTranslation("people");
  const { formatDate } = useLocale();
  const isNarrow = useIsNarrowLayout();
  const { unblockUser } = useSafetyActions();
  return (
    <ListRow
      title={displayName}
      subtitle={t("blockedUsers.since", { date: formatDate(createdAt, "short") })}
      leading={!isNarrow && <Avatar name={displayName} />}
      action={
        <Button
          isCompact
          variant="secondary"
          label={t("unblock.confirm")}
          accessibilityLabel={t("unblock.action", { name: displayName })}
          onPress={() => unblockUser(blockedId, displayName)}
        />
      }
    />
  );
}
