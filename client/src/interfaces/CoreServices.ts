import type { College } from "@quadmate/common/colleges/college";
import type { ComponentType } from "react";
import type { BackHandlerStatic, TextInputProps } from "react-native";
import type { StoreApi } from "zustand/vanilla";
import type { Backend } from "../services/backend/createBackend";
import type { ColorSchemeName, ThemePreference } from "../theme/theme";
import type { KeyValueStorage } from "./KeyValueStorage";

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export interface DateTimeDialogProps {
  mode: "date" | "time";
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** For dates that are years away, such as a date of birth. */
  startsWithYear?: boolean;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface CoreServices {
  backend: Backend;
  keyValueStorage: KeyValueStorage;
  deviceState: StoreApi<DeviceState>;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Reads the bundled college directory. */
  loadColleges: () => Promise<College[]>;
  /** Reads the bundled data of date-holidays, which only its parser interprets. */
  loadHolidayRules: () => Promise<unknown>;
  applyColorScheme: (preference: ThemePreference, resolvedScheme: ColorSchemeName) => void;
  backHandler: Pick<BackHandlerStatic, "addEventListener">;
  useIsScreenReaderEnabled: () => boolean;
  /** The platform's date or time picker. It is open while mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
