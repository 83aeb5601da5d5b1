import { Pressable, View } from "react-native";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { FLOATING_SHADOW } from "../../theme/theme";
import { Icon } from "../icons/Icon";
import { BottomBar } from "../layout/BottomBar";
import { Button, type ButtonProps } from "./Button";

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = 88;

/** On a narrow screen it shows only its icon, because the label would cover half of a row. */
export function FloatingButton({
  icon = "plus",
  ...props
}: Pick<ButtonProps, "icon" | "label" | "onPress">) {
  const isNarrow = useIsNarrowLayout();

  return (
    <BottomBar className="absolute bottom-0 right-4 pb-4">
      <View className="rounded-control bg-background" style={FLOATING_SHADOW}>
        {isNarrow ? (
          <Pressable
            role="button"
            aria-label={props.label}
            onPress={() => props.onPress()}
            className="size-14 items-center justify-center rounded-control bg-accent active:opacity-70"
          >
            <Icon name={icon} size={26} color="on-accent" />
          </Pressable>
        ) : (
          <Button icon={icon} {...props} />
        )}
      </View>
    </BottomBar>
  );
}
