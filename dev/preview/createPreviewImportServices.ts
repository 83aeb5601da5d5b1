import { enforceSizeLimit } from "@quadmate/common/calendar/calendarLimits";
import type { CalendarFile, ImportServices } from "../../client/src/interfaces/ImportServices";
import { PreviewQrScanner } from "./PreviewQrScanner";

async function pickCalendarFile(): Promise<CalendarFile | null> {
  const input = document.createElement("input");
  input.type = "file";
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  enforceSizeLimit(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export function createPreviewImportServices(): ImportServices {
  return {
    QrScanner: PreviewQrScanner,
    pickCalendarFile,
    shareText: (message) => navigator.clipboard.writeText(message),
  };
}
