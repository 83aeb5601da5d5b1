import { REACTION_EMOJIS, type ReactionEmoji } from "@quadmate/common/chats/message";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../components/text/Text";

interface ReactionPickerProps {
  selectedEmoji: string | undefined;
  /** Called with null when the selected emoji is pressed again. */
  onChange: (emoji: ReactionEmoji | null) => void;
}

export function ReactionPicker({ selectedEmoji, onChange }: ReactionPickerProps) {
  const { t } = useTranslation("chats");
  return (
    <View className="flex-row flex-wrap rounded-card bg-surface p-1.5">
      {REACTION_EMOJIS.map((emoji) => {
        const isSelected = emoji === selectedEmoji;
        return (
          <Pressable
            key={emoji}
            role="radio"
            aria-checked={isSelected}
            aria-label={t("messageMenu.react", { emoji })}
            onPress={() => onChange(isSelected ? null : emoji)}
            className="h-12 grow basis-[16%] items-center justify-center active:opacity-60"
          >
            <View
              className={`size-11 items-center justify-center rounded-full ${isSelected ? "bg-accent-soft" : "bg-surface"}`}
            >
              <Text allowFontScaling={false} style={{ fontSize: 26, lineHeight: 34 }}>
                {emoji}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
