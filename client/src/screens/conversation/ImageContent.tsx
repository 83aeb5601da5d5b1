import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { GifView } from "../../components/media/GifView";
import { MediaImage } from "../../components/media/MediaImage";
import { useProfile } from "../../hooks/useProfiles";
import type { BubbleContentProps } from "./bubbleContent";
import { MessageTime } from "./MessageTime";
import { TextContent } from "./TextContent";

const MAX_WIDTH = 280;
const MAX_HEIGHT = 340;

/** A photo or GIF at its stored aspect ratio, with its caption or its time. */
export function ImageContent(props: BubbleContentProps) {
  const { message, status, onLongPress } = props;
  const { t } = useTranslation("chats");
  const { displayName } = useProfile(message.senderId);
  const maxWidth = Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * 0.68));
  const imageProps = {
    width: message.w ?? 1,
    height: message.h ?? 1,
    maxWidth,
    borderRadius: 0,
    onLongPress,
  };

  return (
    <View style={{ maxWidth }}>
      <View className="self-center">
        {message.kind === "photo" && message.mediaUrl !== null ? (
          <MediaImage
            {...imageProps}
            mediaUrl={message.mediaUrl}
            maxHeight={MAX_HEIGHT}
            label={t("message.photoFrom", { name: displayName })}
          />
        ) : (
          <GifView {...imageProps} mediaUrl={message.mediaUrl} clipId={message.clipId} />
        )}
      </View>
      {message.body === null ? (
        <MessageTime
          message={message}
          status={status}
          color="on-hero"
          className="pointer-events-none absolute bottom-2 right-2 rounded-full bg-black/60 px-2 py-0.5"
        />
      ) : (
        <TextContent {...props} />
      )}
    </View>
  );
}
