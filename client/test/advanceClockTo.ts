import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toInstant, type LocalDate, type LocalTime } from "@quadmate/common/dates/localDate";
import { act } from "@testing-library/react-native";

/** Runs the fake timers for the minute before `time`, so that `useNow` reads the clock again. */
export async function advanceClockTo(date: LocalDate, time: LocalTime): Promise<void> {
  jest.setSystemTime(toInstant(date, time).getTime() - MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}
