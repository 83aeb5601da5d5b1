import { userSchema } from "@quadmate/common/users/user";
import { z } from "zod";
import type { KeyValueStorage } from "../../interfaces/KeyValueStorage";
import { AccountStorage } from "../storage/AccountStorage";
import { getDeviceKey } from "../storage/storageKeys";

const ACTIVE_USER_ID_KEY = getDeviceKey("activeUserId");
const ACCOUNT_KEY = "account";

/** What this device keeps to open its account with no network. */
const activeAccountSchema = z.object({ user: userSchema, email: z.string() });
export type ActiveAccount = z.infer<typeof activeAccountSchema>;

export function readActiveUserId(storage: KeyValueStorage): Promise<string | null> {
  return storage.getItem(ACTIVE_USER_ID_KEY);
}

export async function readActiveAccount(storage: KeyValueStorage): Promise<ActiveAccount | null> {
  const userId = await readActiveUserId(storage);
  if (!userId) return null;
  const accountStorage = new AccountStorage(storage, userId);
  return (await accountStorage.readValue(ACCOUNT_KEY, activeAccountSchema)) ?? null;
}

export async function writeActiveAccount(
  storage: KeyValueStorage,
  account: ActiveAccount,
): Promise<void> {
  await storage.setItem(ACTIVE_USER_ID_KEY, account.user.id);
  await new AccountStorage(storage, account.user.id).writeValue(ACCOUNT_KEY, account);
}

/** Removes every stored value of the active account. */
export async function eraseActiveAccount(storage: KeyValueStorage): Promise<void> {
  const userId = await readActiveUserId(storage);
  if (userId) await new AccountStorage(storage, userId).eraseAccount();
  await storage.removeItem(ACTIVE_USER_ID_KEY);
}
