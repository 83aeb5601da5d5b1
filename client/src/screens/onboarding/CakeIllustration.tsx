import { LOGO_SHAPES } from "@quadmate/common/theme/logoShapes";
import Svg, { G, Path, Rect } from "react-native-svg";
import { HeroCard } from "../../components/layout/Card";
import { useTheme } from "../../providers/ThemeProvider";

const CANDLE_OFFSETS = [100, 120, 140];
/** Places each of the logo's quadrants as confetti. */
const CONFETTI_TRANSFORMS = [
  "translate(14 22) rotate(-14) scale(0.42)",
  "translate(184 6) rotate(12) scale(0.36)",
  "translate(16 62) rotate(18) scale(0.3)",
  "translate(198 62) rotate(-16) scale(0.3)",
];

export function CakeIllustration() {
  const { colors } = useTheme();
  return (
    <HeroCard aria-hidden className="items-center">
      <Svg width={240} height={128} viewBox="0 0 240 128">
        {LOGO_SHAPES.map(({ color, path }, index) => (
          <Path key={color} d={path} fill={color} transform={CONFETTI_TRANSFORMS[index]} />
        ))}
        {CANDLE_OFFSETS.map((offset) => (
          <G key={offset} transform={`translate(${offset} 8)`}>
            <Path d="M0 0q6 7 6 12a6 6 0 0 1-12 0q0-5 6-12Z" fill={colors["hero-warning"]} />
            <Rect x={-3} y={22} width={6} height={30} rx={3} fill={colors["hero-success"]} />
          </G>
        ))}
        <Rect x={66} y={70} width={108} height={44} fill={colors["hero-danger"]} />
        <Path
          d="M66 76v-4a16 16 0 0 1 16-16h76a16 16 0 0 1 16 16v4a13.5 13.5 0 0 1-27 0a13.5 13.5 0 0 1-27 0a13.5 13.5 0 0 1-27 0a13.5 13.5 0 0 1-27 0Z"
          fill={colors["on-hero"]}
        />
        <Rect x={52} y={113} width={136} height={8} rx={4} fill={colors["on-hero-muted"]} />
      </Svg>
    </HeroCard>
  );
}
