import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSubjectAttendance } from "../../hooks/useAttendance";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useDescribeClass } from "../../hooks/useDescribeClass";
import { useRecord } from "../../hooks/useRecords";
import { useDialogs } from "../../providers/DialogProvider";

export interface ClassCardProps {
  occurrence: ClassOccurrence;
  subject: Subject;
}

export function useClassCard({ occurrence, subject }: ClassCardProps) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const describeClass = useDescribeClass();
  const { showMenu } = useDialogs();
  const { listMarkMenuItems } = useClassMarking();
  const attendance = useSubjectAttendance(subject);
  const isCancelled = useRecord("attendanceMarks", occurrence.id)?.value === "cancelled";
  const details = describeClass(occurrence.slot);

  function openSubject() {
    navigation.navigate("SubjectDetail", { subjectId: subject.id });
  }

  function showClassMenu() {
    showMenu({
      title: subject.name,
      message: details,
      items: [
        ...listMarkMenuItems(toMarkTarget(occurrence)),
        { label: t("classes.viewSubject"), icon: "percent-circle-outline", onPress: openSubject },
      ],
    });
  }

  return { attendance, details, isCancelled, openSubject, showClassMenu };
}
