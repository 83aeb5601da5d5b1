import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { PermissionState } from "../../interfaces/MediaServices";
import { useIsForeground, useServices } from "../../providers/ServicesProvider";
import { IconButton } from "../buttons/IconButton";
import { showErrorToast, showToast } from "../feedback/showToast";

/** With the microphone denied it starts nothing, and a press shows how to allow it. */
export function VoiceRecordButton({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation("media");
  const { microphonePermission } = useServices();
  const isForeground = useIsForeground();
  const [permissionState, setPermissionState] = useState<PermissionState>("undetermined");
  const isDenied = permissionState === "denied" || permissionState === "blocked";

  // The user may be returning from the phone's settings.
  useEffect(() => {
    if (isForeground) microphonePermission.getState().then(setPermissionState, showErrorToast);
  }, [isForeground, microphonePermission]);

  const [requestRecording] = useAsyncAction(async () => {
    const nextState = await microphonePermission.request();
    setPermissionState(nextState);
    if (nextState === "granted") return onStart();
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
