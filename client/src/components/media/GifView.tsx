import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";
import { BUNDLED_CLIPS } from "./bundledClips";
import { LoopingClip } from "./LoopingClip";
import { MediaImage } from "./MediaImage";

const MAX_CLIP_WIDTH = 180;

interface GifViewProps {
  /** Set for a clip of the bundled pack. */
  clipId: string | null;
  /** Set for a GIF from the sender's library. */
  mediaUrl: string | null;
  width: number;
  height: number;
  maxWidth: number;
  borderRadius?: number;
  onLongPress?: () => void;
}

export function GifView({ clipId, mediaUrl, ...props }: GifViewProps) {
  const { t } = useTranslation("media");
  if (mediaUrl === null) return <ClipView key={clipId} clipId={clipId} {...props} />;
  return (
    <MediaImage {...props} mediaUrl={mediaUrl} maxHeight={props.maxWidth} label={t("gif.label")} />
  );
}

/** A press pauses or resumes the clip. With reduced motion it starts paused. */
function ClipView({
  clipId,
  maxWidth,
  borderRadius = 16,
  onLongPress,
}: Omit<GifViewProps, "mediaUrl">) {
  const { t } = useTranslation("media");
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const clip = BUNDLED_CLIPS.find(({ id }) => id === clipId);
  const size = Math.min(maxWidth, MAX_CLIP_WIDTH);

  return (
    <Pressable
      role="button"
      aria-label={clip && t("gif.clipLabel", { name: t(`gif.clips.${clip.id}`) })}
      onPress={() => setIsPaused(!isPaused)}
      onLongPress={onLongPress}
      className="items-center justify-center overflow-hidden bg-surface-muted active:opacity-80"
      style={{ width: size, height: size, borderRadius }}
    >
      <Icon name="file-gif-box" size={36} color="text-muted" />
      {clip ? (
        <LoopingClip asset={clip.asset} isPlaying={isFocused && !isPaused} />
      ) : (
        <Text variant="small" color="text-muted" className="px-4 pt-1 text-center">
          {t("gif.unknownClip")}
        </Text>
      )}
      {clip && isPaused && (
        <View className="absolute bottom-2 left-2 rounded-full bg-black/60 p-1">
          <Icon name="play" size={20} color="on-hero" />
        </View>
      )}
    </Pressable>
  );
}
