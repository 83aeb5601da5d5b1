import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour value, such as a subject's, used in place of `color`. */
  tint?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 24, color = "text", tint }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
