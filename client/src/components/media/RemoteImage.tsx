import { Image, type ImageProps } from "expo-image";
import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { useMediaImage } from "./useMediaImage";

interface RemoteImageProps extends Pick<ImageProps, "contentFit" | "blurRadius" | "cachePolicy"> {
  mediaUrl: string;
  onLoad?: () => void;
  onError?: () => void;
}

/** Fills its parent, and is transparent until it has loaded. The parent carries the label. */
export function RemoteImage({ mediaUrl, onLoad, onError, ...props }: RemoteImageProps) {
  const { status, imageProps } = useMediaImage(mediaUrl);
  const reportStatus = useEffectEvent(() => {
    if (status === "loaded") onLoad?.();
    if (status === "failed") onError?.();
  });
  useEffect(() => reportStatus(), [status]);

  return <Image {...imageProps} {...props} style={StyleSheet.absoluteFill} />;
}
