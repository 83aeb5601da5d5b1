import type { SplitProblem } from "@quadmate/common/splits/splitDraft";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../../components/icons/Icon";
import { Text } from "../../../components/text/Text";
import { getAmountErrorMessage } from "../../money/moneyInput";
import { useAmountLocale } from "../../money/useMoney";
import { useGroup } from "../GroupProvider";

interface SplitStatusProps {
  amount: number;
  problem: SplitProblem | null;
  /** After an attempt to save, an incomplete split is shown as an error. */
  isSubmitted: boolean;
}

/** Says whether the split adds up. It sits above Save, where the keyboard does not cover it. */
export function SplitStatus({ amount, problem, isSubmitted }: SplitStatusProps) {
  const { t } = useTranslation("splits");
  const locale = useAmountLocale();
  const { group, getPerson, formatAmount } = useGroup();
  const problemColor = isSubmitted || problem?.code === "invalidAmount" ? "danger" : "warning";
  const color = problem ? problemColor : "success";

  function describeStatus(): string {
    switch (problem?.code) {
      case undefined:
        return t("bill.addsUp", { amount: formatAmount(amount) });
      case "noParticipants":
        return t("bill.noParticipants");
      case "unassigned":
        return t(problem.amount > 0 ? "bill.unassigned" : "bill.overassigned", {
          amount: formatAmount(Math.abs(problem.amount)),
        });
      case "invalidAmount":
        return t("bill.invalidPart", {
          name: getPerson(problem.participantId).shortName,
          message: getAmountErrorMessage(problem.errorCode, group.currency, locale),
        });
    }
  }

  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
      <Icon name={problem ? "alert-circle" : "check"} size={18} color={color} />
      <Text variant="small" bold color={color} className="shrink">
        {describeStatus()}
      </Text>
    </View>
  );
}
