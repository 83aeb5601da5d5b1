import { sortByUrgency } from "@quadmate/common/attendance/calculateSubjectAttendance";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/feedback/Banner";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useAttendanceList } from "../../hooks/useAttendance";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useTimetable } from "../../hooks/useTimetable";
import { useUnmarkedClasses } from "../../hooks/useUnmarkedClasses";
import { TimetableEmptyState } from "../timetable/TimetableEmptyState";
import { NextDayCard } from "./NextDayCard";
import { SubjectCard } from "./SubjectCard";

export function AttendancePane() {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { subjects, slots } = useTimetable();
  const entries = useAttendanceList(subjects);
  const ended = useUnmarkedClasses(slots, "ended");
  const remaining = useUnmarkedClasses(slots, "remaining");
  const isLoading = useIsFirstPullPending("subjects");

  if (subjects.length === 0) {
    return <ScrollContent>{isLoading ? <ListSkeleton /> : <TimetableEmptyState />}</ScrollContent>;
  }

  return (
    <ScrollContent>
      <NextDayCard subjects={entries} remainingClasses={remaining} />
      {ended.length > 0 && (
        <Banner
          tone="accent"
          icon="playlist-check"
          title={t("list.unmarked", { count: ended.length })}
          action={{ label: t("list.catchUp"), onPress: () => navigation.navigate("CatchUp") }}
        />
      )}
      {sortByUrgency(entries).map((entry) => (
        <SubjectCard key={entry.subject.id} subject={entry.subject} />
      ))}
    </ScrollContent>
  );
}
