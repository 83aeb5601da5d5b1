import { sortByUrgency } from "@quadmate/common/attendance/calculateSubjectAttendance";
import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import {
  projectSkippedClasses,
  type SkipProjection,
} from "@quadmate/common/attendance/projectAttendance";
import { addDaysToDate, type DateRange } from "@quadmate/common/dates/localDate";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { Badge } from "../../components/feedback/Badge";
import { EmptyState } from "../../components/feedback/EmptyState";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import { DateField } from "../../components/inputs/DateTimeFields";
import { HeroCard } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useAttendanceList } from "../../hooks/useAttendance";
import { useDayName } from "../../hooks/useDayName";
import { useToday } from "../../hooks/useNow";
import { useTimetable } from "../../hooks/useTimetable";
import { useUnmarkedClasses } from "../../hooks/useUnmarkedClasses";
import type { ScreenProps } from "../../routes/routeParams";
import { summarizeProjections } from "./summarizeProjections";

export function SkipPlannerScreen({ route }: ScreenProps<"SkipPlanner">) {
  const { t } = useTranslation("attendance");
  const getDayName = useDayName();
  const today = useToday();
  const { subjects, slots } = useTimetable();
  const entries = sortByUrgency(useAttendanceList(subjects));
  const remaining = useUnmarkedClasses(slots, "remaining");
  const { control, watch, reset, setValue } = useForm<DateRange>({
    defaultValues: { startDate: route.params.date, endDate: route.params.date },
  });
  const { startDate, endDate } = watch();

  const skippedClasses = remaining.filter(({ date }) => date >= startDate && date <= endDate);
  const projections = projectSkippedClasses(entries, skippedClasses);
  const suggestedDates = [...new Set(remaining.map(({ date }) => date))].filter(
    (date) => date < addDaysToDate(today, 7),
  );
  const fieldProps = { control, dateStyle: "medium", className: "flex-1" } as const;

  return (
    <Screen title={t("planner.title")}>
      <ScrollContent>
        <ChipRow>
          {suggestedDates.map((date) => (
            <Chip
              key={date}
              label={getDayName(date)}
              isSelected={startDate === date && endDate === date}
              onPress={() => reset({ startDate: date, endDate: date })}
            />
          ))}
        </ChipRow>
        <View className="flex-row gap-3">
          <DateField
            {...fieldProps}
            name="startDate"
            label={t("planner.from")}
            minimumDate={today}
            onChange={(date) => {
              if (date > endDate) setValue("endDate", date);
            }}
          />
          <DateField
            {...fieldProps}
            name="endDate"
            label={t("planner.to")}
            minimumDate={startDate}
          />
        </View>
        {projections.length > 0 ? (
          <ProjectionList projections={projections} />
        ) : (
          <EmptyState
            icon="beach"
            tone="success"
            title={t("planner.emptyTitle")}
            message={t("planner.emptyMessage")}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

function ProjectionList({ projections }: { projections: SkipProjection[] }) {
  const { t } = useTranslation("attendance");
  const { isSafe, message } = summarizeProjections(projections);

  return (
    <>
      <HeroCard accessible aria-live="polite" className="gap-1">
        <Text variant="title" color={isSafe ? "hero-success" : "hero-danger"}>
          {t(isSafe ? "planner.safe" : "planner.unsafe")}
        </Text>
        <Text color="on-hero-muted">{message}</Text>
      </HeroCard>
      <ListCard>
        {projections.map(({ subject, attendance, projected, skippedCount }) => (
          <ListRow
            key={subject.id}
            leading={<SubjectIcon subject={subject} />}
            title={subject.name}
            subtitle={joinDetails(
              t("planner.skipped", { count: skippedCount }),
              `${formatPercentage(attendance.percentage)} → ${formatPercentage(projected.percentage)}`,
            )}
            trailing={
              projected.meetsTarget ? (
                <Badge tone="success" label={t("planner.pass")} />
              ) : (
                <Badge tone="danger" label={t("planner.fail")} />
              )
            }
          />
        ))}
      </ListCard>
      <Text variant="small" color="text-muted" className="text-center">
        {t("planner.disclaimer")}
      </Text>
    </>
  );
}
