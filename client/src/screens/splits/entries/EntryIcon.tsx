import type { SplitEntry } from "@quadmate/common/splits/splitEntry";
import { IconTile } from "../../../components/icons/IconTile";
import { useTheme } from "../../../providers/ThemeProvider";
import { CategoryIcon } from "../../money/CategoryIcon";

export function EntryIcon({ entry, size }: { entry: SplitEntry; size?: number }) {
  const { tones } = useTheme();
  if (entry.kind === "bill") return <CategoryIcon category={entry.category} size={size} />;
  return <IconTile icon="swap-horizontal" colors={tones.neutral} size={size} />;
}
