import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";
import { useIsConnected } from "../../hooks/useIsConnected";
import type { AudioStatus } from "../../interfaces/MediaServices";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";
import { formatClipDuration } from "./formatClipDuration";
import { SeekBar } from "./SeekBar";
import { UploadRing } from "./UploadRing";
import { useUploadProgress } from "./useUploadProgress";
import { useVoicePlayback } from "./useVoicePlayback";

const COLORS_ON_SURFACE = { control: "accent", icon: "on-accent", text: "text" } as const;
const COLORS_ON_ACCENT = { control: "on-accent", icon: "accent", text: "on-accent" } as const;

interface VoicePlayerProps {
  mediaUrl: string;
  durationMs: number;
  waveform: string;
  /** Set on an accent background, such as the user's own bubble. */
  isOnAccent?: boolean;
  onLongPress?: () => void;
}

export function VoicePlayer({ mediaUrl, durationMs, waveform, ...props }: VoicePlayerProps) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  const colorNames = props.isOnAccent ? COLORS_ON_ACCENT : COLORS_ON_SURFACE;
  const { playback, phase, positionMs } = useVoicePlayback(mediaUrl);
  const isConnected = useIsConnected();

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          aria-label={t(phase === "playing" || phase === "loading" ? "voice.pause" : "voice.play")}
          onPress={() => playback.toggleNote(mediaUrl)}
          onLongPress={props.onLongPress}
          className="size-11 items-center justify-center rounded-full active:opacity-70"
          style={{ backgroundColor: colors[colorNames.control] }}
        >
          <PlaybackIcon mediaUrl={mediaUrl} phase={phase} color={colorNames.icon} />
        </Pressable>
        <SeekBar
          waveform={waveform}
          positionMs={positionMs}
          durationMs={durationMs}
          color={colors[colorNames.control]}
          trackColor={`${colors[colorNames.text]}66`}
          onSeek={(targetMs) => playback.seekNote(mediaUrl, targetMs)}
        />
        <Text variant="small" color={colorNames.text} style={{ fontVariant: ["tabular-nums"] }}>
          {formatClipDuration(positionMs > 0 ? Math.min(positionMs, durationMs) : durationMs)}
        </Text>
      </View>
      {phase === "failed" && (
        <Text role="alert" variant="caption" color={colorNames.text} className="px-1">
          {t(isConnected ? "voice.playFailed" : "voice.offline")}
        </Text>
      )}
    </View>
  );
}

interface PlaybackIconProps {
  mediaUrl: string;
  phase: AudioStatus["phase"];
  color: ColorName;
}

function PlaybackIcon({ mediaUrl, phase, color }: PlaybackIconProps) {
  const { colors } = useTheme();
  const uploadProgress = useUploadProgress(mediaUrl);

  if (phase === "playing") return <Icon name="pause" size={26} color={color} />;
  if (phase === "loading") return <ActivityIndicator aria-hidden color={colors[color]} />;
  if (uploadProgress !== null) return <UploadRing progress={uploadProgress} color={color} />;
  return <Icon name={phase === "failed" ? "refresh" : "play"} size={28} color={color} />;
}
