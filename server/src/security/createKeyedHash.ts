import { createHmac } from "node:crypto";
import { getEnvironmentVariable } from "../config/environment";

/** `purpose` separates domains, so that a hash made for one use matches no other. */
export function createKeyedHash(purpose: string, value: string): string {
  return createHmac("sha256", getEnvironmentVariable("HASH_KEY"))
    .update(`${purpose}:${value}`)
    .digest("hex");
}
