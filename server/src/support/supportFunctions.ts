export { handlePolicyRequest } from "./handlePolicyRequest";
