import type { Persistence, ReactNativeAsyncStorage } from "firebase/auth";

// Exported by the React Native build of firebase/auth, but missing from its declarations.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
