import {
  findGradeAboveScale,
  GRADE_SCALE_SETTING,
  GRADE_SCALES,
} from "@quadmate/common/grades/gradeSettings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "../../components/inputs/Field";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { CheckRow } from "../../components/lists/SelectionRows";
import { Sheet } from "../../components/sheets/Sheet";
import { useRecords } from "../../hooks/useRecords";
import { useSetting } from "../../hooks/useSetting";

export function GradeScaleCard() {
  const { t } = useTranslation("grades");
  const [scaleMax] = useSetting(GRADE_SCALE_SETTING);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="ruler"
          title={t("scale.title")}
          value={t("scale.value", { scaleMax })}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && <GradeScaleSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function GradeScaleSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("grades");
  const grades = useRecords("courseGrades");
  const [currentScaleMax, saveScaleMax] = useSetting(GRADE_SCALE_SETTING);
  const [error, setError] = useState<string | null>(null);

  function selectScale(scaleMax: number) {
    const conflict = findGradeAboveScale(grades, scaleMax);
    if (conflict) {
      setError(t("scale.rejected", { name: conflict.name, grade: conflict.gradePoint, scaleMax }));
      return;
    }
    saveScaleMax(scaleMax);
    onClose();
  }

  return (
    <Sheet title={t("scale.title")} message={t("scale.message")} onClose={onClose}>
      <FieldError message={error} />
      <ListCard>
        {GRADE_SCALES.map((scaleMax) => (
          <CheckRow
            key={scaleMax}
            role="radio"
            title={t("scale.value", { scaleMax })}
            isChecked={scaleMax === currentScaleMax}
            onChange={() => selectScale(scaleMax)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
