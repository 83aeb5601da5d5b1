import type { View } from "react-native";
import type { LocalImage } from "./MediaServices";

export interface SupportServices {
  appVersion: string;
  /** The operating system and its version, such as "iOS 18.2". */
  systemVersion: string;
  /** Resolves to a JPEG data URI, so that a capture that nobody chooses never reaches the disk. */
  captureView: (view: View) => Promise<string>;
  /** Writes the result of `captureView` to a temporary file. */
  saveCapture: (dataUri: string) => Promise<LocalImage>;
  /** A fatal error ends the app only after `handler` has settled. Returns the unsubscriber. */
  onUncaughtError: (handler: (error: unknown) => Promise<void>) => () => void;
}
