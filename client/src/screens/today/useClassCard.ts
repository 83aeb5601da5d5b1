import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../components/text/joinDetails";
import { useSubjectAttendance } from "../../hooks/useAttendance";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";

export interface ClassCardProps {
  occurrence: ClassOccurrence;
  subject: Subject;
}

export function useClassCard({ occurrence, subject }: ClassCardProps) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { formatTimeRange } = useLocale();
  const { showMenu } = useDialogs();
  const { listMarkMenuItems } = useClassMarking();
  const attendance = useSubjectAttendance(subject);
  const isCancelled = useRecord("attendanceMarks", occurrence.id)?.value === "cancelled";
  const { start, end, room } = occurrence.slot;
  const timeRange = formatTimeRange(start, end);
  const details = joinDetails(timeRange, room);

  function openSubject() {
    navigation.navigate("SubjectDetail", { subjectId: subject.id });
  }

  function showClassMenu() {
    showMenu({
      title: subject.name,
      message: details,
      items: [
        ...listMarkMenuItems(toMarkTarget(occurrence)),
        { label: t("classes.viewSubject"), icon: "chart-donut", onPress: openSubject },
      ],
    });
  }

  return { attendance, timeRange, details, isCancelled, openSubject, showClassMenu };
}
