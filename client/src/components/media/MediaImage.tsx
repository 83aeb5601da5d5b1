import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useIsConnected } from "../../hooks/useIsConnected";
import { Skeleton } from "../feedback/Skeleton";
import { Icon } from "../icons/Icon";
import { Text } from "../text/Text";
import { getFrameStyle } from "./mediaGeometry";
import { UploadRing } from "./UploadRing";
import { useMediaImage } from "./useMediaImage";
import { useUploadProgress } from "./useUploadProgress";

const DEFAULT_MAX_HEIGHT = 420;
/** A narrower or flatter frame, such as a panorama's, has no room for text. */
const CAPTIONED_ASPECT_RATIOS = { min: 0.45, max: 1.5 };

interface MediaImageProps {
  mediaUrl: string;
  /** The stored dimensions, in pixels. */
  width: number;
  height: number;
  /** By default the image takes the width of its parent. */
  maxWidth?: number;
  maxHeight?: number;
  label: string;
  borderRadius?: number;
  onLongPress?: () => void;
}

export function MediaImage({ mediaUrl, width, height, label, ...props }: MediaImageProps) {
  const { maxWidth, maxHeight = DEFAULT_MAX_HEIGHT, borderRadius = 16 } = props;
  const { t } = useTranslation("media");
  const navigation = useNavigation();
  const { status, imageProps, retryLoad } = useMediaImage(mediaUrl);
  const uploadProgress = useUploadProgress(mediaUrl);
  const isMotionReduced = useReducedMotion();
  const aspectRatio = width / height;
  const hasCaption =
    aspectRatio >= CAPTIONED_ASPECT_RATIOS.min && aspectRatio <= CAPTIONED_ASPECT_RATIOS.max;
  const openViewer = () => navigation.navigate("PhotoViewer", { mediaUrl, width, height });

  return (
    <Pressable
      role="button"
      aria-label={status === "failed" ? t("photo.failedLabel", { label }) : label}
      onPress={status === "failed" ? retryLoad : openViewer}
      onLongPress={props.onLongPress}
      className="overflow-hidden bg-surface-muted active:opacity-80"
      style={[getFrameStyle({ width, height }, { maxWidth, maxHeight }), { borderRadius }]}
    >
      <Image {...imageProps} autoplay={!isMotionReduced} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 items-center justify-center">
        {status === "loading" && uploadProgress === null && (
          <Skeleton>
            <Icon name="image-outline" size={32} color="text-muted" />
          </Skeleton>
        )}
        {status === "failed" && <LoadFailure hasCaption={hasCaption} />}
        {uploadProgress !== null && (
          <View className="rounded-full bg-black/60 p-1.5">
            <UploadRing progress={uploadProgress} color="on-hero" />
          </View>
        )}
      </View>
    </Pressable>
  );
}

function LoadFailure({ hasCaption }: { hasCaption: boolean }) {
  const { t } = useTranslation("media");
  const isConnected = useIsConnected();
  return (
    <View className="items-center gap-2 px-3">
      <View className="size-11 items-center justify-center rounded-full bg-surface">
        <Icon name={isConnected ? "refresh" : "cloud-off-outline"} color="text-muted" />
      </View>
      {hasCaption && (
        <Text variant="small" color="text-muted" className="text-center">
          {t(isConnected ? "photo.tapToRetry" : "photo.offline")}
        </Text>
      )}
    </View>
  );
}
