import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "../text/Text";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

/** Its negative margins offset the 12-point gaps around it, leaving a 44-point touch target. */
export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  return (
    <View className="-mb-2.5 -mt-1.5 min-h-11 flex-row items-center gap-2 px-1">
      <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="small" bold color="accent">
            {action.label}
          </Text>
        </Pressable>
      )}
      {trailing}
    </View>
  );
}
