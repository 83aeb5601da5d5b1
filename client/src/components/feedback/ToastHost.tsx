import { Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { FLOATING_SHADOW } from "../../theme/theme";
import { Icon } from "../icons/Icon";
import { useBottomBarsHeight } from "../layout/BottomBar";
import { Text } from "../text/Text";
import type { ToastContent } from "./showToast";

function ToastCard({ props: content, hide, isVisible }: ToastConfigParams<ToastContent>) {
  if (!isVisible) return null;

  function hideAndRun(handlePress?: () => void) {
    hide();
    handlePress?.();
  }

  return (
    <View
      className="mx-4 flex-row items-center self-stretch rounded-control border border-white/15 bg-hero"
      style={FLOATING_SHADOW}
    >
      <Pressable
        role={content.onPress ? "button" : "alert"}
        onPress={() => hideAndRun(content.onPress)}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-70"
      >
        {content.icon && <Icon name={content.icon} color="on-hero-muted" />}
        <View className="flex-1">
          {content.title !== undefined && (
            <Text bold color="on-hero" numberOfLines={1}>
              {content.title}
            </Text>
          )}
          <Text variant="small" color="on-hero" numberOfLines={4}>
            {content.message}
          </Text>
        </View>
      </Pressable>
      {content.action && (
        <Pressable
          role="button"
          onPress={() => hideAndRun(content.action?.onPress)}
          className="min-h-[52px] justify-center px-4 active:opacity-70"
        >
          <Text bold color="hero-success">
            {content.action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG = {
  app: (params: ToastConfigParams<ToastContent>) => <ToastCard {...params} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(keyboardHeight, insets.bottom) + useBottomBarsHeight();

  // The library reads its offsets once for each toast. This frame follows the keyboard and screen.
  return (
    <View className="absolute inset-x-0" style={[styles.frame, { top: insets.top, bottom }]}>
      <Toast config={TOAST_CONFIG} topOffset={8} bottomOffset={12} avoidKeyboard={false} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: "box-none" } });
