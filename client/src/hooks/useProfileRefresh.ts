import { useSession } from "../providers/SessionProvider";
import { getProfileCache } from "../services/people/ProfileCache";
import { useHiddenUserIds } from "./useHiddenUsers";
import { useRequest } from "./useRequest";

/** Replaces the cached profile of another user with the current one. A null `userId` does nothing. */
export function useProfileRefresh(userId: string | null) {
  const session = useSession();
  const hiddenUserIds = useHiddenUserIds();
  const isFetchable = userId !== null && userId !== session.userId && !hiddenUserIds.has(userId);

  return useRequest(isFetchable ? userId : null, async () => {
    if (isFetchable) await getProfileCache(session).refreshProfile(userId);
  });
}
