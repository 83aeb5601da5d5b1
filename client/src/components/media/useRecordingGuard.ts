import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";

/** Asks before a screen with an unsent voice note is left. */
export function useRecordingGuard(hasRecording: boolean): void {
  const { t } = useTranslation("media");
  useDiscardGuard(hasRecording, {
    title: t("voice.leaveTitle"),
    message: t("voice.leaveMessage"),
    cancelLabel: t("voice.keep"),
  });
}
