import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { CalendarPreview } from "./CalendarPreview";
import { useCalendarFile } from "./useCalendarFile";
import { useIsTargetPending } from "./useIsTargetPending";

const CALENDAR_SOURCES = [
  { name: "portal", icon: "school-outline" },
  { name: "moodle", icon: "book-education-outline" },
  { name: "canvas", icon: "clipboard-text-outline" },
  { name: "google", icon: "calendar-month-outline" },
  { name: "outlook", icon: "email-outline" },
] as const;

export function CalendarImportScreen() {
  const { t } = useTranslation("imports");
  const { calendar, errorMessage, isLoading, chooseFile } = useCalendarFile();
  const isTargetPending = useIsTargetPending();

  if (calendar && !isTargetPending) return <CalendarPreview {...calendar} />;
  return (
    <Screen
      title={t("calendar.title")}
      footer={
        <Button
          icon="file-outline"
          label={t(errorMessage ? "calendar.chooseAnother" : "calendar.choose")}
          isLoading={isLoading || calendar !== undefined}
          onPress={chooseFile}
        />
      }
    >
      <ScrollContent key={errorMessage}>
        {errorMessage ? (
          <EmptyState
            icon="file-alert-outline"
            tone="warning"
            title={t("calendar.errorTitle")}
            message={errorMessage}
          />
        ) : (
          <EmptyState
            icon="calendar-import-outline"
            title={t("calendar.introTitle")}
            message={t("calendar.introMessage")}
          />
        )}
        <ListCard title={t("calendar.sourcesTitle")}>
          {CALENDAR_SOURCES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`calendar.sources.${name}.title`)}
              subtitle={t(`calendar.sources.${name}.steps`)}
            />
          ))}
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
