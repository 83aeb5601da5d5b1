// The function's name ends the address that students type, so it is short and lower case.
export { handleCompanionRequest as pair } from "../companion/handleCompanionRequest";
