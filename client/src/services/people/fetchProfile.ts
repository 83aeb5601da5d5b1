import { ApiError } from "@quadmate/common/api/ApiError";
import { profileSchema, type Profile } from "@quadmate/common/people/profile";
import { doc, getDocFromServer } from "firebase/firestore";
import { awaitResponse } from "../backend/awaitResponse";
import { decodeDocument } from "../queries/liveQuery";
import type { Session } from "../session/Session";

/** Resolves to null if the account does not exist. */
export async function fetchProfile(session: Session, userId: string): Promise<Profile | null> {
  if (!session.services.deviceState.getState().isOnline) {
    throw new ApiError("unreachable", "deviceState.isOnline is false");
  }
  const { authStatus } = session.state.getState();
  if (authStatus !== "valid") throw new ApiError("unauthenticated", `authStatus is ${authStatus}`);

  const reference = doc(session.backend.firestore, "profiles", userId);
  return decodeDocument(await awaitResponse(getDocFromServer(reference)), profileSchema);
}
