import type { Profile } from "@quadmate/common/people/profile";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useCurrentUser, useSession } from "../providers/SessionProvider";
import { getProfileCache } from "../services/people/ProfileCache";
import { i18n } from "../translations/i18n";
import { useCanReachServer } from "./useCanReachServer";
import { useHiddenUserIds } from "./useHiddenUsers";

/** How a user is shown. Unless `status` is `available`, `displayName` is a placeholder. */
export interface DisplayedProfile {
  status: "loading" | "available" | "hidden" | "deleted";
  displayName: string;
  photoUrl: string | null;
  course: string | null;
  collegeId: string | null;
  collegeName: string | null;
}

function toDisplayedProfile(profile: Profile): DisplayedProfile {
  const { displayName, photoUrl, course, collegeId, collegeName } = profile;
  return { status: "available", displayName, photoUrl, course, collegeId, collegeName };
}

function createPlaceholder(status: "loading" | "hidden" | "deleted"): DisplayedProfile {
  const displayName = i18n.t(`people:placeholderNames.${status}`);
  return { status, displayName, photoUrl: null, course: null, collegeId: null, collegeName: null };
}

/** Loads the profiles of `userIds` and returns their getter. A null id is a deleted user. */
export function useProfiles(
  userIds: readonly (string | null)[],
): (userId: string | null) => DisplayedProfile {
  const cache = getProfileCache(useSession());
  const currentUser = useCurrentUser();
  const hiddenUserIds = useHiddenUserIds();
  const canReachServer = useCanReachServer();

  const selectRemoteIds = useShallow((ids: typeof userIds) =>
    [...new Set(ids)]
      .filter((id) => id !== null)
      .filter((id) => id !== currentUser.id && !hiddenUserIds.has(id)),
  );
  const remoteIds = selectRemoteIds(userIds);
  const profilesById = useStore(
    cache.state,
    useShallow((entries) => new Map(remoteIds.map((id) => [id, entries.get(id)?.profile]))),
  );

  // Runs again on reconnecting, to fetch what failed offline.
  useEffect(() => {
    for (const userId of remoteIds) void cache.loadProfile(userId);
  }, [cache, canReachServer, remoteIds]);

  return useMemo(
    () => (userId) => {
      if (userId === null) return createPlaceholder("deleted");
      if (userId === currentUser.id) return toDisplayedProfile(currentUser);
      if (hiddenUserIds.has(userId)) return createPlaceholder("hidden");
      const profile = profilesById.get(userId);
      if (profile) return toDisplayedProfile(profile);
      return createPlaceholder(profile === null ? "deleted" : "loading");
    },
    [currentUser, hiddenUserIds, profilesById],
  );
}

export function useProfile(userId: string | null): DisplayedProfile {
  const getProfile = useProfiles([userId]);
  return useMemo(() => getProfile(userId), [getProfile, userId]);
}
