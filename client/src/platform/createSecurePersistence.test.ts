import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence } from "firebase/auth";
import { createSecurePersistence } from "./createSecurePersistence";

jest.mock("firebase/auth", () => ({ getReactNativePersistence: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

const FIREBASE_KEY = "firebase:authUser:api-key:[DEFAULT]";

async function createStorageWithToken() {
  createSecurePersistence();
  const [storage] = jest.mocked(getReactNativePersistence).mock.lastCall;
  await storage.setItem(FIREBASE_KEY, "token");
  return storage;
}

it("reads back a stored value", async () => {
  const storage = await createStorageWithToken();

  expect(await storage.getItem(FIREBASE_KEY)).toBe("token");
});

it("removes a stored value", async () => {
  const storage = await createStorageWithToken();

  await storage.removeItem(FIREBASE_KEY);

  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
});

it("uses only the key characters that SecureStore accepts", async () => {
  await createStorageWithToken();

  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[0]).toMatch(/^[\w.-]+$/);
});

it("keeps the value from being restored to another device", async () => {
  await createStorageWithToken();

  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
