import { countTermWeeks, getWeekNumber } from "@quadmate/common/terms/termWeeks";
import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useToday } from "../../hooks/useNow";
import { useLocale } from "../../providers/LocaleProvider";

export function CurrentTermCard({ term, onEdit }: { term: Term; onEdit: () => void }) {
  const { t } = useTranslation("timetable");
  const { firstWeekday } = useLocale();
  const formatDateRange = useFormatDateRange();
  const today = useToday();
  const weekCount = countTermWeeks(term, firstWeekday);
  const weekNumber = getWeekNumber(term, today, firstWeekday);
  const progress = Math.min(Math.max(weekNumber / weekCount, 0), 1);

  function describeProgress(): string {
    if (today < term.startDate) return t("terms.upcoming");
    return today > term.endDate ? t("terms.ended") : t("terms.progress", { weekNumber, weekCount });
  }

  return (
    <HeroCard className="gap-4">
      <View className="gap-1">
        <Text variant="small" bold color="hero-success">
          {describeProgress()}
        </Text>
        <Text variant="title" color="on-hero">
          {term.name}
        </Text>
        <Text color="on-hero-muted">{formatDateRange(term, "shortWithYear")}</Text>
      </View>
      <View className="h-2 rounded-full bg-white/15">
        <View
          className="h-2 rounded-full bg-hero-success"
          style={{ width: `${progress * 100}%` }}
        />
      </View>
      <Button
        variant="hero"
        isCompact
        icon="pencil-outline"
        label={t("terms.edit")}
        onPress={onEdit}
      />
    </HeroCard>
  );
}
