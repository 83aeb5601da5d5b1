import type { SupportServices } from "../interfaces/SupportServices";

export function createSupportServices(): SupportServices {
  return {};
}
