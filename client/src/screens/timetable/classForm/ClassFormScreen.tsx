import { createOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "../../../components/feedback/MissingRecordScreen";
import { useRecord } from "../../../hooks/useRecords";
import { useSession } from "../../../providers/SessionProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { OccurrenceForm } from "./OccurrenceForm";
import { SeriesForm } from "./SeriesForm";

export function ClassFormScreen({ route }: ScreenProps<"ClassForm">) {
  const { t } = useTranslation("timetable");
  const { records } = useSession();
  const { slotId, date, scope } = route.params;
  // Read once, because saving can replace the slot while the screen is still closing.
  const [slot] = useState(() => records.getRecord("classSlots", slotId));
  const subject = useRecord("subjects", slot?.subjectId);

  if (!slot || !subject) {
    return (
      <MissingRecordScreen
        isModal
        icon="calendar-remove-outline"
        title={t("classForm.missingTitle")}
        message={t("classForm.missingMessage")}
      />
    );
  }

  const Form = scope === "occurrence" ? OccurrenceForm : SeriesForm;
  return <Form occurrence={createOccurrence(slot, date)} subject={subject} scope={scope} />;
}
