import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { getRecurrence, isOneOff } from "@quadmate/common/timetable/recurrence";
import type { Subject, Term } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  describeFinalResult,
  formatAttendanceSummary,
} from "../../components/attendance/attendanceText";
import { MarkBadge } from "../../components/attendance/MarkBadge";
import { MarkButtons } from "../../components/attendance/MarkButtons";
import { IconButton } from "../../components/buttons/IconButton";
import { Badge } from "../../components/feedback/Badge";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { Sheet } from "../../components/sheets/Sheet";
import { joinDetails } from "../../components/text/joinDetails";
import { useSubjectAttendance } from "../../hooks/useAttendance";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useToday } from "../../hooks/useNow";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import { useClassScopeMenus } from "./useClassScopeMenus";
import { useDescribeRecurrence } from "./useDescribeRecurrence";

interface ClassSheetProps {
  occurrence: ClassOccurrence;
  subject: Subject;
  term: Term;
  onClose: () => void;
}

/** The class of an archived term is read-only. */
export function ClassSheet({ occurrence, subject, term, onClose }: ClassSheetProps) {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useLocale();
  const { showMenu } = useDialogs();
  const { listMarkMenuItems } = useClassMarking();
  const { showEditMenu, showRemoveMenu } = useClassScopeMenus(occurrence, subject);
  const describeRecurrence = useDescribeRecurrence(term);
  const attendance = useSubjectAttendance(subject);
  const mark = useRecord("attendanceMarks", occurrence.id);
  const today = useToday();
  const { slot, date } = occurrence;
  const isEditable = !term.archived;
  const isMarkable = isEditable && date <= today;

  function runAfterClosing(action: () => void) {
    onClose();
    action();
  }

  function showMarkMenu() {
    showMenu({ title: subject.name, items: listMarkMenuItems(toMarkTarget(occurrence)) });
  }

  function openSubject() {
    navigation.navigate("SubjectDetail", { subjectId: subject.id });
  }

  return (
    <Sheet
      title={subject.name}
      message={joinDetails(formatDate(date), formatTimeRange(slot.start, slot.end), slot.room)}
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <Badge
          label={isOneOff(slot) ? t("repeat.oneOff") : describeRecurrence(getRecurrence(slot))}
        />
        {slot.attendanceWeight > 1 && (
          <Badge label={t("fields.weightValue", { count: slot.attendanceWeight })} />
        )}
        {mark && (!isMarkable || mark.value === "cancelled") && <MarkBadge value={mark.value} />}
      </View>
      {isMarkable && (
        <View className="flex-row gap-1">
          <MarkButtons occurrence={occurrence} subjectName={subject.name} variant="wide" />
          <IconButton
            icon="dots-horizontal"
            label={t("classSheet.otherMarks")}
            onPress={() => runAfterClosing(showMarkMenu)}
          />
        </View>
      )}
      <ListCard>
        <ListRow
          icon="percent-circle-outline"
          title={t("classSheet.attendance")}
          subtitle={
            term.archived
              ? describeFinalResult(attendance).label
              : formatAttendanceSummary(attendance)
          }
          onPress={() => runAfterClosing(openSubject)}
        />
        {isEditable && (
          <ListRow
            icon="pencil-outline"
            title={t("classSheet.edit")}
            onPress={() => runAfterClosing(showEditMenu)}
          />
        )}
        {isEditable && (
          <ListRow
            icon="trash-can-outline"
            title={t("classSheet.remove")}
            isDestructive
            trailing={null}
            onPress={() => runAfterClosing(showRemoveMenu)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
