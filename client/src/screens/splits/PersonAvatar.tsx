import { AnonymousAvatar } from "../../components/avatars/AnonymousAvatar";
import { Avatar } from "../../components/avatars/Avatar";
import type { GroupPerson } from "./GroupProvider";

export function PersonAvatar({ person, size = 40 }: { person: GroupPerson; size?: number }) {
  if (!person.isGuest && person.profileId === null) return <AnonymousAvatar size={size} />;
  return <Avatar name={person.fullName} photoUrl={person.photoUrl} size={size} />;
}
