import { calculateCountdown } from "@quadmate/common/attendance/classProgress";
import { MINUTE_MS } from "@quadmate/common/dates/durations";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { formatAttendanceSummary, STATUS_COLORS } from "../../components/attendance/attendanceText";
import { MarkButtons } from "../../components/attendance/MarkButtons";
import { IconButton } from "../../components/buttons/IconButton";
import { Icon } from "../../components/icons/Icon";
import { HeroCard } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { formatDuration } from "../../translations/formatDuration";
import { useClassCard, type ClassCardProps } from "./useClassCard";

/** The class in progress, or the next one today. */
export function FeaturedClassCard(props: ClassCardProps & { now: number }) {
  const { occurrence, subject, now } = props;
  const { t } = useTranslation(["today", "attendance"]);
  const { attendance, details, isCancelled, openSubject, showClassMenu } = useClassCard(props);
  const countdown = useCountdownLabel(occurrence, now);
  const statusColor = STATUS_COLORS[attendance.status].onHero;

  return (
    <HeroCard className="gap-3">
      <Pressable
        role="button"
        onPress={openSubject}
        onLongPress={showClassMenu}
        className="gap-0.5 active:opacity-70"
      >
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" bold color={isCancelled ? "hero-warning" : "hero-success"}>
            {isCancelled ? t("attendance:marks.cancelled") : countdown}
          </Text>
          <Text variant="small" color="on-hero-muted" numberOfLines={2} className="shrink">
            {details}
          </Text>
        </View>
        <Text variant="title" color="on-hero" numberOfLines={2}>
          {subject.name}
        </Text>
        <View className="flex-row items-center gap-1">
          {!attendance.meetsTarget && <Icon name="alert-circle" size={16} color={statusColor} />}
          <Text variant="small" bold color={statusColor} className="shrink">
            {formatAttendanceSummary(attendance)}
          </Text>
        </View>
      </Pressable>
      <View className="-mr-2 flex-row items-center gap-1">
        <MarkButtons occurrence={occurrence} subjectName={subject.name} variant="hero" />
        <IconButton
          icon="dots-horizontal"
          color="on-hero"
          label={t("classes.classMenu", { subjectName: subject.name })}
          onPress={showClassMenu}
        />
      </View>
    </HeroCard>
  );
}

function useCountdownLabel(occurrence: ClassOccurrence, now: number): string {
  const { t } = useTranslation("today");
  const { hasStarted, minuteCount } = calculateCountdown(occurrence, now);
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  const duration =
    hours > 0 && minutes > 0
      ? t("classes.hoursAndMinutes", { hours, minutes })
      : formatDuration(minuteCount * MINUTE_MS);
  return t(hasStarted ? "classes.current" : "classes.next", { duration });
}
