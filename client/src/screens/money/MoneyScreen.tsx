import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TabScreen } from "../../components/layout/TabScreen";
import type { MoneyPane, TabScreenProps } from "../../routes/routeParams";
import { BudgetPane } from "../budget/BudgetPane";
import { SplitsPane } from "../splits/SplitsPane";

const PANES: MoneyPane[] = ["budget", "splits"];

export function MoneyScreen({ route, navigation }: TabScreenProps<"Money">) {
  const { t } = useTranslation(["common", "budget"]);
  const pane = route.params?.pane ?? "budget";

  return (
    <TabScreen title={t("tabs.Money")}>
      <View className="px-4 pb-3">
        <SegmentedControl
          options={PANES.map((value) => ({ value, label: t(`budget:panes.${value}`) }))}
          value={pane}
          onChange={(value) => navigation.setParams({ pane: value })}
        />
      </View>
      {pane === "budget" ? <BudgetPane /> : <SplitsPane />}
    </TabScreen>
  );
}
