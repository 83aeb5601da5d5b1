import { SECOND_MS } from "@quadmate/common/dates/durations";
import { decodeWaveform, resampleLevels } from "@quadmate/common/media/waveform";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { formatClipDuration } from "./formatClipDuration";
import { BAR_GAP, BAR_WIDTH, Waveform } from "./Waveform";

const WINDOW_WIDTH_FRACTION = 0.38;
const ACCESSIBILITY_STEP_MS = 5 * SECOND_MS;
const DRAG_THRESHOLD = 6;

interface SeekBarProps {
  waveform: string;
  positionMs: number;
  durationMs: number;
  color: string;
  trackColor: string;
  onSeek: (positionMs: number) => void;
}

/** A waveform that seeks on a tap or at the end of a drag. */
export function SeekBar({ waveform, positionMs, durationMs, onSeek, ...colors }: SeekBarProps) {
  const { t } = useTranslation("media");
  const [dragX, setDragX] = useState<number | null>(null);
  const maxWidth = useWindowDimensions().width * WINDOW_WIDTH_FRACTION;
  const barCount = Math.floor(maxWidth / (BAR_WIDTH + BAR_GAP));
  const width = barCount * (BAR_WIDTH + BAR_GAP);

  function seekTo(targetMs: number) {
    onSeek(Math.min(durationMs, Math.max(0, targetMs)));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    seekTo(positionMs + direction * ACCESSIBILITY_STEP_MS);
  }

  const seekToTouch = ({ x }: { x: number }) => seekTo((x / width) * durationMs);
  const tap = Gesture.Tap().runOnJS(true).maxDuration(300).onStart(seekToTouch);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragX(x))
    .onEnd((event, isCompleted) => {
      if (isCompleted) seekToTouch(event);
    })
    .onFinalize(() => setDragX(null));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t("voice.position")}
        aria-valuetext={t("voice.positionValue", {
          position: formatClipDuration(positionMs),
          duration: formatClipDuration(durationMs),
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={handleAccessibilityAction}
        className="h-11 justify-center"
      >
        <Waveform
          levels={resampleLevels(decodeWaveform(waveform), barCount)}
          progress={dragX === null ? positionMs / durationMs : dragX / width}
          {...colors}
        />
      </View>
    </GestureDetector>
  );
}
