import { View } from "react-native";

export const BAR_WIDTH = 3;
export const BAR_GAP = 2;

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

interface WaveformProps {
  /** From 0 to 1, one a bar. */
  levels: readonly number[];
  /** The fraction of bars that take `color`. */
  progress: number;
  color: string;
  trackColor: string;
}

export function Waveform({ levels, progress, color, trackColor }: WaveformProps) {
  return (
    <View
      aria-hidden
      className="flex-row items-center"
      style={{ gap: BAR_GAP, height: MAX_BAR_HEIGHT }}
    >
      {levels.map((level, index) => (
        <View
          key={index}
          style={{
            width: BAR_WIDTH,
            height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
            borderRadius: BAR_WIDTH / 2,
            backgroundColor: index < progress * levels.length ? color : trackColor,
          }}
        />
      ))}
    </View>
  );
}
