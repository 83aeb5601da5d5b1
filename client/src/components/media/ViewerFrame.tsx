import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../text/Text";

interface ViewerFrameProps {
  /** Shown over the bottom edge. */
  caption?: string;
  onClose: () => void;
}

/** A full-screen frame that is black in both colour schemes. */
export function ViewerFrame({ caption, onClose, children }: PropsWithChildren<ViewerFrameProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      {children}
      <View className="absolute left-3" style={{ top: insets.top + 8 }}>
        <IconButton
          icon="close"
          color="on-hero"
          label={t("actions.close")}
          onPress={onClose}
          className="bg-black/40"
        />
      </View>
      {caption !== undefined && (
        <View className="absolute inset-x-4 items-center" style={{ bottom: insets.bottom + 20 }}>
          <View className="rounded-card bg-hero px-4 py-2.5">
            <Text variant="small" color="on-hero" className="text-center">
              {caption}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
