import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useGroup } from "./GroupProvider";

const MAX_SHORT_AMOUNT_LENGTH = 10;

/** On a narrow screen, a list's rows fit either an icon or long `amounts` beside their text. */
export function useHasRoomForIcons(amounts: number[]): boolean {
  const { formatAmount } = useGroup();
  const isNarrow = useIsNarrowLayout();
  return (
    !isNarrow || amounts.every((amount) => formatAmount(amount).length <= MAX_SHORT_AMOUNT_LENGTH)
  );
}
