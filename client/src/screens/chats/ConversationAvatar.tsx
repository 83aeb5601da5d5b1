import { AnonymousAvatar } from "../../components/avatars/AnonymousAvatar";
import { Avatar } from "../../components/avatars/Avatar";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import type { ConversationAppearance } from "./useConversationAppearances";

export function ConversationAvatar({
  appearance,
  size,
}: {
  appearance: ConversationAppearance;
  size: number;
}) {
  const { title, photoUrl, isAnonymous, subject } = appearance;
  if (subject) return <SubjectIcon subject={subject} size={size} />;
  if (isAnonymous) return <AnonymousAvatar size={size} />;
  return <Avatar name={title} photoUrl={photoUrl} size={size} />;
}
