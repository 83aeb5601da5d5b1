import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Text } from "../../components/text/Text";
import { splitLinks } from "../../services/chats/splitLinks";
import type { BubbleContentProps } from "./bubbleContent";
import { MessageTime } from "./MessageTime";
import { openLink } from "./openLink";

/** A text or caption. The time follows on the same line if it fits. */
export function TextContent({ message, status, onLongPress }: BubbleContentProps) {
  const { t } = useTranslation("chats");
  const isOwn = status !== null;

  return (
    <Pressable
      accessibilityActions={[{ name: "activate", label: t("message.options") }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      hitSlop={2}
      className="flex-row flex-wrap items-end gap-x-2 px-3 py-[9px] active:opacity-80"
    >
      <Text color={isOwn ? "on-accent" : "text"} className="max-w-full">
        {splitLinks(message.body ?? "").map(({ text, url }, index) =>
          url === null ? (
            text
          ) : (
            <Text
              key={index}
              role="link"
              color={isOwn ? "on-accent" : "accent"}
              className="underline"
              onPress={() => openLink(url)}
              onLongPress={onLongPress}
            >
              {text}
            </Text>
          ),
        )}
      </Text>
      <MessageTime message={message} status={status} className="ml-auto pb-px" />
    </Pressable>
  );
}
