import { useKeepAwake } from "expo-keep-awake";

/** While mounted, prevents the automatic screen lock, which would interrupt a voice note. */
export function KeepAwake() {
  // Deactivating rejects on Android once the activity is destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
