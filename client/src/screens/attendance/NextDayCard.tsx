import type { SubjectAttendance } from "@quadmate/common/attendance/calculateSubjectAttendance";
import { projectSkippedClasses } from "@quadmate/common/attendance/projectAttendance";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useDayName } from "../../hooks/useDayName";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useToday } from "../../hooks/useNow";
import { summarizeProjections } from "./summarizeProjections";

interface NextDayCardProps {
  subjects: readonly SubjectAttendance[];
  remainingClasses: readonly ClassOccurrence[];
}

/** Says whether the next day with classes can be skipped, and opens the planner on it. */
export function NextDayCard({ subjects, remainingClasses }: NextDayCardProps) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const getDayName = useDayName();
  const isNarrow = useIsNarrowLayout();
  const today = useToday();
  const date = (remainingClasses.find((entry) => entry.date > today) ?? remainingClasses[0])?.date;
  if (!date) return null;

  const classes = remainingClasses.filter((entry) => entry.date === date);
  const { isSafe, message } = summarizeProjections(projectSkippedClasses(subjects, classes));

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("SkipPlanner", { date })}
      className="flex-row items-center gap-3 rounded-hero bg-hero p-4 active:opacity-80"
    >
      {!isNarrow && (
        <View className="size-10 items-center justify-center rounded-xl bg-white/15">
          <Icon
            name={isSafe ? "beach" : "alarm"}
            color={isSafe ? "hero-success" : "hero-warning"}
          />
        </View>
      )}
      <View className="flex-1">
        <Text bold color="on-hero">
          {t(isSafe ? "planner.daySafe" : "planner.dayUnsafe", { day: getDayName(date) })}
        </Text>
        <Text variant="small" color="on-hero-muted" numberOfLines={3}>
          {message}
        </Text>
      </View>
      <Icon name="chevron-right" color="on-hero" />
    </Pressable>
  );
}
