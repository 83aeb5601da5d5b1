import { ApiError } from "@quadmate/common/api/ApiError";
import { decodeCalendar } from "@quadmate/common/calendar/calendarEncoding";
import {
  groupOccurrences,
  type CalendarContents,
} from "@quadmate/common/calendar/groupOccurrences";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { CalendarFile } from "../../interfaces/ImportServices";
import { useLocale } from "../../providers/LocaleProvider";
import { useServices } from "../../providers/ServicesProvider";
import { getErrorMessage } from "../../translations/getErrorMessage";

export interface LoadedCalendar {
  fileName: string;
  contents: CalendarContents;
  /** One for each event that is left out. */
  invalidTitles: string[];
}

export function useCalendarFile() {
  const { t } = useTranslation("imports");
  const { pickCalendarFile } = useServices();
  const { timeZone } = useLocale();
  const [calendar, setCalendar] = useState<LoadedCalendar>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadCalendar({ name, bytes }: CalendarFile): Promise<LoadedCalendar> {
    const { parseCalendar } = await import("@quadmate/common/calendar/parseCalendar");
    const defaultTitle = t("calendar.untitled");
    const invalidTitles: string[] = [];
    const occurrences = parseCalendar(decodeCalendar(bytes), timeZone, (title) =>
      invalidTitles.push(title || defaultTitle),
    );
    if (occurrences.length === 0) throw new ApiError("calendarEmpty", `"${name}" has no events`);
    return { fileName: name, contents: groupOccurrences(occurrences, defaultTitle), invalidTitles };
  }

  const [chooseFile, isLoading] = useAsyncAction(async () => {
    try {
      const file = await pickCalendarFile();
      if (file) setCalendar(await loadCalendar(file));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return { calendar, errorMessage, isLoading, chooseFile };
}
