import { useStore } from "zustand";
import type { AccountController, AccountState } from "../services/session/AccountController";
import { createRequiredContext } from "./createRequiredContext";

export const [AccountProvider, useAccountController] =
  createRequiredContext<AccountController>("Account");

export function useAccountState(): AccountState {
  return useStore(useAccountController().state);
}
