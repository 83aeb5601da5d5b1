import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { VoicePlayer } from "../../components/media/VoicePlayer";
import { Text } from "../../components/text/Text";
import type { BubbleContentProps } from "./bubbleContent";
import { ImageContent } from "./ImageContent";
import { MessageQuote } from "./MessageQuote";
import { MessageTime } from "./MessageTime";
import { TextContent } from "./TextContent";
import { ViewOnceContent } from "./ViewOnceContent";

export function MessageBubble(
  props: BubbleContentProps & { onShowOriginal: (messageId: string) => void },
) {
  const { t } = useTranslation("chats");
  const { kind, body, mediaUrl, clipId, replyToId, removed } = props.message;
  const isOwn = props.status !== null;

  if (removed) return <MissingContent text={t("message.removed")} />;
  // The files of a deleted account are removed with it.
  if (body === null && mediaUrl === null && clipId === null) {
    return <MissingContent text={t("message.fileRemoved", { kind: t(`kinds.${kind}`) })} />;
  }

  return (
    <View
      testID="message-bubble"
      className={`max-w-full overflow-hidden rounded-[18px] ${isOwn ? "rounded-br-md bg-accent" : "rounded-bl-md bg-surface"}`}
    >
      {replyToId !== null && (
        <View
          className={`min-w-40 px-2 pt-2 ${kind === "photo" || kind === "gif" ? "pb-2" : "pb-0"}`}
        >
          <MessageQuote
            conversationId={props.conversationId}
            messageId={replyToId}
            isOnAccent={isOwn}
            onPress={() => props.onShowOriginal(replyToId)}
            onLongPress={props.onLongPress}
          />
        </View>
      )}
      <BubbleContent {...props} />
    </View>
  );
}

function BubbleContent(props: BubbleContentProps) {
  const { message, status, onLongPress } = props;
  const { id, kind, mediaUrl, clipId } = message;

  // The keys reset playback and loading state when the list recycles the row.
  if (kind === "viewonce") return <ViewOnceContent {...props} />;
  if (kind === "voice" && mediaUrl !== null) {
    return (
      <View key={id} className="px-2 pb-1.5 pt-2">
        <VoicePlayer
          mediaUrl={mediaUrl}
          durationMs={message.durationMs ?? 0}
          waveform={message.waveform ?? ""}
          isOnAccent={status !== null}
          onLongPress={onLongPress}
        />
        <MessageTime
          message={message}
          status={status}
          className="pointer-events-none -mt-1.5 self-end pr-1"
        />
      </View>
    );
  }
  if (mediaUrl !== null || clipId !== null) return <ImageContent key={id} {...props} />;
  return <TextContent {...props} />;
}

function MissingContent({ text }: { text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-[18px] bg-surface-muted px-3 py-2.5">
      <Icon name="cancel" size={16} color="text-muted" />
      <Text variant="small" color="text-muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
