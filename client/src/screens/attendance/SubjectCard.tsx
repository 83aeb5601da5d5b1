import { formatPercentage } from "@quadmate/common/attendance/formatPercentage";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import {
  describeFinalResult,
  formatAdvice,
  STATUS_COLORS,
} from "../../components/attendance/attendanceText";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import { Text } from "../../components/text/Text";
import { useSubjectAttendance } from "../../hooks/useAttendance";
import { useRecord } from "../../hooks/useRecords";
import { useTheme } from "../../providers/ThemeProvider";

export const SubjectCard = memo(function SubjectCard({ subject }: { subject: Subject }) {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { strong } = useTheme().getSubjectColors(subject.colorIndex);
  const attendance = useSubjectAttendance(subject);
  const { attendedCount, totalCount, percentage, status } = attendance;
  const isArchived = useRecord("terms", subject.termId)?.archived;
  const { label, color } = isArchived
    ? describeFinalResult(attendance)
    : { label: formatAdvice(attendance), color: STATUS_COLORS[status].onSurface };

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate("SubjectDetail", { subjectId: subject.id })}
      className="gap-3 rounded-card bg-surface p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-3">
        <SubjectIcon subject={subject} />
        <View className="flex-1">
          <Text bold numberOfLines={2}>
            {subject.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-1">
            {totalCount > 0 && (
              <Text variant="small" color="text-muted">
                {t("ratio", { attendedCount, totalCount })} ·
              </Text>
            )}
            <Text variant="small" bold color={color} className="shrink">
              {label}
            </Text>
          </View>
        </View>
        <Text variant="heading" style={{ fontSize: 23, lineHeight: 28 }}>
          {formatPercentage(percentage)}
        </Text>
      </View>
      <View className="my-0.5 h-2 justify-center rounded-full bg-surface-muted">
        <View
          className="h-2 rounded-full"
          style={{ width: `${percentage ?? 0}%`, backgroundColor: strong }}
        />
        <View
          className="absolute -ml-px h-3.5 w-0.5 rounded-full bg-text"
          style={{ left: `${subject.targetPct}%` }}
        />
      </View>
    </Pressable>
  );
});
