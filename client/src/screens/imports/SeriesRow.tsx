import { getNextWeekdayDate } from "@quadmate/common/dates/localDate";
import { getPatternRange, listMeetings } from "@quadmate/common/imports/slotPattern";
import type { SlotPattern } from "@quadmate/common/timetable/timetableRecords";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/feedback/Badge";
import { ListRow } from "../../components/lists/ListRow";
import { CheckRow } from "../../components/lists/SelectionRows";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";

export interface PreviewSeries {
  id: string;
  patterns: SlotPattern[];
  /** Whether the timetable already has it, so that it cannot be selected. */
  isStored?: boolean;
  /** Its title in the file, if the subject merges several titles. */
  title?: string;
}

interface SeriesRowProps {
  series: PreviewSeries;
  colorIndex: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** A shorter series is described by its dates. */
const MIN_REGULAR_MEETING_COUNT = 6;

/** Returns the pattern with the most meetings. */
function findMainPattern(patterns: readonly SlotPattern[]): SlotPattern | undefined {
  const meetingCounts = patterns.map((pattern) => listMeetings([pattern]).length);
  return patterns[meetingCounts.indexOf(Math.max(...meetingCounts))];
}

export function SeriesRow({ series, colorIndex, isSelected, onChange }: SeriesRowProps) {
  const { t } = useTranslation("imports");
  const { formatDate, formatTimeRange } = useLocale();
  const { getSubjectColors } = useTheme();
  const formatDateRange = useFormatDateRange();
  const pattern = findMainPattern(series.patterns);
  const range = getPatternRange(series.patterns);
  if (!pattern || !range) return null;

  const meetingCount = listMeetings(series.patterns).length;
  const rowProps = {
    title: formatTimeRange(pattern.start, pattern.end),
    subtitle: joinDetails(
      series.title,
      pattern.room,
      pattern.intervalWeeks > 1
        ? t("preview.interval", { count: pattern.intervalWeeks })
        : t("preview.classCount", { count: meetingCount }),
      meetingCount < MIN_REGULAR_MEETING_COUNT && formatDateRange(range),
    ),
    leading: (
      <View className="min-w-10 items-center">
        <Text variant="small" bold tint={getSubjectColors(colorIndex).strong}>
          {formatDate(getNextWeekdayDate(pattern.termStart, pattern.weekday), "shortWeekday")}
        </Text>
      </View>
    ),
  };

  return series.isStored ? (
    <ListRow {...rowProps} trailing={<Badge tone="success" label={t("preview.stored")} />} />
  ) : (
    <CheckRow {...rowProps} isChecked={isSelected} onChange={onChange} />
  );
}
