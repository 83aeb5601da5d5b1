import { useHiddenUserIds } from "../../hooks/useHiddenUsers";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { useCurrentUser, useSession } from "../../providers/SessionProvider";
import { createFreeStatusesQuery } from "../../services/campus/freeStatuses";

/** The unexpired statuses of other people at the user's college. */
export function useFreeStatuses(maxCount: number, isEnabled: boolean) {
  const { firestore } = useSession().backend;
  const user = useCurrentUser();
  const hiddenUserIds = useHiddenUserIds();
  const now = useNow();
  const { data, error, retry } = useLiveQuery(
    createFreeStatusesQuery(firestore, user.collegeId, maxCount),
    isEnabled,
  );
  const statuses = data?.filter(
    ({ id, until }) => until > now && id !== user.id && !hiddenUserIds.has(id),
  );
  return { statuses, isTruncated: data?.length === maxCount, error, retry };
}
