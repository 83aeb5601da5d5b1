import { memo } from "react";
import { Pressable, View } from "react-native";
import { formatAttendanceSummary } from "../../components/attendance/attendanceText";
import { MarkBadge } from "../../components/attendance/MarkBadge";
import { MarkButtons } from "../../components/attendance/MarkButtons";
import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/text/Text";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { useClassCard, type ClassCardProps } from "./useClassCard";

export const ClassCard = memo(function ClassCard(props: ClassCardProps & { isMarkable: boolean }) {
  const { occurrence, subject, isMarkable } = props;
  const { attendance, details, isCancelled, openSubject, showClassMenu } = useClassCard(props);
  const { soft, strong } = useTheme().getSubjectColors(subject.colorIndex);
  const isNarrow = useIsNarrowLayout();
  const handlePress = isMarkable ? showClassMenu : openSubject;

  return (
    <View
      className={`gap-2 rounded-card p-3 ${isNarrow ? "flex-col" : "flex-row items-center"}`}
      style={{ backgroundColor: soft }}
    >
      <Pressable
        role="button"
        onPress={handlePress}
        onLongPress={handlePress}
        className="shrink grow flex-row items-center gap-2.5 active:opacity-60"
      >
        <View className="w-1 self-stretch rounded-full" style={{ backgroundColor: strong }} />
        <View className="flex-1">
          <Text bold numberOfLines={2} className={isCancelled ? "line-through" : "no-underline"}>
            {subject.name}
          </Text>
          <Text variant="small" tint={strong} numberOfLines={2}>
            {details}
          </Text>
          <View className="flex-row items-center gap-1">
            {!attendance.meetsTarget && <Icon name="alert-circle" size={15} tint={strong} />}
            <Text variant="small" bold tint={strong} className="shrink">
              {formatAttendanceSummary(attendance)}
            </Text>
          </View>
        </View>
        {isCancelled && <MarkBadge value="cancelled" />}
      </Pressable>
      {isMarkable && !isCancelled && (
        <MarkButtons
          occurrence={occurrence}
          subjectName={subject.name}
          variant={isNarrow ? "wide" : "compact"}
        />
      )}
    </View>
  );
});
