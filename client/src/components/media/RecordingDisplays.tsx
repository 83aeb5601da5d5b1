import { resampleLevels } from "@quadmate/common/media/waveform";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { DRAFT_RECORDING_URL } from "../../services/media/localAttachments";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";
import { formatClipDuration } from "./formatClipDuration";
import { useVoicePlayback } from "./useVoicePlayback";
import { BAR_GAP, BAR_WIDTH, Waveform } from "./Waveform";

interface RecordingProps {
  levels: number[];
  durationMs: number;
}

/** The latest levels enter from the right. */
export function LiveMeter({ levels, durationMs }: RecordingProps) {
  const getLatestLevels = (barCount: number) =>
    Array.from({ length: barCount }, (_, index) => levels.at(index - barCount) ?? 0);
  return (
    <View className="flex-1 flex-row items-center gap-2 pl-4">
      <View className="size-2.5 rounded-full bg-danger" />
      <RecordingTime phase="recording" durationMs={durationMs} />
      <FlexibleWaveform getLevels={getLatestLevels} progress={1} />
    </View>
  );
}

/** Plays a finished recording before it is sent. */
export function DraftPlayer({ levels, durationMs }: RecordingProps) {
  const { t } = useTranslation("media");
  const { playback, phase, positionMs } = useVoicePlayback(DRAFT_RECORDING_URL);
  useEffect(() => () => playback.stopNote(), [playback]);

  return (
    <View className="flex-1 flex-row items-center gap-2 pr-4">
      <IconButton
        icon={phase === "playing" ? "pause" : "play"}
        color="accent"
        label={t(phase === "playing" ? "voice.pause" : "voice.listen")}
        onPress={() => playback.toggleNote(DRAFT_RECORDING_URL)}
        className="-mr-3"
      />
      <RecordingTime phase="recorded" durationMs={durationMs} />
      <FlexibleWaveform
        getLevels={(barCount) => resampleLevels(levels, barCount)}
        progress={positionMs / durationMs}
      />
    </View>
  );
}

function RecordingTime(props: { phase: "recording" | "recorded"; durationMs: number }) {
  const { t } = useTranslation("media");
  const duration = formatClipDuration(props.durationMs);
  return (
    <Text
      bold
      role="timer"
      aria-label={t(`voice.${props.phase}`, { duration })}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {duration}
    </Text>
  );
}

/** Shows as many bars as fit the remaining width. */
function FlexibleWaveform(props: { getLevels: (barCount: number) => number[]; progress: number }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      className="flex-1 items-end overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Waveform
        levels={props.getLevels(Math.floor(width / (BAR_WIDTH + BAR_GAP)))}
        progress={props.progress}
        color={colors.accent}
        trackColor={`${colors.text}66`}
      />
    </View>
  );
}
