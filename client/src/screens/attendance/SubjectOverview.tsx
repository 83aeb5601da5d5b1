import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeFinalResult, formatAdvice } from "../../components/attendance/attendanceText";
import { Button } from "../../components/buttons/Button";
import { ProgressRing } from "../../components/charts/ProgressRing";
import { Card } from "../../components/layout/Card";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";
import { LectureChatButton } from "../chats/LectureChatButton";
import { SubjectSettings } from "./SubjectSettings";
import { useSubjectProjection } from "./useSubjectProjection";

/** Everything on the subject's screen above its history. */
export function SubjectOverview({ subject }: { subject: Subject }) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { colors, getSubjectColors } = useTheme();
  const { attendance, isArchived, remainingCount, bestPossibleLabel } =
    useSubjectProjection(subject);
  const { id: subjectId, code, section, targetPct } = subject;
  const { soft, strong } = getSubjectColors(subject.colorIndex);
  const extraClassAction = {
    label: t("subject.addExtraClass"),
    onPress: () => navigation.navigate("ExtraClass", { subjectId }),
  };

  return (
    <View className="gap-3 pb-3">
      <View className="items-center gap-0.5 rounded-hero p-5" style={{ backgroundColor: soft }}>
        <ProgressRing
          size={136}
          strokeWidth={12}
          progress={(attendance.percentage ?? 0) / 100}
          color={strong}
          trackColor={colors.surface}
        >
          <Text variant="display" tint={strong} allowFontScaling={false} style={{ fontSize: 36 }}>
            {formatPercentage(attendance.percentage)}
          </Text>
        </ProgressRing>
        <Text variant="heading" className="mt-2 text-center">
          {isArchived
            ? describeFinalResult(attendance).label
            : formatAdvice(attendance, "headline")}
        </Text>
        <Text variant="small" tint={strong} className="text-center">
          {joinDetails(
            code,
            section && t("subject.section", { section }),
            t("target.value", { targetPct }),
          )}
        </Text>
        {!attendance.meetsTarget && bestPossibleLabel !== null && (
          <Text variant="small" bold tint={strong} className="text-center">
            {bestPossibleLabel}
          </Text>
        )}
      </View>

      <Card className="flex-row">
        <Count label={t("marks.went")} value={attendance.attendedCount} color="success" />
        <Count label={t("marks.bunked")} value={attendance.skippedCount} color="danger" />
        <Count label={t("subject.total")} value={attendance.totalCount} />
        <Count label={t("subject.remaining")} value={remainingCount} />
      </Card>

      {!isArchived && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            isCompact
            icon="tune-variant"
            className="grow"
            label={t("subject.simulate")}
            onPress={() => navigation.navigate("Simulator", { subjectId })}
          />
          <LectureChatButton subject={subject} className="grow" />
        </View>
      )}
      <SubjectSettings subject={subject} />
      <SectionHeader
        title={t("subject.history")}
        action={isArchived ? undefined : extraClassAction}
      />
    </View>
  );
}

function Count({ label, value, color }: { label: string; value: number; color?: ColorName }) {
  return (
    <View accessible className="flex-1 items-center">
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="small" color="text-muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
  );
}
