import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { abbreviateName } from "@quadmate/common/timetable/abbreviateName";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "../../../components/icons/Icon";
import { joinDetails } from "../../../components/text/joinDetails";
import { Text } from "../../../components/text/Text";
import { useRecord } from "../../../hooks/useRecords";
import { useLocale } from "../../../providers/LocaleProvider";
import { useTheme } from "../../../providers/ThemeProvider";
import { GRID_MAX_FONT_SCALE } from "./gridMetrics";

const LABEL_STYLE = { fontSize: 11, lineHeight: 14, letterSpacing: -0.1 };
const AVERAGE_CHARACTER_WIDTH = 5.8;
const HORIZONTAL_PADDING = 7;
const VERTICAL_PADDING = 8;

const MARK_ICONS: Record<MarkValue, IconName> = {
  went: "check-circle",
  bunked: "close-circle",
  cancelled: "cancel",
};

interface ClassBlockProps {
  occurrence: ClassOccurrence;
  frame: { top: number; left: number; width: number; height: number };
  isPast: boolean;
  onPress: () => void;
}

export function ClassBlock({ occurrence, frame, isPast, onPress }: ClassBlockProps) {
  const { t } = useTranslation("attendance");
  const { formatDate, formatTimeRange } = useLocale();
  const { getSubjectColors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
  const { slot, date } = occurrence;
  const subject = useRecord("subjects", slot.subjectId);
  const mark = useRecord("attendanceMarks", occurrence.id);
  if (!subject) return null;

  const { soft, strong } = getSubjectColors(subject.colorIndex);
  const lineLength = Math.floor(
    (frame.width - HORIZONTAL_PADDING) / (AVERAGE_CHARACTER_WIDTH * fontScale),
  );
  const rowCount = Math.floor(
    (frame.height - VERTICAL_PADDING) / (LABEL_STYLE.lineHeight * fontScale),
  );
  const showsRoom = slot.room !== null && rowCount > 1 && lineLength > 4;

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        subject.name,
        formatDate(date, "weekday"),
        formatTimeRange(slot.start, slot.end),
        slot.room,
        mark && t(`marks.${mark.value}`),
      )}
      onPress={() => onPress()}
      className="absolute overflow-hidden rounded-lg bg-surface py-1 pl-1.5 pr-px active:opacity-70"
      style={frame}
    >
      {/* Only the fill fades, so that the text of a past class keeps its contrast. */}
      <View
        className="absolute inset-0"
        style={{ backgroundColor: soft, opacity: isPast ? 0.5 : 1 }}
      >
        <View className="h-full w-[3px]" style={{ backgroundColor: strong }} />
      </View>
      <Text
        bold
        tint={strong}
        numberOfLines={Math.max(1, showsRoom ? rowCount - 1 : rowCount)}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={[LABEL_STYLE, mark?.value === "cancelled" && { textDecorationLine: "line-through" }]}
      >
        {abbreviateName(subject.name, lineLength)}
      </Text>
      {showsRoom && (
        <Text
          tint={strong}
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={LABEL_STYLE}
        >
          {slot.room}
        </Text>
      )}
      {mark && (
        <View className="absolute bottom-0.5 right-0.5">
          <Icon name={MARK_ICONS[mark.value]} size={14} tint={strong} />
        </View>
      )}
    </Pressable>
  );
}
