import { View } from "react-native";
import { Avatar } from "../../components/avatars/Avatar";
import { Icon } from "../../components/icons/Icon";
import type { GroupPerson } from "./GroupProvider";

/** A blocked or deleted user gets a silhouette, since their placeholder name has no initials. */
export function PersonAvatar({ person, size = 40 }: { person: GroupPerson; size?: number }) {
  if (person.isGuest || person.profileId) {
    return <Avatar name={person.fullName} photoUrl={person.photoUrl} size={size} />;
  }
  return (
    <View
      className="items-center justify-center rounded-full bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Icon name="account" size={size * 0.6} color="text-muted" />
    </View>
  );
}
