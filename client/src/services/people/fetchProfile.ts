import { ApiError } from "@quadmate/common/api/ApiError";
import type { Profile } from "@quadmate/common/people/profile";
import { createSessionResource } from "../session/createSessionResource";
import type { Session } from "../session/Session";
import { ProfileBatcher } from "./ProfileBatcher";

const getProfileBatcher = createSessionResource(
  ({ backend }) => new ProfileBatcher(backend.firestore),
);

/** Resolves to null if the account does not exist. */
export async function fetchProfile(session: Session, userId: string): Promise<Profile | null> {
  if (!session.services.deviceState.getState().isOnline) {
    throw new ApiError("unreachable", "deviceState.isOnline is false");
  }
  const { authStatus } = session.state.getState();
  if (authStatus !== "valid") throw new ApiError("unauthenticated", `authStatus is ${authStatus}`);

  return getProfileBatcher(session).fetchProfile(userId);
}
