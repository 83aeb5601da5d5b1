import type { GradeSummary } from "@quadmate/common/grades/summarizeGrades";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icons/IconTile";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useTheme } from "../../providers/ThemeProvider";
import { CgpaTargetSheet } from "./CgpaTargetSheet";
import { useCgpaTarget } from "./useCgpaTarget";
import { useGradeFormatter } from "./useGradeFormatter";

export function CgpaTargetCard({ summary }: { summary: GradeSummary }) {
  const { t } = useTranslation("grades");
  const { tones } = useTheme();
  const { formatGpa } = useGradeFormatter();
  const { target, describeTarget } = useCgpaTarget(summary);
  const [isEditing, setIsEditing] = useState(false);
  const description = target && describeTarget(target);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="bullseye-arrow" colors={tones[description?.tone ?? "accent"]} />}
          title={
            target
              ? t("target.aimingFor", { target: formatGpa(target.targetCgpa) })
              : t("target.prompt")
          }
          subtitle={description?.message ?? t("target.promptMessage")}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && <CgpaTargetSheet summary={summary} onClose={() => setIsEditing(false)} />}
    </>
  );
}
