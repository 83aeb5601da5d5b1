import Svg, { Path } from "react-native-svg";
import { LOGO_SHAPES } from "@quadmate/common/theme/logoShapes";

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {LOGO_SHAPES.map(({ color, path }) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}
