import { useTranslation } from "react-i18next";
import { TabScreen } from "../../components/layout/TabScreen";

export function MoneyScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t("tabs.Money")} />;
}
