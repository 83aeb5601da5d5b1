import { MAX_MESSAGE_LENGTH } from "@quadmate/common/chats/message";
import { useStore } from "zustand";
import { showErrorToast } from "../../components/feedback/showToast";
import type { GifSelection } from "../../components/media/GifPicker";
import type { LocalFile, VoiceNote } from "../../interfaces/MediaServices";
import { useSession } from "../../providers/SessionProvider";
import { EMPTY_DRAFT, getDraftStore, updateDraft } from "../../services/chats/drafts";
import {
  sendFileMessage,
  sendMessage,
  type ComposedContent,
} from "../../services/chats/sendMessages";

/** The conversation's draft, and the functions that queue each kind of message as its reply. */
export function useComposer(conversationId: string) {
  const session = useSession();
  const { text, replyToId } = useStore(
    getDraftStore(session),
    (drafts) => drafts[conversationId] ?? EMPTY_DRAFT,
  );
  const body = text.trim();

  const setText = (nextText: string) => updateDraft(session, conversationId, { text: nextText });
  const clearReply = () => updateDraft(session, conversationId, { replyToId: null });

  function sendText() {
    sendMessage(session, conversationId, { kind: "text", body, replyToId });
    updateDraft(session, conversationId, EMPTY_DRAFT);
  }

  function sendFile(content: ComposedContent, file: LocalFile) {
    sendFileMessage(session, conversationId, { ...content, replyToId }, file).catch(showErrorToast);
    clearReply();
  }

  function sendVoiceNote({ file, durationMs, waveform }: VoiceNote) {
    sendFile({ kind: "voice", durationMs, waveform }, file);
  }

  function sendGif({ file, clipId, width, height }: GifSelection) {
    if (file) return sendFile({ kind: "gif" }, file);
    sendMessage(session, conversationId, { kind: "gif", clipId, w: width, h: height, replyToId });
    clearReply();
  }

  return {
    text,
    replyToId,
    hasText: body !== "",
    excessLength: Math.max(0, body.length - MAX_MESSAGE_LENGTH),
    setText,
    clearReply,
    sendText,
    sendFile,
    sendVoiceNote,
    sendGif,
  };
}
