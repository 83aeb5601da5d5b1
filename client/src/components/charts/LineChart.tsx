import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";
import { FONT_FAMILIES } from "../../theme/theme";

export interface ChartPoint {
  value: number;
  /** Drawn above the point. */
  label?: string;
  /** Drawn below the plot. */
  axisLabel?: string;
  /** Replaces the line's colour for this point and its label. */
  color?: string;
}

interface LineChartProps {
  points: ChartPoint[];
  height: number;
  color: string;
  labelColor: string;
  mutedColor: string;
  hasArea?: boolean;
  threshold?: { value: number; label: string };
  accessibilityLabel: string;
}

const HORIZONTAL_INSET = 22;
const TOP_INSET = 24;
const BOTTOM_INSET = 22;
const AXIS_HEIGHT = 20;
const MIN_LABEL_SPACING = 44;
const LABEL_FONT = { fontFamily: FONT_FAMILIES.semibold, fontSize: 12 };

export function LineChart(props: LineChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel}
      style={{ height: props.height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot {...props} width={width} />}
    </View>
  );
}

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle. */
function createScale([min, max]: [number, number], [start, end]: [number, number]) {
  return (value: number) =>
    start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
}

/** The line passes above such a point on both sides, so its label goes below. */
function isLocalMinimum(points: ChartPoint[], index: number): boolean {
  const [previous, current, next] = [points[index - 1], points[index], points[index + 1]];
  if (!previous || !current || !next) return false;
  return current.value < Math.min(previous.value, next.value);
}

function Plot({ points, width, height, threshold, ...props }: LineChartProps & { width: number }) {
  const baseline = height - (points.some((point) => point.axisLabel) ? AXIS_HEIGHT : 0);
  const values = [...points, ...(threshold ? [threshold] : [])].map(({ value }) => value);
  const lastIndex = points.length - 1;
  const getX = createScale([0, lastIndex], [HORIZONTAL_INSET, width - HORIZONTAL_INSET]);
  const getY = createScale(
    [Math.min(...values), Math.max(...values)],
    [baseline - BOTTOM_INSET, TOP_INSET],
  );
  const coordinates = points.map(({ value }, index) => `${getX(index)},${getY(value)}`).join(" ");
  const labelInterval = lastIndex > 0 ? Math.ceil(MIN_LABEL_SPACING / (getX(1) - getX(0))) : 1;
  const hasLabelBelow = (point: ChartPoint, index: number) =>
    isLocalMinimum(points, index) || (threshold !== undefined && point.value < threshold.value);

  return (
    <Svg width={width} height={height}>
      {props.hasArea && (
        <Polygon
          points={`${getX(0)},${baseline} ${coordinates} ${getX(lastIndex)},${baseline}`}
          fill={props.color}
          fillOpacity={0.1}
        />
      )}
      {threshold && (
        <G transform={`translate(0 ${getY(threshold.value)})`}>
          <Line x2={width} stroke={props.mutedColor} strokeDasharray={[4, 4]} />
          <SvgText
            {...LABEL_FONT}
            y={(points[0]?.value ?? 0) < threshold.value ? -7 : 17}
            fill={props.mutedColor}
          >
            {threshold.label}
          </SvgText>
        </G>
      )}
      <Polyline
        points={coordinates}
        fill="none"
        stroke={props.color}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.map(
        (point, index) =>
          (lastIndex - index) % labelInterval === 0 && (
            <G key={index} transform={`translate(${getX(index)} 0)`}>
              <Circle cy={getY(point.value)} r={5} fill={point.color ?? props.color} />
              <SvgText
                {...LABEL_FONT}
                textAnchor="middle"
                y={getY(point.value) + (hasLabelBelow(point, index) ? 19 : -11)}
                fill={point.color ?? props.labelColor}
              >
                {point.label}
              </SvgText>
              <SvgText {...LABEL_FONT} textAnchor="middle" y={height - 3} fill={props.mutedColor}>
                {point.axisLabel}
              </SvgText>
            </G>
          ),
      )}
    </Svg>
  );
}
