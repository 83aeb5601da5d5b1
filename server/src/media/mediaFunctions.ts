export { handleMediaRequest } from "./handleMediaRequest";
