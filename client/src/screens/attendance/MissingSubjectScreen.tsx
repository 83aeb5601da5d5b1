import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/feedback/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";

export function MissingSubjectScreen() {
  const { t } = useTranslation("attendance");
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="book-remove-outline"
          title={t("subject.missingTitle")}
          message={t("subject.missingMessage")}
        />
      </ScrollContent>
    </Screen>
  );
}
