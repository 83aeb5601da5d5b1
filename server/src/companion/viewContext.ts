import { createDateFormatter } from "@quadmate/common/dates/createDateFormatter";
import { createZoneClock } from "@quadmate/common/dates/createZoneClock";
import type { PairingSession } from "../pairing/pairingSessions";

/**
 * What every view of a paired computer needs. Convert an instant with `clock` before formatting it,
 * because the formatter would show it in the server's time zone.
 */
export function createViewContext(
  { user, regionalSettings }: PairingSession,
  csrfToken: string,
  now: number,
) {
  const { languageTag, timeZone, firstWeekday, uses24HourClock } = regionalSettings;
  const clock = createZoneClock(timeZone);

  return {
    ...createDateFormatter(languageTag, uses24HourClock ?? undefined),
    user,
    csrfToken,
    now,
    clock,
    timeZone,
    firstWeekday,
    today: clock.toLocalDate(now),
  };
}

export type ViewContext = ReturnType<typeof createViewContext>;
