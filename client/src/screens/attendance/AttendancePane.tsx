import { sortByUrgency } from "@quadmate/common/attendance/calculateSubjectAttendance";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAttendanceList } from "../../hooks/useAttendance";
import { useCatchUpClasses } from "../../hooks/useCatchUpClasses";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useTimetable } from "../../hooks/useTimetable";
import { useUnmarkedClasses } from "../../hooks/useUnmarkedClasses";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";
import { NextDayCard } from "./NextDayCard";
import { SubjectCard } from "./SubjectCard";

export function AttendancePane() {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const timetable = useTimetable();
  const entries = useAttendanceList(timetable.subjects);
  const unmarkedCount = useCatchUpClasses(timetable).length;
  const remainingClasses = useUnmarkedClasses(timetable.slots, "remaining");
  const isLoading = useIsFirstPullPending("subjects");

  if (entries.length === 0) {
    return <ScrollContent>{isLoading ? <ListSkeleton /> : <TimetableEmptyState />}</ScrollContent>;
  }

  return (
    <ScrollContent>
      <NextDayCard subjects={entries} remainingClasses={remainingClasses} />
      {unmarkedCount > 0 && (
        <Banner
          tone="accent"
          icon="playlist-check"
          title={t("list.unmarked", { count: unmarkedCount })}
          action={{ label: t("list.catchUp"), onPress: () => navigation.navigate("CatchUp") }}
        />
      )}
      {sortByUrgency(entries).map((entry) => (
        <SubjectCard key={entry.subject.id} subject={entry.subject} />
      ))}
    </ScrollContent>
  );
}
