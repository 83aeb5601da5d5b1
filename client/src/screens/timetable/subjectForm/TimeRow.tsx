import type { DateRange } from "@quadmate/common/dates/localDate";
import type { ClassTime } from "@quadmate/common/timetable/classTime";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { ListRow } from "../../../components/lists/ListRow";
import { joinDetails } from "../../../components/text/joinDetails";
import { Text } from "../../../components/text/Text";
import { useFormatWeekday } from "../../../hooks/useFormatWeekday";
import { useLocale } from "../../../providers/LocaleProvider";
import { useTheme } from "../../../providers/ThemeProvider";
import { useDescribeRecurrence } from "../useDescribeRecurrence";

interface TimeRowProps {
  time: ClassTime;
  term: DateRange;
  colorIndex: number;
  onPress: () => void;
  onRemove: () => void;
}

export function TimeRow({ time, term, colorIndex, onPress, onRemove }: TimeRowProps) {
  const { t } = useTranslation("timetable");
  const { formatTimeRange } = useLocale();
  const formatWeekday = useFormatWeekday();
  const describeRecurrence = useDescribeRecurrence(term);
  const { soft, strong } = useTheme().getSubjectColors(colorIndex);

  const title = formatTimeRange(time.start, time.end);
  const label = `${formatWeekday(time.weekday)} ${title}`;
  const subtitle = joinDetails(
    time.room,
    describeRecurrence(time),
    time.attendanceWeight > 1 && t("fields.weightValue", { count: time.attendanceWeight }),
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={joinDetails(label, subtitle)}
      leading={
        <View
          className="min-h-10 min-w-12 items-center justify-center rounded-xl px-1"
          style={{ backgroundColor: soft }}
        >
          <Text variant="small" bold tint={strong}>
            {formatWeekday(time.weekday, "shortWeekday")}
          </Text>
        </View>
      }
      trailing={null}
      onPress={onPress}
      action={
        <IconButton
          icon="close"
          color="text-muted"
          className="-mx-2"
          label={t("subjectForm.removeTime", { time: label })}
          onPress={onRemove}
        />
      }
    />
  );
}
