import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { EmptyState } from "../../components/feedback/EmptyState";
import { TimetableIllustration } from "./TimetableIllustration";

export function TimetableEmptyState() {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();

  return (
    <EmptyState
      title={t("empty.title")}
      message={t("empty.message")}
      illustration={<TimetableIllustration />}
    >
      <Button
        icon="qrcode-scan"
        label={t("empty.scan")}
        onPress={() => navigation.navigate("ScanTimetable")}
      />
      <Button
        variant="secondary"
        label={t("empty.addByHand")}
        onPress={() => navigation.navigate("SubjectForm")}
      />
      <Button
        variant="link"
        label={t("empty.importCalendar")}
        onPress={() => navigation.navigate("CalendarImport")}
      />
    </EmptyState>
  );
}
