import type { PropsWithChildren } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that acts instead of selecting. */
  isSelected?: boolean;
  icon?: IconName;
  /** Set when the chip lies on a card. */
  isOnSurface?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, isOnSurface }: ChipProps) {
  const unselectedClassName = isOnSurface ? "bg-background" : "bg-surface";
  const color = isSelected ? "background" : "text";

  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 ${isSelected ? "bg-text" : unselectedClassName}`}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="small" bold color={color} numberOfLines={1} className="max-w-60 shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One scrolling line of chips that extends over its parent's 16-point padding. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
