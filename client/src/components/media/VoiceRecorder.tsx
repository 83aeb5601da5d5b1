import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { VoiceNote } from "../../interfaces/MediaServices";
import { playImpactHaptic } from "../../platform/haptics";
import { IconButton } from "../buttons/IconButton";
import { showErrorToast } from "../feedback/showToast";
import { KeepAwake } from "./KeepAwake";
import { DraftPlayer, LiveMeter } from "./RecordingDisplays";
import { useVoiceRecording } from "./useVoiceRecording";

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
  const { levels, durationMs } = recording;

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
      <View className="min-h-12 flex-1 flex-row items-center rounded-full bg-background">
        {recording.isStopped ? (
          <DraftPlayer levels={levels} durationMs={durationMs} />
        ) : (
          <>
            <KeepAwake />
            <LiveMeter levels={levels} durationMs={durationMs} />
            <IconButton
              icon="stop-circle-outline"
              color="text-muted"
              label={t("voice.stop")}
              isDisabled={!recording.canFinish}
              onPress={stopRecording}
            />
          </>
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
