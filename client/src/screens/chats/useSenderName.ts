import { useTranslation } from "react-i18next";
import { getFirstName } from "../../components/text/getFirstName";
import { useProfile } from "../../hooks/useProfiles";
import { useSession } from "../../providers/SessionProvider";

/** "You", a first name, or a placeholder such as "Deleted user". */
export function useSenderName(senderId: string | null): string {
  const { t } = useTranslation("chats");
  const { userId } = useSession();
  const { status, displayName } = useProfile(senderId);
  if (senderId === userId) return t("you");
  return status === "available" ? getFirstName(displayName) : displayName;
}
