import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from "react-native-svg";
import { FONT_FAMILIES } from "../../theme/theme";

interface ChartPoint {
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
/** A line that rises more steeply from a point would cross a label above it. */
const MAX_SLOPE_UNDER_LABEL = 0.35;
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

/** Returns the mean value of the one or two points beside `index`. */
function getNeighborMean(points: ChartPoint[], index: number): number {
  const neighbors = points.filter((_, otherIndex) => Math.abs(otherIndex - index) === 1);
  return neighbors.reduce((sum, { value }) => sum + value, 0) / neighbors.length;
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
  const pointSpacing = getX(1) - getX(0);
  const labelInterval = lastIndex > 0 ? Math.ceil(MIN_LABEL_SPACING / pointSpacing) : 1;

  function hasLabelBelow({ value }: ChartPoint, index: number): boolean {
    if (threshold && value < threshold.value) return true;
    const slope = (getY(value) - getY(getNeighborMean(points, index))) / pointSpacing;
    return slope > MAX_SLOPE_UNDER_LABEL;
  }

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
