import {
  createDateFormatter,
  type DateFormatter,
} from "@quadmate/common/dates/createDateFormatter";
import { useCalendars, useLocales } from "expo-localization";
import { useMemo, type PropsWithChildren } from "react";
import { createRequiredContext } from "./createRequiredContext";

/** The phone's regional settings. */
interface DeviceLocale extends DateFormatter {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
  timeZone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean | undefined;
}

const [LocaleContextProvider, useLocale] = createRequiredContext<DeviceLocale>("Locale");
export { useLocale };

export function LocaleProvider({ children }: PropsWithChildren) {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = useLocales();
  const [{ timeZone, firstWeekday, uses24hourClock }] = useCalendars();

  const locale = useMemo<DeviceLocale>(() => {
    const uses24HourClock = uses24hourClock ?? undefined;
    return {
      ...createDateFormatter(languageTag, uses24HourClock),
      languageTag,
      regionCode,
      currencyCode,
      decimalSeparator,
      timeZone: timeZone ?? "UTC",
      // expo-localization numbers weekdays from 1 (Sunday).
      firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
      uses24HourClock,
    };
  }, [
    currencyCode,
    decimalSeparator,
    firstWeekday,
    languageTag,
    regionCode,
    timeZone,
    uses24hourClock,
  ]);

  return <LocaleContextProvider value={locale}>{children}</LocaleContextProvider>;
}
