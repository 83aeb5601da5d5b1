import type { accountOperations } from "@quadmate/common/account/accountOperations";
import { requireAuthentication, requireUser } from "../api/accessGuards";
import type { HandlerTable } from "../api/handlerTypes";
import { assertNotThrottled } from "../security/assertNotThrottled";
import { changeCollege } from "./changeCollege";
import { completeSignUp } from "./completeSignUp";
import { enforceMinimumAge } from "./enforceMinimumAge";
import { findAccountClosure } from "./findAccountClosure";
import { requestSignInCode } from "./requestSignInCode";
import { verifySignInCode } from "./verifySignInCode";

export const accountHandlers: HandlerTable<typeof accountOperations> = {
  requestSignInCode,
  verifySignInCode,
  confirmAge: requireAuthentication(enforceMinimumAge),
  completeSignUp: requireAuthentication(completeSignUp),
  changeCollege: requireUser("active", changeCollege),
  findAccountClosure,
  assertNotThrottled: requireUser("active", assertNotThrottled),
};
