import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import { playSelectionHaptic } from "../../platform/haptics";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";
import { Text } from "../text/Text";
import { Stepper } from "./Stepper";

interface SliderFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  color?: ColorName;
  onChange: (value: number) => void;
}

/** A whole number, set roughly by sliding or exactly by stepping. */
export function SliderField({ color = "accent", ...props }: SliderFieldProps) {
  const { colors } = useTheme();
  // The native thumb jumps back if its `value` follows a drag, so that is held until release.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <Text bold className="flex-1">
          {props.label}
        </Text>
        <Stepper {...props} />
      </View>
      <Slider
        accessibilityLabel={props.label}
        style={{ height: 44 }}
        value={dragStartValue ?? props.value}
        minimumValue={props.min}
        maximumValue={props.max}
        step={1}
        tapToSeek
        thumbSize={24}
        thumbTintColor={colors[color]}
        minimumTrackTintColor={colors[color]}
        maximumTrackTintColor={colors["surface-muted"]}
        onSlidingStart={() => setDragStartValue(props.value)}
        onValueChange={(value) => {
          if (value === props.value) return;
          playSelectionHaptic();
          props.onChange(value);
        }}
        onSlidingComplete={(value) => {
          setDragStartValue(null);
          props.onChange(value);
        }}
      />
    </View>
  );
}
