import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/** Lets a notification action read the token while the phone is locked. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Firebase Auth's keys contain colons and brackets, which SecureStore rejects. */
function toSecureStoreKey(key: string): string {
  return key.replace(/[^\w.-]/g, "_");
}

export function createSecurePersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(toSecureStoreKey(key), STORE_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(toSecureStoreKey(key), value, STORE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(toSecureStoreKey(key), STORE_OPTIONS),
  });
}
