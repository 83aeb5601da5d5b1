import type { CourseGrade } from "@quadmate/common/grades/courseGrade";
import { findGradeAboveScale, GRADE_SCALE_SETTING } from "@quadmate/common/grades/gradeSettings";
import { summarizeGrades } from "@quadmate/common/grades/summarizeGrades";
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { FloatingButton } from "../../components/buttons/FloatingButton";
import { Banner } from "../../components/feedback/Banner";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListSkeleton, Skeleton, SkeletonBlock } from "../../components/feedback/Skeleton";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionedList } from "../../components/lists/SectionedList";
import { useIsFirstPullPending } from "../../hooks/useIsFirstPullPending";
import { useRecords } from "../../hooks/useRecords";
import { useSetting } from "../../hooks/useSetting";
import { CgpaCard } from "./CgpaCard";
import { CgpaTargetCard } from "./CgpaTargetCard";
import { GradeRow } from "./GradeRow";
import { GradeScaleCard } from "./GradeScaleCard";
import { TermHeader } from "./TermHeader";

export function GradesPane() {
  const { t } = useTranslation("grades");
  const navigation = useNavigation();
  const grades = useRecords("courseGrades");
  const isLoading = useIsFirstPullPending("courseGrades");
  const addGrade = () => navigation.navigate("GradeForm");

  if (grades.length > 0) {
    return (
      <>
        <GradeList grades={grades} />
        <FloatingButton label={t("add")} onPress={addGrade} />
      </>
    );
  }
  if (isLoading) {
    return (
      <ScrollContent>
        <Skeleton>
          <SkeletonBlock className="h-56 rounded-hero" />
        </Skeleton>
        <ListSkeleton rowCount={3} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="chart-timeline-variant"
        title={t("empty.title")}
        message={t("empty.message")}
      >
        <Button icon="plus" label={t("add")} onPress={addGrade} />
      </EmptyState>
      <GradeScaleCard />
    </ScrollContent>
  );
}

function GradeList({ grades }: { grades: readonly CourseGrade[] }) {
  const { t } = useTranslation("grades");
  const [scaleMax] = useSetting(GRADE_SCALE_SETTING);
  const summary = useMemo(() => summarizeGrades(grades), [grades]);
  // Two devices can save a grade and a smaller scale before either has synced.
  const conflict = findGradeAboveScale(grades, scaleMax);

  return (
    <SectionedList
      header={
        <View className="gap-3">
          {conflict && (
            <Banner
              tone="warning"
              icon="alert-outline"
              message={t("scale.conflict", { name: conflict.name, scaleMax })}
            />
          )}
          <CgpaCard summary={summary} scaleMax={scaleMax} />
          {summary.cgpa !== null && <CgpaTargetCard summary={summary} />}
        </View>
      }
      sections={[...summary.terms].reverse().map((term) => ({
        key: term.name,
        header: <TermHeader key={term.name} term={term} terms={summary.terms} />,
        items: term.grades,
      }))}
      renderItem={(grade) => (
        <GradeRow grade={grade} isReplaced={summary.replacedGradeIds.has(grade.id)} />
      )}
      footer={
        <View className="pt-3">
          <GradeScaleCard />
        </View>
      }
    />
  );
}
