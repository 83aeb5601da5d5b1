import { Text } from "../../components/text/Text";
import type { ColorName } from "../../theme/theme";

const MAX_DISPLAY_LENGTH = 12;

/** The large figure of a hero card. It shrinks, because an amount must never be cut off. */
export function HeroAmount({ text, color = "on-hero" }: { text: string; color?: ColorName }) {
  return (
    <Text
      variant={text.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </Text>
  );
}
