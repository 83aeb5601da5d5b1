import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { FONT_FAMILIES, TEXT_STYLES, type ColorName, type TextVariant } from "../../theme/theme";
import { getLineHeight } from "./getLineHeight";

export const MAX_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Semibold, for the `body`, `small` and `caption` variants. */
  bold?: boolean;
  color?: ColorName;
  /** A colour value, such as a subject's, used in place of `color`. */
  tint?: string;
}

export function Text({ variant = "body", bold, color = "text", tint, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const text = [props.children]
    .flat()
    .filter((child) => typeof child === "string")
    .join("");
  // iOS shrinks the font but not a set line height, so a line that is a fraction too tall never fits.
  const lineHeight = props.adjustsFontSizeToFit
    ? undefined
    : getLineHeight(TEXT_STYLES[variant], text);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        bold && { fontFamily: FONT_FAMILIES.semibold },
        { color: tint ?? colors[color], lineHeight },
        style,
      ]}
      {...props}
    />
  );
}
