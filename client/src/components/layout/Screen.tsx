import { useNavigation } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";
import { BottomBar } from "./BottomBar";
import { FooterHeightContext } from "./FooterHeightContext";

interface ScreenProps {
  /** A string, or custom content that fills the header. */
  title?: ReactNode;
  /** Shows a cross in place of the back arrow. */
  isModal?: boolean;
  /** Replaces going back. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a stack screen. Its content shrinks to stay above the keyboard. */
export function Screen({ title, footer, children, ...props }: PropsWithChildren<ScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="min-h-14 flex-row items-center gap-1 px-1.5">
        <IconButton
          icon={props.isModal ? "close" : "arrow-left"}
          label={t(props.isModal ? "actions.close" : "actions.back")}
          onPress={props.onBack ?? (() => navigation.goBack())}
        />
        {typeof title === "string" ? (
          <Text role="heading" variant="heading" numberOfLines={1} className="flex-1">
            {title}
          </Text>
        ) : (
          <View className="flex-1">{title}</View>
        )}
        {props.actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1">
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </View>
        {footer ? (
          <BottomBar
            className="gap-2 px-4 py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </BottomBar>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
