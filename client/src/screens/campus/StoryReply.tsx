import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, TextInput, View } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { showToast } from "../../components/feedback/showToast";
import { getFirstName } from "../../components/text/getFirstName";
import { MAX_FONT_SCALE } from "../../components/text/Text";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useIsSuspended } from "../../hooks/useIsSuspended";
import { useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import { sendDirectText } from "../../services/chats/sendMessages";
import { FONT_FAMILIES } from "../../theme/theme";

const MAX_REPLY_LENGTH = 1000;

interface StoryReplyProps {
  authorId: string;
  authorName: string;
  /** A reply is active while its input has focus or text. */
  onActiveChange: (isActive: boolean) => void;
}

export function StoryReply({ authorId, authorName, onActiveChange }: StoryReplyProps) {
  const { t } = useTranslation("campus");
  const session = useSession();
  const { colors } = useTheme();
  const isSuspended = useIsSuspended();
  const [draft, setDraft] = useState("");
  const text = draft.trim();
  const name = getFirstName(authorName);
  useDiscardGuard(text !== "");
  if (isSuspended || authorId === session.userId) return null;

  function sendReply() {
    if (text === "") return;
    sendDirectText(session, authorId, t("stories.replyBody", { text }));
    setDraft("");
    Keyboard.dismiss();
    onActiveChange(false);
    showToast({ message: t("stories.replied", { name }), icon: "check" });
  }

  return (
    <View className="flex-row items-center rounded-full bg-white/20 pr-1">
      <TextInput
        aria-label={t("stories.reply", { name })}
        placeholder={t("stories.reply", { name })}
        placeholderTextColor={colors["on-hero"]}
        value={draft}
        maxLength={MAX_REPLY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance="dark"
        returnKeyType="send"
        className="min-h-[52px] min-w-0 flex-1 px-5 text-on-hero"
        style={{
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          outlineStyle: "solid",
          outlineWidth: 0,
        }}
        onChangeText={setDraft}
        onFocus={() => onActiveChange(true)}
        onBlur={() => onActiveChange(text !== "")}
        onSubmitEditing={sendReply}
      />
      <IconButton
        icon="send"
        color="on-hero"
        label={t("stories.send")}
        isDisabled={text === ""}
        onPress={sendReply}
      />
    </View>
  );
}
