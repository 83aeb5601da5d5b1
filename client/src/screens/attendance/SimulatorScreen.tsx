import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { Banner } from "../../components/feedback/Banner";
import { SliderField } from "../../components/inputs/SliderField";
import { Card } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import { useTimetable } from "../../hooks/useTimetable";
import type { ScreenProps } from "../../routes/routeParams";
import { MissingSubjectScreen } from "./MissingSubjectScreen";
import { SimulationResult } from "./SimulationResult";
import { useSubjectProjection } from "./useSubjectProjection";

/** Leaves room for extra classes when few remain in the timetable. */
const MIN_SLIDER_RANGE = 10;

export function SimulatorScreen({ route }: ScreenProps<"Simulator">) {
  const { t } = useTranslation("attendance");
  const { subjects, subjectsById } = useTimetable();
  const initialSubjectId = route.params.subjectId;
  const [subjectId, setSubjectId] = useState(initialSubjectId);
  const subject = subjectsById.get(subjectId);
  if (!subject) return <MissingSubjectScreen />;

  const orderedSubjects = [
    ...subjects.filter(({ id }) => id === initialSubjectId),
    ...subjects.filter(({ id }) => id !== initialSubjectId),
  ];

  return (
    <Screen title={t("simulator.title")}>
      <ScrollContent>
        <ChipRow>
          {orderedSubjects.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === subjectId}
              onPress={() => setSubjectId(id)}
            />
          ))}
        </ChipRow>
        <Simulation key={subjectId} subject={subject} />
        <Text variant="small" color="text-muted" className="text-center">
          {t("simulator.disclaimer")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function Simulation({ subject }: { subject: Subject }) {
  const { t } = useTranslation("attendance");
  const { attendance, remainingCount, bestPossibleLabel } = useSubjectProjection(subject);
  const [attendedCount, setAttendedCount] = useState(0);
  const [skippedCount, setSkippedCount] = useState(0);
  const bounds = { min: 0, max: Math.max(remainingCount, MIN_SLIDER_RANGE) };

  return (
    <>
      <SimulationResult
        attendance={attendance}
        plan={{ attendedCount, skippedCount }}
        remainingCount={remainingCount}
      />
      <Card className="gap-1">
        <SliderField
          {...bounds}
          color="success"
          label={t("simulator.attend")}
          value={attendedCount}
          onChange={setAttendedCount}
        />
        <SliderField
          {...bounds}
          color="danger"
          label={t("simulator.skip")}
          value={skippedCount}
          onChange={setSkippedCount}
        />
        {bestPossibleLabel !== null && (
          <Text variant="small" color="text-muted" className="text-center">
            {bestPossibleLabel}
          </Text>
        )}
      </Card>
      {attendedCount + skippedCount > remainingCount && (
        <Banner
          tone="warning"
          icon="calendar-end-outline"
          message={t("simulator.beyondTerm", { count: remainingCount })}
        />
      )}
    </>
  );
}
