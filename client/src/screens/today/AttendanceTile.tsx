import { calculateOverallAttendance } from "@quadmate/common/attendance/calculateSubjectAttendance";
import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { ProgressRing } from "../../components/charts/ProgressRing";
import { Text } from "../../components/text/Text";
import { useAttendanceList } from "../../hooks/useAttendance";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";

export function AttendanceTile({ subjects }: { subjects: readonly Subject[] }) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { percentage, belowTargetCount } = calculateOverallAttendance(useAttendanceList(subjects));
  const textVariant = isNarrow ? "caption" : "small";

  function getVerdict(): { label: string; color: ColorName } {
    if (percentage === null) return { label: t("attendance.empty"), color: "text" };
    if (belowTargetCount === 0) return { label: t("attendance.onTrack"), color: "success" };
    return { label: t("attendance.belowTarget", { count: belowTargetCount }), color: "danger" };
  }
  const verdict = getVerdict();

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Academics", params: { pane: "attendance" } })
        }
        className="grow flex-row items-center gap-2 rounded-card bg-surface py-3 pl-3 pr-1 active:opacity-70"
      >
        <ProgressRing
          size={isNarrow ? 46 : 54}
          strokeWidth={isNarrow ? 4 : 5}
          progress={(percentage ?? 0) / 100}
          color={colors.accent}
          trackColor={colors["surface-muted"]}
        >
          <Text variant={textVariant} bold allowFontScaling={false}>
            {formatPercentage(percentage)}
          </Text>
        </ProgressRing>
        <View className="flex-1">
          <Text variant={textVariant} color="text-muted" numberOfLines={1} adjustsFontSizeToFit>
            {t("attendance.title")}
          </Text>
          <Text variant={textVariant} bold color={verdict.color}>
            {verdict.label}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
