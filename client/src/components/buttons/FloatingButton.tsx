import { View } from "react-native";
import { FLOATING_SHADOW } from "../../theme/theme";
import { Button, type ButtonProps } from "./Button";

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = 88;

export function FloatingButton({ icon = "plus", ...props }: ButtonProps) {
  return (
    <View
      className="absolute bottom-4 right-4 rounded-control bg-background"
      style={FLOATING_SHADOW}
    >
      <Button icon={icon} {...props} />
    </View>
  );
}
