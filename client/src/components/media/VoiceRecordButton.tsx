import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../providers/ServicesProvider";
import { IconButton } from "../buttons/IconButton";
import { showToast } from "../feedback/showToast";

/** With the microphone denied it starts nothing, and a press shows how to allow it. */
export function VoiceRecordButton({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation("media");
  const { permissionState, requestPermission } = usePermission(useServices().microphonePermission);
  const isDenied = permissionState === "denied" || permissionState === "blocked";

  const [requestRecording] = useAsyncAction(async () => {
    if ((await requestPermission()) === "granted") return onStart();
    showToast({
      icon: "microphone-off",
      message: t("voice.permissionHint"),
      action: { label: t("voice.settings"), onPress: () => Linking.openSettings() },
    });
  });

  return (
    <IconButton
      icon={isDenied ? "microphone-off" : "microphone"}
      color={isDenied ? "text-muted" : "on-accent"}
      label={t(isDenied ? "voice.permissionHint" : "voice.record")}
      onPress={requestRecording}
      className={isDenied ? "bg-surface-muted" : "bg-accent"}
    />
  );
}
