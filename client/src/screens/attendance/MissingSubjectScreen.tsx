import { useTranslation } from "react-i18next";
import { MissingRecordScreen } from "../../components/feedback/MissingRecordScreen";

export function MissingSubjectScreen() {
  const { t } = useTranslation("attendance");
  return (
    <MissingRecordScreen
      icon="book-remove-outline"
      title={t("subject.missingTitle")}
      message={t("subject.missingMessage")}
    />
  );
}
