import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { GifPicker } from "../../components/media/GifPicker";
import { usePhotoPicker } from "../../components/media/usePhotoPicker";
import { useRecordingGuard } from "../../components/media/useRecordingGuard";
import { VoiceRecordButton } from "../../components/media/VoiceRecordButton";
import { VoiceRecorder } from "../../components/media/VoiceRecorder";
import { Text } from "../../components/text/Text";
import { useDialogs } from "../../providers/DialogProvider";
import { KIND_ICONS } from "../chats/messageIcons";
import { MessageInput } from "./MessageInput";
import { MessageQuote } from "./MessageQuote";
import { SendPhotoSheet, type PickedPhoto } from "./SendPhotoSheet";
import { useComposer } from "./useComposer";

export function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation("chats");
  const { showMenu } = useDialogs();
  const { pickPhoto } = usePhotoPicker();
  const composer = useComposer(conversationId);
  const { replyToId, hasText, excessLength } = composer;
  const [mode, setMode] = useState<"text" | "voice" | "gif">("text");
  const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
  useRecordingGuard(mode === "voice");

  async function attachPhoto(source: "camera" | "library", isViewOnce = false) {
    const photo = await pickPhoto(source);
    if (photo) setPickedPhoto({ photo, isViewOnce });
  }

  function showAttachmentMenu() {
    showMenu({
      title: t("composer.attach"),
      items: [
        {
          label: t("composer.library"),
          icon: KIND_ICONS.photo,
          onPress: () => attachPhoto("library"),
        },
        {
          label: t("composer.camera"),
          icon: "camera-outline",
          onPress: () => attachPhoto("camera"),
        },
        {
          label: t("kinds.viewonce"),
          description: t("composer.viewOnceDescription"),
          icon: KIND_ICONS.viewonce,
          onPress: () => attachPhoto("library", true),
        },
        { label: t("kinds.gif"), icon: KIND_ICONS.gif, onPress: () => setMode("gif") },
      ],
    });
  }

  return (
    <View className="gap-2 py-2.5">
      {replyToId !== null && (
        <View className="flex-row items-center gap-2 px-3">
          <View className="flex-1">
            <MessageQuote conversationId={conversationId} messageId={replyToId} />
          </View>
          <IconButton
            icon="close"
            color="text-muted"
            label={t("composer.cancelReply")}
            onPress={composer.clearReply}
          />
        </View>
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="small" color="danger" className="px-4">
          {t("composer.tooLong", { count: excessLength })}
        </Text>
      )}
      <View className="pl-1 pr-3">
        {mode === "voice" ? (
          <VoiceRecorder
            onSend={(note) => {
              composer.sendVoiceNote(note);
              setMode("text");
            }}
            onCancel={() => setMode("text")}
          />
        ) : (
          <View className="flex-row items-end">
            <IconButton
              icon="plus-circle-outline"
              color="text-muted"
              label={t("composer.attach")}
              onPress={showAttachmentMenu}
            />
            <MessageInput
              value={composer.text}
              onChangeText={composer.setText}
              replyToId={replyToId}
            >
              {!hasText && (
                <>
                  <IconButton
                    icon={KIND_ICONS.gif}
                    color="text-muted"
                    label={t("composer.gif")}
                    onPress={() => setMode("gif")}
                  />
                  <IconButton
                    icon="camera-outline"
                    color="text-muted"
                    label={t("composer.takePhoto")}
                    onPress={() => attachPhoto("camera")}
                  />
                </>
              )}
            </MessageInput>
            <View className="pl-2">
              {hasText ? (
                <IconButton
                  icon="send"
                  color="on-accent"
                  label={t("composer.send")}
                  isDisabled={excessLength > 0}
                  onPress={composer.sendText}
                  className="bg-accent"
                />
              ) : (
                <VoiceRecordButton onStart={() => setMode("voice")} />
              )}
            </View>
          </View>
        )}
      </View>
      {mode === "gif" && (
        <GifPicker
          onSelect={(gif) => {
            composer.sendGif(gif);
            setMode("text");
          }}
          onClose={() => setMode("text")}
        />
      )}
      {pickedPhoto && (
        <SendPhotoSheet
          {...pickedPhoto}
          onSend={composer.sendFile}
          onClose={() => setPickedPhoto(null)}
        />
      )}
    </View>
  );
}
