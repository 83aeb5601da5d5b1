import { useEffect, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE } from "../../components/text/Text";
import { useTheme } from "../../providers/ThemeProvider";
import { TEXT_STYLES } from "../../theme/theme";

const VERTICAL_PADDING = 11;
const INPUT_STYLE = {
  ...TEXT_STYLES.body,
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  maxHeight: 132,
  paddingLeft: 14,
  paddingRight: 8,
  paddingTop: VERTICAL_PADDING,
  paddingBottom: VERTICAL_PADDING,
  outlineWidth: 0,
};

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The input takes the focus whenever a reply starts. */
  replyToId: string | null;
}

/** Grows with its text. `children` are the buttons at its end. */
export function MessageInput({
  value,
  onChangeText,
  replyToId,
  children,
}: PropsWithChildren<MessageInputProps>) {
  const { t } = useTranslation("chats");
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A multiline input does not always shrink when its text is cleared from code.
  const height =
    value === "" ? TEXT_STYLES.body.lineHeight * fontScale + 2 * VERTICAL_PADDING : undefined;

  useEffect(() => {
    if (replyToId !== null) inputRef.current?.focus();
  }, [replyToId]);

  return (
    <View className="flex-1 flex-row items-end rounded-[22px] bg-background pr-1">
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t("composer.message")}
        placeholder={t("composer.message")}
        value={value}
        onChangeText={onChangeText}
        placeholderTextColor={colors["text-muted"]}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[INPUT_STYLE, { height, color: colors.text }]}
      />
      {children}
    </View>
  );
}
