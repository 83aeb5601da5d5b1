import { HOLIDAY_AREA_SETTING } from "@quadmate/common/holidays/holidayAreaSetting";
import { createHolidayEdit } from "@quadmate/common/holidays/holidayPeriods";
import { previewHolidays } from "@quadmate/common/holidays/previewHolidays";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { Badge } from "../../components/feedback/Badge";
import { Banner } from "../../components/feedback/Banner";
import { showToast } from "../../components/feedback/showToast";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { CheckRow } from "../../components/lists/SelectionRows";
import { joinDetails } from "../../components/text/joinDetails";
import { Text } from "../../components/text/Text";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useFormatDateRange } from "../../hooks/useFormatDateRange";
import { useRecords } from "../../hooks/useRecords";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useSetting } from "../../hooks/useSetting";
import { useTerm } from "../../hooks/useTerm";
import { useLocale } from "../../providers/LocaleProvider";
import { useSession } from "../../providers/SessionProvider";
import { AreaCard } from "./AreaCard";
import { HolidayLibraryGate, type HolidayLibrary } from "./HolidayLibraryGate";

export function HolidayImportScreen() {
  const { t } = useTranslation("holidays");
  return (
    <HolidayLibraryGate title={t("import.title")}>
      {(library) => <HolidayPreview library={library} />}
    </HolidayLibraryGate>
  );
}

function HolidayPreview({ library }: { library: HolidayLibrary }) {
  const { t } = useTranslation("holidays");
  const navigation = useNavigation();
  const { records } = useSession();
  const { regionCode, formatDate } = useLocale();
  const { confirmEdit } = useScheduleEditor();
  const formatDateRange = useFormatDateRange();
  const term = useTerm();
  const marks = useRecords("attendanceMarks");
  const holidays = useRecords("holidays");
  const [savedAreaCode] = useSetting(HOLIDAY_AREA_SETTING);
  const [selectionByDate, setSelectionByDate] = useState<Record<string, boolean>>({});

  const areaCode = savedAreaCode ?? regionCode;
  const publicHolidays = useMemo(
    () => (areaCode ? library.listPublicHolidays(areaCode, term) : []),
    [areaCode, library, term],
  );
  const isDeleted = (id: string) => records.isDeleted("holidays", id);
  const candidates = previewHolidays(publicHolidays, { holidays, marks, isDeleted });
  const selectedHolidays = candidates
    .filter(({ holiday, status }) => selectionByDate[holiday.date] ?? status === "new")
    .map(({ holiday }) => holiday);
  const count = selectedHolidays.length;

  // No Undo is offered: it would record the holidays as deleted for every later import.
  const [importHolidays] = useAsyncAction(async () => {
    const edit = createHolidayEdit(selectedHolidays, marks);
    if (!(await confirmEdit(edit))) return;
    records.applyChanges(edit.changes);
    showToast({ message: t("import.added", { count }) });
    navigation.goBack();
  });

  return (
    <Screen
      title={t("import.title")}
      footer={
        <Button
          label={t("import.add", { count })}
          isDisabled={count === 0}
          onPress={importHolidays}
        />
      }
    >
      <ScrollContent>
        <AreaCard library={library} areaCode={areaCode} />
        <ListCard title={formatDateRange(term, "shortWithYear")}>
          {candidates.map(({ holiday, status }) =>
            status === "saved" ? (
              <ListRow
                key={holiday.id}
                title={holiday.name}
                subtitle={formatDate(holiday.date)}
                trailing={<Badge tone="success" label={t("import.status.saved")} />}
              />
            ) : (
              <CheckRow
                key={holiday.id}
                title={holiday.name}
                subtitle={joinDetails(
                  formatDate(holiday.date),
                  status !== "new" && t(`import.status.${status}`),
                )}
                isChecked={selectedHolidays.includes(holiday)}
                onChange={(isChecked) =>
                  setSelectionByDate({ ...selectionByDate, [holiday.date]: isChecked })
                }
              />
            ),
          )}
          {candidates.length === 0 && (
            <ListRow title={t("import.noHolidays")} subtitle={t("import.noHolidaysHint")} />
          )}
        </ListCard>
        <Banner tone="neutral" icon="information-outline" message={t("import.missingHint")} />
        <Text variant="caption" color="text-muted" className="text-center">
          {t("import.credit")}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
