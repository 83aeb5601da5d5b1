import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { createFreeStatusesQuery } from "../../services/campus/freeStatuses";

/** The unexpired statuses at the user's college. `statuses` holds those of other people. */
export function useFreeStatuses(maxCount: number, isEnabled: boolean) {
  const { firestore } = useSession().backend;
  const user = useCurrentUser();
  const hiddenUserIds = useHiddenUserIds();
  const now = useNow();
  const { data, error, retry } = useLiveQuery(
    createFreeStatusesQuery(firestore, user.collegeId, maxCount),
    isEnabled,
  );
  const currentStatuses = data?.filter(({ id, until }) => until > now && !hiddenUserIds.has(id));
  return {
    ownStatus: currentStatuses?.find(({ id }) => id === user.id),
    statuses: currentStatuses?.filter(({ id }) => id !== user.id),
    isTruncated: data?.length === maxCount,
    error,
    retry,
  };
}
