import { getRandomValues } from "expo-crypto";
import { v4 as createRandomUuid } from "uuid";

/** Hermes has no Web Crypto, so `uuid` takes its bytes from expo-crypto. */
export function generateId(): string {
  return createRandomUuid({ random: getRandomValues(new Uint8Array(16)) });
}
