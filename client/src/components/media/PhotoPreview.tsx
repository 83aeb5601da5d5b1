import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LocalImage } from "../../interfaces/MediaServices";
import { IconButton } from "../buttons/IconButton";
import { getFrameStyle } from "./mediaGeometry";

interface PhotoPreviewProps {
  photo: LocalImage;
  maxHeight?: number;
  onRemove?: () => void;
}

/** A picked photo before it is sent. It stays out of the disk cache, as it may become view-once. */
export function PhotoPreview({ photo, maxHeight = 280, onRemove }: PhotoPreviewProps) {
  const { t } = useTranslation("media");
  return (
    <View
      className="self-center overflow-hidden rounded-control bg-surface-muted"
      style={getFrameStyle(photo, { maxHeight })}
    >
      <Image
        accessible
        accessibilityLabel={t("photo.selected")}
        source={photo.uri}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {onRemove && (
        <IconButton
          icon="close"
          color="on-hero"
          label={t("photo.remove")}
          onPress={onRemove}
          className="absolute right-2 top-2 bg-black/60"
        />
      )}
    </View>
  );
}
