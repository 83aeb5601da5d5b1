import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

interface ProgressRingProps {
  size: number;
  strokeWidth: number;
  /** From 0 to 1. */
  progress: number;
  color: string;
  trackColor: string;
}

export function ProgressRing({
  size,
  strokeWidth,
  ...props
}: PropsWithChildren<ProgressRingProps>) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} stroke={props.trackColor} />
        {props.progress > 0 && (
          <Circle
            {...circle}
            stroke={props.color}
            strokeLinecap="round"
            strokeDasharray={[circumference * props.progress, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{props.children}</View>
    </View>
  );
}
