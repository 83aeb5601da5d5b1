import { View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { Tone } from "../../theme/theme";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { soft, strong } = useTheme().tones[tone];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: soft }}
    >
      {icon && <Icon name={icon} size={14} tint={strong} />}
      <Text variant="caption" bold tint={strong}>
        {label}
      </Text>
    </View>
  );
}
