import type { User } from "@quadmate/common/users/user";
import { useStore } from "zustand";
import type { Session } from "../services/session/Session";
import { createRequiredContext } from "./createRequiredContext";

export const [SessionProvider, useSession] = createRequiredContext<Session>("Session");

export function useCurrentUser(): User {
  return useStore(useSession().state, (state) => state.user);
}
