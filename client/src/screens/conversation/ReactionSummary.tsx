import { countReactions } from "@quadmate/common/chats/countReactions";
import type { Reaction } from "@quadmate/common/chats/message";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { Text } from "../../components/text/Text";
import { useSession } from "../../providers/SessionProvider";

const MAX_EMOJI_COUNT = 3;

/** The pill that overlaps the bottom of a bubble. */
export function ReactionSummary({
  reactions,
  onPress,
}: {
  reactions: Reaction[];
  onPress: () => void;
}) {
  const { t } = useTranslation("chats");
  const { userId } = useSession();
  const counts = countReactions(reactions);
  const includesOwn = reactions.some((reaction) => reaction.userId === userId);
  const summary = counts.map(({ emoji, count }) => `${emoji} ${count}`).join(", ");

  return (
    <Pressable
      role="button"
      aria-label={t("message.reactions", { summary })}
      hitSlop={9}
      onPress={onPress}
      className={`mx-2.5 -mt-1.5 flex-row items-center gap-1 rounded-full border-2 border-background px-2 py-0.5 active:opacity-70 ${includesOwn ? "bg-accent-soft" : "bg-surface"}`}
    >
      {counts.slice(0, MAX_EMOJI_COUNT).map(({ emoji }) => (
        <Text key={emoji} variant="small">
          {emoji}
        </Text>
      ))}
      <Text variant="small" bold color={includesOwn ? "accent" : "text"}>
        {reactions.length}
      </Text>
    </Pressable>
  );
}
