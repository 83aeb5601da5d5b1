import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { Icon } from "../../components/icons/Icon";
import { Logo } from "../../components/icons/Logo";
import { RemoteImage } from "../../components/media/RemoteImage";
import { Text } from "../../components/text/Text";

/** Darkens the top and bottom of a photo, where white text lies on it. */
const SCRIM_STOPS = [
  { offset: 0.12, stopOpacity: 0.55 },
  { offset: 0.32, stopOpacity: 0 },
  { offset: 0.7, stopOpacity: 0 },
  { offset: 0.9, stopOpacity: 0.7 },
];

export type PhotoStatus = "loading" | "loaded" | "failed";

interface StoryBackgroundProps {
  mediaUrl: string | null;
  status: PhotoStatus;
  onStatusChange: (status: PhotoStatus) => void;
}

export function StoryBackground({ mediaUrl, status, onStatusChange }: StoryBackgroundProps) {
  const { t } = useTranslation(["campus", "common"]);

  if (mediaUrl === null) {
    return (
      <View className="absolute inset-0 items-center justify-center overflow-hidden bg-hero">
        <View className="rotate-12 opacity-15">
          <Logo size={520} />
        </View>
      </View>
    );
  }

  return (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-hero">
      <View className="absolute inset-0 opacity-50">
        <RemoteImage mediaUrl={mediaUrl} contentFit="cover" blurRadius={40} cachePolicy="memory" />
      </View>
      <View className="absolute inset-0">
        <RemoteImage
          mediaUrl={mediaUrl}
          contentFit="contain"
          cachePolicy="memory"
          onLoad={() => onStatusChange("loaded")}
          onError={() => onStatusChange("failed")}
        />
      </View>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
            {SCRIM_STOPS.map((stop) => (
              <Stop key={stop.offset} stopColor="black" {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scrim)" />
      </Svg>
      {status === "loading" && (
        <ActivityIndicator aria-label={t("common:states.loading")} size="large" color="white" />
      )}
      {status === "failed" && (
        <>
          <Icon name="image-off-outline" size={40} color="on-hero-muted" />
          <Text color="on-hero-muted">{t("stories.photoFailed")}</Text>
        </>
      )}
    </View>
  );
}
