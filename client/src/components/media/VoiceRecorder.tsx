import { resampleLevels } from "@quadmate/common/media/waveform";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { VoiceNote } from "../../interfaces/MediaServices";
import { playImpactHaptic } from "../../platform/haptics";
import { useTheme } from "../../providers/ThemeProvider";
import { IconButton } from "../buttons/IconButton";
import { showErrorToast } from "../feedback/showToast";
import { Text } from "../text/Text";
import { formatClipDuration } from "./formatClipDuration";
import { useVoiceRecording } from "./useVoiceRecording";
import { BAR_GAP, BAR_WIDTH, Waveform } from "./Waveform";

interface VoiceRecorderProps {
  onSend: (note: VoiceNote) => void;
  onCancel: () => void;
}

/** Records while mounted. The parent unmounts it after `onSend` or `onCancel`. */
export function VoiceRecorder({ onSend, onCancel }: VoiceRecorderProps) {
  const { t } = useTranslation("media");
  const recording = useVoiceRecording((error) => {
    showErrorToast(error);
    onCancel();
  });
  const duration = formatClipDuration(recording.durationMs);

  const [stopRecording] = useAsyncAction(recording.finishRecording);
  const [discardNote] = useAsyncAction(() => recording.discardRecording().finally(onCancel));
  const [sendNote] = useAsyncAction(async () => {
    onSend(await recording.finishRecording());
    playImpactHaptic();
  });

  return (
    <View className="w-full flex-row items-center gap-2">
      <IconButton
        icon="trash-can-outline"
        color="danger"
        label={t("voice.discard")}
        onPress={discardNote}
        className="-mr-1"
      />
      <View className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full bg-background px-4">
        {!recording.isStopped && <View className="size-2.5 rounded-full bg-danger" />}
        <Text
          bold
          role="timer"
          aria-label={t(recording.isStopped ? "voice.recorded" : "voice.recording", { duration })}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {duration}
        </Text>
        <LiveWaveform levels={recording.levels} isComplete={recording.isStopped} />
        {!recording.isStopped && (
          <IconButton
            icon="stop-circle-outline"
            color="text-muted"
            label={t("voice.stop")}
            isDisabled={!recording.canFinish}
            onPress={stopRecording}
            className="-ml-2 -mr-3.5"
          />
        )}
      </View>
      <IconButton
        icon="send"
        color="on-accent"
        label={t("voice.send")}
        isDisabled={!recording.canFinish}
        onPress={sendNote}
        className="bg-accent"
      />
    </View>
  );
}

/** Shows the latest levels entering from the right, or all of them once `isComplete`. */
function LiveWaveform({ levels, isComplete }: { levels: number[]; isComplete: boolean }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / (BAR_WIDTH + BAR_GAP));
  const visibleLevels = isComplete
    ? resampleLevels(levels, barCount)
    : Array.from({ length: barCount }, (_, index) => levels.at(index - barCount) ?? 0);

  return (
    <View
      className="flex-1 items-end overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Waveform levels={visibleLevels} color={colors.accent} />
    </View>
  );
}
