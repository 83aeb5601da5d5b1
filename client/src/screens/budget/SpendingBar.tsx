import { groupByCategory } from "@quadmate/common/budget/groupExpenses";
import type { MonthSummary } from "@quadmate/common/budget/summarizeMonth";
import { View } from "react-native";
import { createPalette } from "../../theme/theme";
import { CATEGORY_STYLES } from "../money/categoryStyles";

/** The hero card is dark in both colour schemes. */
const HERO_PALETTE = createPalette("dark");

/** Decorative: one segment for each category, out of the limit. */
export function SpendingBar({ summary }: { summary: MonthSummary }) {
  if (summary.status?.level === "over") return <View className="h-3 rounded-full bg-hero-danger" />;

  const fullAmount = summary.status?.limit ?? summary.spentAmount;
  return (
    <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-white/15">
      {groupByCategory(summary.expenses).map(({ key, amount }) => (
        <View
          key={key}
          className="min-w-0.5 shrink"
          style={{
            width: `${(100 * amount) / fullAmount}%`,
            backgroundColor: HERO_PALETTE.getSubjectColors(CATEGORY_STYLES[key].colorIndex).strong,
          }}
        />
      ))}
    </View>
  );
}
