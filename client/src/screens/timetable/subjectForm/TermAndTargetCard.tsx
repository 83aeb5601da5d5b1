import type { Term } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TargetSheet } from "../../../components/attendance/TargetSheet";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import { useFormatDateRange } from "../../../hooks/useFormatDateRange";
import { useRecord } from "../../../hooks/useRecords";
import type { SubjectFormValues } from "./subjectFormSchema";

export function TermAndTargetCard({ term, showsTarget }: { term: Term; showsTarget: boolean }) {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const formatDateRange = useFormatDateRange();
  const savedTerm = useRecord("terms", term.id);
  const { field } = useController<SubjectFormValues, "targetPct">({ name: "targetPct" });
  const [isTargetOpen, setIsTargetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-range"
          title={savedTerm?.name ?? t("subjectForm.proposedTerm")}
          subtitle={formatDateRange(term)}
          onPress={() => navigation.navigate("TermForm", { termId: savedTerm?.id })}
        />
        {showsTarget && (
          <ListRow
            icon="bullseye-arrow"
            title={t("subjectForm.target")}
            value={`${field.value}%`}
            onPress={() => setIsTargetOpen(true)}
          />
        )}
      </ListCard>
      {isTargetOpen && (
        <TargetSheet
          targetPct={field.value}
          onSave={field.onChange}
          onClose={() => setIsTargetOpen(false)}
        />
      )}
    </>
  );
}
