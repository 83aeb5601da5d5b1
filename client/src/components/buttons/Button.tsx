import { ActivityIndicator, Pressable } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/theme";
import { Icon, type IconName } from "../icons/Icon";
import { Text } from "../text/Text";

const VARIANTS = {
  primary: { className: "bg-accent", color: "on-accent" },
  secondary: { className: "bg-accent-soft", color: "accent" },
  neutral: { className: "bg-surface-muted", color: "text" },
  warning: { className: "bg-warning-soft", color: "warning" },
  danger: { className: "bg-danger-soft", color: "danger" },
  hero: { className: "bg-white/15", color: "on-hero" },
  link: { className: "bg-transparent", color: "accent" },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({ variant = "primary", className = "", ...props }: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  const heightClassName = props.isCompact || variant === "link" ? "min-h-11" : "min-h-[52px]";
  const opacityClassName = props.isDisabled ? "opacity-50" : "opacity-100";

  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? props.label}
      aria-busy={props.isLoading}
      disabled={props.isDisabled || props.isLoading}
      onPress={() => props.onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${heightClassName} ${variantClassName} ${opacityClassName} ${className}`}
    >
      {props.isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {props.icon && !props.isLoading && <Icon name={props.icon} size={20} color={color} />}
      <Text bold color={color} className="shrink text-center">
        {props.label}
      </Text>
    </Pressable>
  );
}
