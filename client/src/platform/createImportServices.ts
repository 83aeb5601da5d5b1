import { Share } from "react-native";
import type { ImportServices } from "../interfaces/ImportServices";
import { pickCalendarFile } from "./pickCalendarFile";
import { QrScanner } from "./QrScanner";

export function createImportServices(): ImportServices {
  return {
    QrScanner,
    pickCalendarFile,
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
