import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { Logo } from "../../components/icons/Logo";
import { RemoteImage } from "../../components/media/RemoteImage";

/** Darkens the top and bottom of a photo, where white text lies on it. */
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.6 },
  { offset: 0.22, stopOpacity: 0 },
  { offset: 0.55, stopOpacity: 0 },
  { offset: 0.85, stopOpacity: 0.6 },
];

interface StoryBackgroundProps {
  mediaUrl: string | null;
  /** Called when the photo has loaded or failed. */
  onSettle: () => void;
}

export function StoryBackground({ mediaUrl, onSettle }: StoryBackgroundProps) {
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
    <View className="absolute inset-0">
      <RemoteImage mediaUrl={mediaUrl} contentFit="cover" blurRadius={40} cachePolicy="memory" />
      <View className="absolute inset-0">
        <RemoteImage
          mediaUrl={mediaUrl}
          contentFit="contain"
          cachePolicy="memory"
          onLoad={onSettle}
          onError={onSettle}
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
    </View>
  );
}
