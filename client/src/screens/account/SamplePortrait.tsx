import { View } from "react-native";
import Svg, { Circle, Ellipse, Path, Rect } from "react-native-svg";

const COLORS = { backdrop: "#F9B9D6", hair: "#2B1B17", skin: "#C98B62", shirt: "#6634BE" };

export function SamplePortrait() {
  return (
    <View className="overflow-hidden rounded-full">
      <Svg width={40} height={40} viewBox="0 0 40 40">
        <Rect width={40} height={40} fill={COLORS.backdrop} />
        <Path d="M10 18a10 11 0 0 1 20 0v14H10Z" fill={COLORS.hair} />
        <Ellipse cx={20} cy={41} rx={14} ry={11} fill={COLORS.shirt} />
        <Rect x={17} y={24} width={6} height={9} rx={3} fill={COLORS.skin} />
        <Ellipse cx={20} cy={19} rx={7} ry={8.5} fill={COLORS.skin} />
        <Path d="M12 18a8 9 0 0 1 16 0c-3-1-5-3-6-5-2 3-6 4-10 5Z" fill={COLORS.hair} />
        <Circle cx={17.2} cy={19.5} r={0.9} fill={COLORS.hair} />
        <Circle cx={22.8} cy={19.5} r={0.9} fill={COLORS.hair} />
        <Path d="M17.6 23q2.4 3 4.8 0Z" fill={COLORS.hair} />
      </Svg>
    </View>
  );
}
