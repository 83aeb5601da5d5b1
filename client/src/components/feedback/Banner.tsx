import { Pressable, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { Tone } from "../../theme/theme";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ tone, icon, title, message, action, className = "" }: BannerProps) {
  const { soft, strong } = useTheme().tones[tone];
  return (
    <View
      aria-live="polite"
      className={`min-h-10 flex-row items-center gap-2 rounded-[14px] px-3 ${className}`}
      style={{ backgroundColor: soft }}
    >
      <Icon name={icon} size={20} tint={strong} />
      <View className="flex-1 flex-row flex-wrap gap-x-2 py-2.5">
        {title !== undefined && (
          <Text variant="small" bold tint={strong} className="shrink">
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="small" tint={strong} className="shrink">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="small" bold tint={strong} className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
