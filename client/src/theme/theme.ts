import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import tokens from "@quadmate/common/theme/tokens.json";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type ColorSchemeName = "light" | "dark";
export type ColorName = keyof typeof tokens.light;

/** A background and a text colour that reach a contrast of 4.5. */
export interface ColorPair {
  soft: string;
  strong: string;
}

export type Tone = "accent" | "success" | "warning" | "danger" | "neutral";

/** Loaded behind the splash screen. The icon font would otherwise load after the first frame. */
export const FONT_ASSETS = {
  BricolageGrotesque_700Bold,
  Figtree_400Regular,
  Figtree_600SemiBold,
  MaterialDesignIcons,
};

/** Each weight is its own family, because Android does not select custom fonts by `fontWeight`. */
export const FONT_FAMILIES = {
  display: "BricolageGrotesque_700Bold",
  regular: "Figtree_400Regular",
  semibold: "Figtree_600SemiBold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.display, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.display, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TEXT_STYLES;

export const FLOATING_SHADOW = { boxShadow: "0 6px 16px rgba(20, 12, 48, 0.28)" };

export function createPalette(scheme: ColorSchemeName) {
  const colors = tokens[scheme];
  const subjectColors = tokens.subjectColors[scheme];
  const tones: Record<Tone, ColorPair> = {
    accent: { soft: colors["accent-soft"], strong: colors.accent },
    success: { soft: colors["success-soft"], strong: colors.success },
    warning: { soft: colors["warning-soft"], strong: colors.warning },
    danger: { soft: colors["danger-soft"], strong: colors.danger },
    neutral: { soft: colors["surface-muted"], strong: colors["text-muted"] },
  };

  return {
    scheme,
    colors,
    tones,
    /** Also colours categories and initials. Any non-negative `colorIndex` is valid. */
    getSubjectColors: (colorIndex: number): ColorPair =>
      subjectColors[colorIndex % subjectColors.length] ?? tones.accent,
  };
}
export type Palette = ReturnType<typeof createPalette>;

/** Returns a stable colour index for something that has none of its own. */
export function getColorIndex(text: string): number {
  const codeSum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  // The last pair is grey, which would vanish against the page.
  return codeSum % (tokens.subjectColors.light.length - 1);
}
