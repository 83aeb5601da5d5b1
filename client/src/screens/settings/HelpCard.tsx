import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { useOutboxItems } from "../../hooks/useOutboxItems";
import { bugReportHandler } from "../../services/support/bugReports";

export function HelpCard() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const unsentCount = useOutboxItems(bugReportHandler).length;

  return (
    <ListCard title={t("help")}>
      <ListRow
        icon="bug-outline"
        title={t("bugReport.title")}
        value={unsentCount > 0 ? t("bugReport.unsentCount", { count: unsentCount }) : undefined}
        onPress={() => navigation.navigate("ReportBug")}
      />
      <ListRow
        icon="file-document-outline"
        title={t("policies.title")}
        onPress={() => navigation.navigate("Policies")}
      />
      <ListRow
        icon="scale-balance"
        title={t("licenses.title")}
        onPress={() => navigation.navigate("LicenseList")}
      />
    </ListCard>
  );
}
