import type { Category } from "@quadmate/common/budget/categories";
import { IconTile } from "../../components/icons/IconTile";
import { useTheme } from "../../providers/ThemeProvider";
import { CATEGORY_STYLES } from "./categoryStyles";

export function CategoryIcon({ category, size }: { category: Category; size?: number }) {
  const { getSubjectColors } = useTheme();
  const { icon, colorIndex } = CATEGORY_STYLES[category];
  return <IconTile icon={icon} colors={getSubjectColors(colorIndex)} size={size} />;
}
