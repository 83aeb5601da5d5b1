import { z } from "zod";

function canFormatDates(settings: { languageTag: string; timeZone: string }): boolean {
  try {
    new Intl.DateTimeFormat(settings.languageTag, { timeZone: settings.timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The phone's settings, with which the companion page shows the same dates and times. */
export const regionalSettingsSchema = z
  .object({
    languageTag: z.string().max(100),
    timeZone: z.string().max(100),
    /** 0 is Sunday. */
    firstWeekday: z.int().min(0).max(6),
    uses24HourClock: z.boolean().nullable(),
  })
  .refine(canFormatDates, "languageTag or timeZone is unknown");
export type RegionalSettings = z.infer<typeof regionalSettingsSchema>;
