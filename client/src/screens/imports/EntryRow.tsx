import type { EntryKind } from "@quadmate/common/calendar/classifyOccurrence";
import type { EntryMatch } from "@quadmate/common/calendar/entryLog";
import type { CalendarEntry } from "@quadmate/common/calendar/groupOccurrences";
import { listEntryDates } from "@quadmate/common/calendar/planHolidays";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import type { IconName } from "../../components/icons/Icon";
import { IconTile } from "../../components/icons/IconTile";
import { CheckRow } from "../../components/lists/SelectionRows";
import { joinDetails } from "../../components/text/joinDetails";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useToday } from "../../hooks/useNow";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useTheme } from "../../providers/ThemeProvider";
import type { Tone } from "../../theme/theme";

const ENTRY_KINDS = ["assignment", "exam", "holiday"] as const;
const KIND_STYLES: Record<EntryKind, { icon: IconName; tone: Tone }> = {
  assignment: { icon: "file-document-outline", tone: "accent" },
  exam: { icon: "school-outline", tone: "danger" },
  holiday: { icon: "beach", tone: "success" },
};

interface EntryRowProps {
  entry: CalendarEntry;
  match: EntryMatch;
  classDates: ReadonlySet<LocalDate>;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
  onChangeKind: (kind: EntryKind) => void;
}

export function EntryRow({
  entry,
  match,
  classDates,
  isSelected,
  onChange,
  onChangeKind,
}: EntryRowProps) {
  const { t } = useTranslation("imports");
  const { formatDate, formatTime } = useLocale();
  const { tones } = useTheme();
  const { showMenu } = useDialogs();
  const formatDateRange = useFormatDateRange();
  const dateStyle = entry.dueDate.startsWith(useToday().slice(0, 4)) ? "short" : "shortWithYear";
  const { icon, tone } = KIND_STYLES[entry.kind];

  function describeStoredDueTime(): string | undefined {
    const { task, logged } = match;
    if (!task || task.dueAt === entry.dueAt) return undefined;
    const isMoved = isSelected && !logged?.hasSameDueTime;
    return t(isMoved ? "calendar.movesTask" : "calendar.keepsTask", {
      date: formatDate(task.dueAt, dateStyle),
      time: formatTime(task.dueAt),
    });
  }

  function describeDates(): string {
    if (entry.kind === "holiday") {
      const hasClasses = listEntryDates(entry).some((date) => classDates.has(date));
      return joinDetails(formatDateRange(entry, dateStyle), hasClasses && t("calendar.hasClasses"));
    }
    const { dueDate, dueTime } = entry;
    return joinDetails(formatDate(dueDate, dateStyle), dueTime && formatTime(dueTime));
  }

  function showKindMenu() {
    showMenu({
      title: entry.title,
      message: t("calendar.importAs"),
      items: ENTRY_KINDS.map((kind) => ({
        label: t(`calendar.kinds.${kind}`),
        icon: KIND_STYLES[kind].icon,
        isSelected: kind === entry.kind,
        onPress: () => onChangeKind(kind),
      })),
    });
  }

  const subtitleLines = [
    joinDetails(t(`calendar.kinds.${entry.kind}`), describeDates()),
    describeStoredDueTime(),
  ];
  return (
    <CheckRow
      title={entry.title}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      leading={<IconTile icon={icon} colors={tones[tone]} />}
      isChecked={isSelected}
      onChange={onChange}
      action={
        <IconButton
          icon="dots-vertical"
          color="text-muted"
          className="-mx-2"
          label={t("calendar.changeKind", { title: entry.title })}
          onPress={showKindMenu}
        />
      }
    />
  );
}
