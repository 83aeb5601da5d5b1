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

  return (
    <Screen title={term?.name}>
      <ScrollContent>
        {entries.length === 0 ? (
          <EmptyState
            icon="chart-donut"
            title={t("list.emptyTermTitle")}
            message={t("list.emptyTermMessage")}
          />
        ) : (
          <HeroCard>
            <Text variant="small" color="on-hero-muted">
              {t("list.overall")}
            </Text>
            <Text variant="display" color="on-hero">
              {formatPercentage(calculateOverallAttendance(entries).percentage)}
            </Text>
          </HeroCard>
        )}
        {sortByUrgency(entries).map(({ subject }) => (
          <SubjectCard key={subject.id} subject={subject} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
