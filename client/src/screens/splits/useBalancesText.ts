import { getBalance } from "@quadmate/common/splits/splitGroup";
import { useTranslation } from "react-i18next";
import { getBalancePosition } from "./balancePosition";
import { useGroup } from "./GroupProvider";

/** The balances and suggested payments as a message. It names everyone, so anyone can read it. */
export function useBalancesText(): string {
  const { t } = useTranslation("splits");
  const { group, people, getPerson, formatAmount } = useGroup();

  const balanceLines = people.map(({ id, fullName }) => {
    const balance = getBalance(group, id);
    const details = { name: fullName, amount: formatAmount(Math.abs(balance)) };
    return t(`balances.text.${getBalancePosition(balance)}`, details);
  });
  const paymentLines = group.suggestions.map(({ fromId, toId, amount }) =>
    t("balances.text.payment", {
      from: getPerson(fromId).fullName,
      to: getPerson(toId).fullName,
      amount: formatAmount(amount),
    }),
  );

  const lines = [t("balances.text.title", { groupName: group.name }), ...balanceLines];
  if (paymentLines.length > 0) {
    lines.push("", t("suggestions.title", { count: paymentLines.length }), ...paymentLines);
  }
  return lines.join("\n");
}
