import { View } from "react-native";
import { Text } from "../../components/text/Text";
import type { ColorName } from "../../theme/theme";
import { useAmountFormatter } from "../money/useMoney";
import { getBalancePosition, POSITION_COLORS } from "./balancePosition";

interface BalanceLabelProps {
  /** States the direction, since the amount is shown without a sign. */
  caption: string;
  balance: number;
  currency: string;
  color?: ColorName;
}

/** The end of a row: a caption above an amount. Zero shows the caption alone. */
export function BalanceLabel({ caption, balance, currency, color }: BalanceLabelProps) {
  const formatAmount = useAmountFormatter(currency);
  return (
    <View className="items-end">
      <Text variant="caption" bold color="text-muted">
        {caption}
      </Text>
      {balance !== 0 && (
        <Text bold color={color ?? POSITION_COLORS[getBalancePosition(balance)].surface}>
          {formatAmount(Math.abs(balance))}
        </Text>
      )}
    </View>
  );
}
