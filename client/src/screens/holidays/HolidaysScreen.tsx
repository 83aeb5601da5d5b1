import { countRangeDays } from "@quadmate/common/dates/dateRanges";
import { groupHolidays, type HolidayPeriod } from "@quadmate/common/holidays/holidayPeriods";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { IconTile } from "../../components/icons/IconTile";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { joinDetails } from "../../components/text/joinDetails";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useToday } from "../../hooks/useNow";
import { useRecords } from "../../hooks/useRecords";
import { useTheme } from "../../providers/ThemeProvider";
import type { ScreenProps } from "../../routes/routeParams";

export function HolidaysScreen({ navigation }: ScreenProps<"Holidays">) {
  const { t } = useTranslation("holidays");
  const today = useToday();
  const periods = groupHolidays(useRecords("holidays"));
  const isLoading = useIsFirstPullPending("holidays");
  const openImport = () => navigation.navigate("HolidayImport");
  const openForm = () => navigation.navigate("HolidayForm");

  if (periods.length === 0) {
    return (
      <Screen title={t("list.title")}>
        <ScrollContent>
          {isLoading ? (
            <ListSkeleton />
          ) : (
            <EmptyState icon="beach" title={t("list.emptyTitle")} message={t("list.emptyMessage")}>
              <Button icon="earth" label={t("list.import")} onPress={openImport} />
              <Button variant="secondary" label={t("list.addOwn")} onPress={openForm} />
            </EmptyState>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen title={t("list.title")}>
      <ScrollContent hasFloatingButton>
        <ListCard>
          <ListRow
            icon="earth"
            title={t("list.import")}
            subtitle={t("list.importHint")}
            onPress={openImport}
          />
        </ListCard>
        <PeriodList periods={periods.filter(({ endDate }) => endDate >= today)} />
        <PeriodList isPast periods={periods.filter(({ endDate }) => endDate < today).reverse()} />
      </ScrollContent>
      <FloatingButton label={t("list.add")} onPress={openForm} />
    </Screen>
  );
}

function PeriodList({ periods, isPast }: { periods: HolidayPeriod[]; isPast?: boolean }) {
  const { t } = useTranslation("holidays");
  const navigation = useNavigation();
  const { tones } = useTheme();
  const formatDateRange = useFormatDateRange();
  if (periods.length === 0) return null;

  return (
    <ListCard title={t(isPast ? "list.past" : "list.upcoming")}>
      {periods.map((period) => {
        const dayCount = countRangeDays(period);
        const upcomingDateStyle = dayCount > 1 ? "short" : "medium";
        return (
          <ListRow
            key={period.startDate}
            leading={
              <IconTile
                icon={dayCount > 1 ? "beach" : "calendar-star"}
                colors={isPast ? tones.neutral : tones.success}
              />
            }
            title={period.name}
            subtitle={joinDetails(
              formatDateRange(period, isPast ? "shortWithYear" : upcomingDateStyle),
              dayCount > 1 && t("list.dayCount", { count: dayCount }),
            )}
            onPress={() => navigation.navigate("HolidayForm", { date: period.startDate })}
          />
        );
      })}
    </ListCard>
  );
}
