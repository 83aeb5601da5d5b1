import { FORMAT_VERSION } from "@quadmate/common/users/user";
import type { KeyValueStorage } from "../../interfaces/KeyValueStorage";

const ROOT_PREFIX = `v${FORMAT_VERSION}/`;

/** For values that outlast an account, such as the theme. */
export function getDeviceKey(name: string): string {
  return `${ROOT_PREFIX}device/${name}`;
}

/** Every value of an account is stored under this prefix and removed on sign-out. */
export function getAccountPrefix(userId: string): string {
  return `${ROOT_PREFIX}accounts/${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
