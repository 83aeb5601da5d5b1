import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { abbreviateName } from "@quadmate/common/timetable/abbreviateName";
import { useWindowDimensions, View } from "react-native";
import { Text, type TextProps } from "../../../components/text/Text";
import { GRID_MAX_FONT_SCALE, MARK_ICON_SIZE } from "./gridMetrics";
import { VerticalLabel } from "./VerticalLabel";

const LABEL_STYLE = { fontSize: 11, lineHeight: 14, letterSpacing: -0.1 };
const AVERAGE_CHARACTER_WIDTH = 5.8;
const MIN_HORIZONTAL_LINE_LENGTH = 5;

interface ClassLabelProps {
  name: string;
  room: string | null;
  tint: string;
  markValue: MarkValue | undefined;
  /** The space that the text may fill. */
  width: number;
  height: number;
}

export function ClassLabel({ name, room, tint, markValue, width, height }: ClassLabelProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, GRID_MAX_FONT_SCALE);
  const lineLength = Math.floor(width / (AVERAGE_CHARACTER_WIDTH * fontScale));
  const lineCount = Math.max(1, Math.floor(height / (LABEL_STYLE.lineHeight * fontScale)));

  const textProps = {
    tint,
    numberOfLines: 1,
    maxFontSizeMultiplier: GRID_MAX_FONT_SCALE,
    style: LABEL_STYLE,
  };
  const nameProps: TextProps = {
    ...textProps,
    bold: true,
    style: [LABEL_STYLE, markValue === "cancelled" && { textDecorationLine: "line-through" }],
  };

  if (lineLength < MIN_HORIZONTAL_LINE_LENGTH) {
    return (
      <VerticalLabel length={markValue ? height - MARK_ICON_SIZE : height}>
        <Text {...nameProps}>{name}</Text>
      </VerticalLabel>
    );
  }

  // The mark's icon can share the last line.
  const lastLineStyle = { paddingRight: markValue ? MARK_ICON_SIZE : 0 };
  const shortName = abbreviateName(name, lineLength);
  if (lineCount === 1) {
    return (
      <View style={lastLineStyle}>
        <Text {...nameProps}>{shortName}</Text>
      </View>
    );
  }
  return (
    <>
      <Text {...nameProps} numberOfLines={room || markValue ? lineCount - 1 : lineCount}>
        {shortName}
      </Text>
      <View style={lastLineStyle}>
        <Text {...textProps}>{room}</Text>
      </View>
    </>
  );
}
