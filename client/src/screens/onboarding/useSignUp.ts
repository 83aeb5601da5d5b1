import type { AgeClaim } from "@quadmate/common/account/age";
import type { OperationRequest } from "@quadmate/common/api/operations";
import type { LocalDate } from "@quadmate/common/dates/localDate";
import { useAccountController } from "../../providers/AccountProvider";
import { useServices } from "../../providers/ServicesProvider";
import { toApiError } from "../../services/backend/apiErrors";

type SignUpDetails = Omit<OperationRequest<"completeSignUp">, "utcOffsetMinutes">;

function createAgeClaim(birthDate: LocalDate): AgeClaim {
  return { birthDate, utcOffsetMinutes: -new Date().getTimezoneOffset() };
}

export function useSignUp() {
  const { backend } = useServices();
  const accountController = useAccountController();

  /** Returns to Welcome if the server no longer has the sign-up. */
  async function handleRefusal(error: unknown): Promise<never> {
    const { reason } = toApiError(error);
    if (reason === "underage") await accountController.signOut("underage");
    if (reason === "accountMissing") await accountController.signOut("signUpExpired");
    throw error;
  }

  function confirmAge(birthDate: LocalDate): Promise<void> {
    return backend.callApi("confirmAge", createAgeClaim(birthDate)).catch(handleRefusal);
  }

  /** The account opens when its new user document arrives. */
  function completeSignUp(details: SignUpDetails): Promise<void> {
    const request = { ...details, ...createAgeClaim(details.birthDate) };
    return backend.callApi("completeSignUp", request).catch(handleRefusal);
  }

  return { confirmAge, completeSignUp };
}
