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
  const isNarrow = useIsNarrowLayout();
  const { percentage, belowTargetCount } = calculateOverallAttendance(useAttendanceList(subjects));
  const Content = isNarrow ? StackedContent : RingContent;

  function getStatus(): ContentProps["status"] {
    if (percentage === null) return { label: t("attendance.empty"), color: "text" };
    if (belowTargetCount === 0) return { label: t("attendance.onTrack"), color: "success" };
    return { label: t("attendance.belowTarget", { count: belowTargetCount }), color: "danger" };
  }

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        onPress={() =>
          navigation.navigate("Tabs", { screen: "Academics", params: { pane: "attendance" } })
        }
        className="grow justify-center rounded-card bg-surface active:opacity-70"
      >
        <Content percentage={percentage} status={getStatus()} />
      </Pressable>
    </View>
  );
}

interface ContentProps {
  percentage: number | null;
  status: { label: string; color: ColorName };
}

function RingContent({ percentage, status }: ContentProps) {
  const { t } = useTranslation("today");
  const { colors } = useTheme();

  return (
    <View className="flex-row items-center gap-2 py-3 pl-3 pr-2">
      <ProgressRing
        size={52}
        strokeWidth={5}
        progress={(percentage ?? 0) / 100}
        color={colors.accent}
        trackColor={colors["surface-muted"]}
      >
        <Text variant="small" bold allowFontScaling={false}>
          {formatPercentage(percentage)}
        </Text>
      </ProgressRing>
      <View className="flex-1">
        <Text variant="small" color="text-muted" numberOfLines={1} adjustsFontSizeToFit>
          {t("attendance.title")}
        </Text>
        <Text variant="small" bold color={status.color}>
          {status.label}
        </Text>
      </View>
    </View>
  );
}

/** Omits the ring, beside which a narrow tile has no room for the text. */
function StackedContent({ percentage, status }: ContentProps) {
  const { t } = useTranslation("today");

  return (
    <View className="px-3 py-2.5">
      <Text variant="caption" color="text-muted">
        {t("attendance.title")}
      </Text>
      <Text variant="heading">{formatPercentage(percentage)}</Text>
      <Text variant="caption" bold color={status.color}>
        {status.label}
      </Text>
    </View>
  );
}
