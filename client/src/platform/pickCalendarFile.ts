import { enforceSizeLimit } from "@quadmate/common/calendar/calendarLimits";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { CalendarFile } from "../interfaces/ImportServices";

export async function pickCalendarFile(): Promise<CalendarFile | null> {
  // No type filter: Android's providers often report a downloaded .ics as a generic binary file.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;

  const cachedCopy = new File(asset.uri);
  try {
    enforceSizeLimit(cachedCopy.size);
    return { name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    cachedCopy.delete();
  }
}
