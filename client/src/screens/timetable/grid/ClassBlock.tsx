import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../../../components/icons/Icon";
import { joinDetails } from "../../../components/text/joinDetails";
import { useRecord } from "../../../hooks/useRecords";
import { useLocale } from "../../../providers/LocaleProvider";
import { useTheme } from "../../../providers/ThemeProvider";
import { ClassLabel } from "./ClassLabel";
import { MARK_ICON_SIZE } from "./gridMetrics";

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
  const { slot, date } = occurrence;
  const subject = useRecord("subjects", slot.subjectId);
  const mark = useRecord("attendanceMarks", occurrence.id);
  if (!subject) return null;

  const { soft, strong } = getSubjectColors(subject.colorIndex);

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
        style={{ backgroundColor: soft, opacity: isPast ? 0.6 : 1 }}
      >
        <View className="h-full w-[3px]" style={{ backgroundColor: strong }} />
      </View>
      <ClassLabel
        name={subject.name}
        room={slot.room}
        tint={strong}
        markValue={mark?.value}
        width={frame.width - HORIZONTAL_PADDING}
        height={frame.height - VERTICAL_PADDING}
      />
      {mark && (
        <View className="absolute bottom-0.5 right-0.5">
          <Icon name={MARK_ICONS[mark.value]} size={MARK_ICON_SIZE} tint={strong} />
        </View>
      )}
    </Pressable>
  );
}
