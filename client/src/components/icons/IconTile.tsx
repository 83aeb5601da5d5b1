import { View } from "react-native";
import type { ColorPair } from "../../theme/theme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  colors: ColorPair;
  size?: number;
}

export function IconTile({ icon, colors, size = 40 }: IconTileProps) {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors.soft }}
    >
      <Icon name={icon} size={size * 0.55} tint={colors.strong} />
    </View>
  );
}
