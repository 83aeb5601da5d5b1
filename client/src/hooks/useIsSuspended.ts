import { isSuspended } from "@quadmate/common/users/user";
import { useCurrentUser } from "../providers/SessionProvider";
import { useNow } from "./useNow";

export function useIsSuspended(): boolean {
  return isSuspended(useCurrentUser(), useNow());
}
