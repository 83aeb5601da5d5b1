import { IconTile } from "../../../components/icons/IconTile";
import { useTheme } from "../../../providers/ThemeProvider";
import { getColorIndex } from "../../../theme/theme";

export function GroupIcon({ groupName, size }: { groupName: string; size?: number }) {
  const colors = useTheme().getSubjectColors(getColorIndex(groupName));
  return <IconTile icon="account-group-outline" colors={colors} size={size} />;
}
