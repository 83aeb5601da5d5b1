import type { Post } from "@quadmate/common/campus/post";
import { View } from "react-native";
import { Text } from "../../components/text/Text";

// Longer text is set smaller, so that 280 characters fit a small phone.
const MAX_SHORT_LENGTH = 120;
const MAX_SHORT_LINE_COUNT = 5;

/** The caption of a photo story, or the whole content of a text story. */
export function StoryText({ story: { text, mediaUrl } }: { story: Post }) {
  const isShort =
    text.length <= MAX_SHORT_LENGTH && text.split("\n").length <= MAX_SHORT_LINE_COUNT;

  if (text === "") return null;
  if (mediaUrl === null) {
    return (
      <View className="flex-1 justify-center px-6">
        <Text variant={isShort ? "title" : "heading"} color="on-hero" className="text-center">
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-1 items-center justify-end px-4">
      <View className="max-w-full rounded-control bg-black/70 px-4 py-2.5">
        <Text variant={isShort ? "heading" : "small"} color="on-hero" className="text-center">
          {text}
        </Text>
      </View>
    </View>
  );
}
