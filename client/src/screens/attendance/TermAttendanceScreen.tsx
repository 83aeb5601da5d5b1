import {
  calculateOverallAttendance,
  sortByUrgency,
} from "@quadmate/common/attendance/calculateSubjectAttendance";
import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { HeroCard } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import { useAttendanceList } from "../../hooks/useAttendance";
import { useRecord, useRecordGroup } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routes/routeParams";
import { SubjectCard } from "./SubjectCard";

export function TermAttendanceScreen({ route }: ScreenProps<"TermAttendance">) {
  const { t } = useTranslation("attendance");
  const term = useRecord("terms", route.params.termId);
  const entries = useAttendanceList(useRecordGroup("subjects", route.params.termId));
  const { percentage, belowTargetCount } = calculateOverallAttendance(entries);

  return (
    <Screen title={term?.name}>
      <ScrollContent>
        {entries.length === 0 ? (
          <EmptyState
            icon="percent-circle-outline"
            title={t("list.emptyTermTitle")}
            message={t("list.emptyTermMessage")}
          />
        ) : (
          <HeroCard>
            <Text variant="small" color="on-hero-muted">
              {t("list.overall")}
            </Text>
            <Text variant="display" color="on-hero">
              {formatPercentage(percentage)}
            </Text>
            {belowTargetCount > 0 && (
              <Text variant="small" bold color="hero-danger">
                {t("list.belowTarget", { count: belowTargetCount })}
              </Text>
            )}
          </HeroCard>
        )}
        {sortByUrgency(entries).map(({ subject }) => (
          <SubjectCard key={subject.id} subject={subject} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
