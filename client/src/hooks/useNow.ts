import { MINUTE_MS } from "@quadmate/common/dates/durations";
import { toLocalDate, type LocalDate } from "@quadmate/common/dates/localDate";
import { useEffect, useState } from "react";
import { useIsForeground } from "../providers/ServicesProvider";

function useClockValue<Value>(toValue: (now: number) => Value, intervalMs: number): Value {
  const [value, setValue] = useState(() => toValue(Date.now()));
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    let timer: ReturnType<typeof setTimeout>;
    function updateValue() {
      const now = Date.now();
      setValue(toValue(now));
      timer = setTimeout(updateValue, intervalMs - (now % intervalMs));
    }
    updateValue();
    return () => clearTimeout(timer);
  }, [intervalMs, isForeground, toValue]);

  return value;
}

/** The current instant, updated at each multiple of `intervalMs` and on return to the app. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useClockValue<number>(Number, intervalMs);
}

/** Re-renders only when the date changes. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate, MINUTE_MS);
}
