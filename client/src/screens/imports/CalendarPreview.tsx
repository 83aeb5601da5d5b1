import type { SubjectDraft } from "@quadmate/common/calendar/createSubjectDrafts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { CalendarItemList } from "./CalendarItemList";
import { CalendarSummary } from "./CalendarSummary";
import { InvalidEventsBanner } from "./InvalidEventsBanner";
import { RemovedClassesBanner } from "./RemovedClassesBanner";
import { SubjectDraftSheet } from "./SubjectDraftSheet";
import { useApplyImport } from "./useApplyImport";
import type { LoadedCalendar } from "./useCalendarFile";
import { useCalendarImport } from "./useCalendarImport";

export function CalendarPreview({ fileName, contents, invalidTitles }: LoadedCalendar) {
  const { t } = useTranslation("imports");
  const calendarImport = useCalendarImport(contents);
  const applyImport = useApplyImport();
  const leaveForm = useDiscardGuard(calendarImport.isDirty);
  const [editedDraft, setEditedDraft] = useState<SubjectDraft>();

  function importSelection() {
    const changes = calendarImport.planChanges();
    leaveForm(() => applyImport(changes, t("calendar.imported")));
  }

  return (
    <Screen
      title={t("calendar.previewTitle")}
      footer={
        <Button
          label={t("calendar.import")}
          isDisabled={calendarImport.selectedIds.size === 0}
          onPress={importSelection}
        />
      }
    >
      <CalendarItemList
        calendarImport={calendarImport}
        header={
          <>
            <InvalidEventsBanner titles={invalidTitles} />
            <RemovedClassesBanner calendarImport={calendarImport} />
            <CalendarSummary fileName={fileName} calendarImport={calendarImport} />
          </>
        }
        onEditDraft={setEditedDraft}
      />
      {editedDraft && (
        <SubjectDraftSheet
          draft={editedDraft}
          drafts={calendarImport.drafts}
          onSave={calendarImport.renameGroups}
          onClose={() => setEditedDraft(undefined)}
        />
      )}
    </Screen>
  );
}
