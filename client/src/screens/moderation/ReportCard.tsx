import {
  countReporters,
  rankReasons,
  type ReportGroup,
} from "@quadmate/common/moderation/groupReports";
import type { ModeratedAccount } from "@quadmate/common/moderation/moderatedAccount";
import type { ReportReason } from "@quadmate/common/moderation/report";
import { dequal } from "dequal/lite";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { Banner } from "../../components/feedback/Banner";
import { Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { Card } from "../../components/layout/Card";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useNow } from "../../hooks/useNow";
import { useLocale } from "../../providers/LocaleProvider";
import type { Tone } from "../../theme/theme";
import { formatDuration } from "../../translations/formatDuration";
import { ACTION_APPEARANCE } from "./actionAppearance";
import { DecisionButtons } from "./DecisionButtons";
import { EvidenceView } from "./EvidenceView";
import { ReportedAccountRow } from "./ReportedAccountRow";
import { ReportNotes } from "./ReportNotes";

const REASON_TONES: Record<ReportReason, Tone> = {
  spam: "warning",
  harassment: "danger",
  nudity: "danger",
  other: "neutral",
};

interface ReportCardProps {
  group: ReportGroup;
  /** Undefined while loading, and null if the account is deleted. */
  account: ModeratedAccount | null | undefined;
}

export function ReportCard({ group, account }: ReportCardProps) {
  const { t } = useTranslation("moderation");
  const { formatDate, formatTime } = useLocale();
  const now = useNow();
  const { targetType, createdAt, action, resolvedAt } = group.firstReport;
  // A profile can change between two reports, so a group can hold several versions of it.
  const reportsWithNewEvidence = group.reports.filter(
    (report, index) => !dequal(report.evidence, group.reports[index - 1]?.evidence),
  );

  return (
    <Card role="article" className="mb-3 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="shrink flex-row flex-wrap gap-1.5">
          {rankReasons(group).map((reason) => (
            <Badge key={reason} tone={REASON_TONES[reason]} label={t(`reasons.${reason}`)} />
          ))}
        </View>
        <Text variant="small" color="text-muted" className="shrink">
          {joinDetails(
            t(`targets.${targetType}`),
            t("reportCount", { count: countReporters(group) }),
            formatDuration(now - createdAt),
          )}
        </Text>
      </View>
      <ReportedAccountRow account={account} />
      {reportsWithNewEvidence.map(({ id, evidence }) => (
        <EvidenceView key={id} evidence={evidence} />
      ))}
      <ReportNotes reports={group.reports} />
      {action !== null && resolvedAt !== null ? (
        <Banner
          {...ACTION_APPEARANCE[action]}
          title={t(`outcomes.${action}`)}
          message={`${formatDate(resolvedAt, "short")}, ${formatTime(resolvedAt)}`}
        />
      ) : (
        <DecisionButtons group={group} account={account} />
      )}
    </Card>
  );
}

export function ReportSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} className="gap-3">
          <SkeletonBlock className="h-6 w-20 rounded-full" />
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="size-11 rounded-full" />
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-16 rounded-control" />
          <SkeletonBlock className="h-11 rounded-control" />
        </Card>
      ))}
    </Skeleton>
  );
}
