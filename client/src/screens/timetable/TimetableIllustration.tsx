import Svg, { Rect } from "react-native-svg";
import { useTheme } from "../../providers/ThemeProvider";

const BLOCKS = [
  { columnIndex: 0, y: 0, height: 44, colorIndex: 0 },
  { columnIndex: 0, y: 50, height: 60, colorIndex: 3 },
  { columnIndex: 1, y: 22, height: 70, colorIndex: 1 },
  { columnIndex: 1, y: 98, height: 30, colorIndex: 4 },
  { columnIndex: 2, y: 0, height: 30, colorIndex: 2 },
  { columnIndex: 2, y: 36, height: 44, colorIndex: 5 },
  { columnIndex: 3, y: 40, height: 44, colorIndex: 3 },
  { columnIndex: 3, y: 90, height: 40, colorIndex: 6 },
  { columnIndex: 4, y: 10, height: 60, colorIndex: 4 },
  { columnIndex: 4, y: 76, height: 30, colorIndex: 0 },
];

export function TimetableIllustration() {
  const { getSubjectColors } = useTheme();
  return (
    <Svg width={244} height={130} viewBox="0 0 252 130">
      {BLOCKS.map(({ columnIndex, y, height, colorIndex }, index) => (
        <Rect
          key={index}
          x={columnIndex * 52}
          y={y}
          width={44}
          height={height}
          rx={10}
          fill={getSubjectColors(colorIndex).soft}
        />
      ))}
    </Svg>
  );
}
