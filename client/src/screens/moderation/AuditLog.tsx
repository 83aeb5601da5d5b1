import type { AuditEntry } from "@quadmate/common/moderation/auditEntry";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { IconTile } from "../../components/icons/IconTile";
import { ListCell } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { createAuditLogQuery } from "../../services/moderation/moderationQueries";
import { ACTION_APPEARANCE } from "./actionAppearance";
import { ConsoleList } from "./ConsoleList";
import { useConsoleList } from "./useConsoleList";

interface AuditLogProps {
  /** Limits the log to one account. Otherwise each entry opens its account. */
  targetUserId?: string;
  header?: ReactElement;
}

export function AuditLog({ targetUserId, header }: AuditLogProps) {
  const { t } = useTranslation("moderation");
  const list = useConsoleList((session, count) =>
    createAuditLogQuery(session, count, targetUserId ?? null),
  );
  const entries = list.items ?? [];

  return (
    <ConsoleList
      list={list}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
          <AuditEntryRow entry={item} showsTarget={!targetUserId} />
        </ListCell>
      )}
      ListHeaderComponent={header}
      skeleton={<ListSkeleton />}
      emptyState={
        <EmptyState
          icon="history"
          title={t("audit.emptyTitle")}
          message={t("audit.emptyMessage")}
        />
      }
    />
  );
}

function AuditEntryRow({ entry, showsTarget }: { entry: AuditEntry; showsTarget: boolean }) {
  const { t } = useTranslation("moderation");
  const navigation = useNavigation();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { formatDate, formatTime } = useLocale();
  const { icon, tone } = ACTION_APPEARANCE[entry.action];

  const title = showsTarget
    ? t(`audit.actions.${entry.action}`, { name: entry.targetName ?? t("deletedUser") })
    : t(`outcomes.${entry.action}`);
  const moderatorName = entry.moderatorId === null ? t("audit.operator") : entry.moderatorName;
  const cause = joinDetails(
    entry.reason && t(`reasons.${entry.reason}`),
    entry.reason && t(`targets.${entry.targetType}`),
    entry.suspendedUntil !== null &&
      t("audit.until", { date: formatDate(entry.suspendedUntil, "short") }),
  );
  const attribution = joinDetails(
    moderatorName ?? t("deletedUser"),
    `${formatDate(entry.createdAt, "short")}, ${formatTime(entry.createdAt)}`,
  );
  const openAccount = () => navigation.navigate("ModeratedAccount", { userId: entry.targetUserId });

  return (
    <ListRow
      title={title}
      subtitle={cause ? `${cause}\n${attribution}` : attribution}
      leading={!isNarrow && <IconTile icon={icon} colors={tones[tone]} />}
      onPress={showsTarget && entry.targetName !== null ? openAccount : undefined}
    />
  );
}
