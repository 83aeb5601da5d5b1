import { useAccountState } from "../../providers/AccountProvider";

/** The address of the account that is open or onboarding, or an empty string. */
export function useAccountEmail(): string {
  const account = useAccountState();
  return "email" in account ? account.email : "";
}
