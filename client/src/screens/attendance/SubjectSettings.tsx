import {
  createInitialCountChanges,
  sumInitialCounts,
  type InitialCounts,
} from "@quadmate/common/attendance/initialCounts";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TargetSheet } from "../../components/attendance/TargetSheet";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useToday } from "../../hooks/useNow";
import { useSession } from "../../providers/SessionProvider";
import { InitialCountsSheet } from "./InitialCountsSheet";

export function SubjectSettings({ subject }: { subject: Subject }) {
  const { t } = useTranslation("attendance");
  const { records } = useSession();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<"target" | "initialCounts" | null>(null);
  const attendedCount = subject.initialAttendedCount;
  const totalCount = sumInitialCounts(subject);

  function saveTarget(targetPct: number) {
    records.saveRecord("subjects", { ...subject, targetPct });
  }

  function saveInitialCounts(counts: InitialCounts) {
    records.applyChanges(createInitialCountChanges(subject, counts, today));
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="bullseye-arrow"
          title={t("target.title")}
          value={`${subject.targetPct}%`}
          onPress={() => setOpenSheet("target")}
        />
        <ListRow
          icon="history"
          title={t("initialCounts.title")}
          value={
            totalCount > 0 ? t("ratio", { attendedCount, totalCount }) : t("initialCounts.none")
          }
          onPress={() => setOpenSheet("initialCounts")}
        />
      </ListCard>
      {openSheet === "target" && (
        <TargetSheet
          targetPct={subject.targetPct}
          onSave={saveTarget}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "initialCounts" && (
        <InitialCountsSheet
          counts={subject}
          onSave={saveInitialCounts}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
