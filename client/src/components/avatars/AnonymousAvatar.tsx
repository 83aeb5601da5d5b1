import { View } from "react-native";
import { Icon } from "../icons/Icon";

/** For a blocked or deleted user, whose placeholder name has no initials. */
export function AnonymousAvatar({ size }: { size: number }) {
  return (
    <View
      className="items-center justify-center rounded-full bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Icon name="account" size={size * 0.6} color="text-muted" />
    </View>
  );
}
