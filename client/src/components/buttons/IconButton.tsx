import { Pressable } from "react-native";
import type { ColorName } from "../../theme/theme";
import { Icon, type IconName } from "../icons/Icon";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  /** For a background, such as `bg-accent-soft`. */
  className?: string;
}

export function IconButton({ icon, label, color, className = "", ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${props.isDisabled ? "opacity-30" : "opacity-100"} ${className}`}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
