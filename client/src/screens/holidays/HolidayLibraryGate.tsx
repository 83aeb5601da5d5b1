import type { createHolidayLibrary } from "@quadmate/common/holidays/publicHolidays";
import { useEffect, useState, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { ListSkeleton } from "../../components/feedback/Skeleton";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useServices } from "../../providers/ServicesProvider";

export type HolidayLibrary = ReturnType<typeof createHolidayLibrary>;

interface HolidayLibraryGateProps {
  /** Shown above the skeleton. */
  title: string;
  children: (library: HolidayLibrary) => ReactNode;
}

/** Loads date-holidays on first use, which keeps it off the start-up path. */
export function HolidayLibraryGate({ title, children }: HolidayLibraryGateProps) {
  const { loadHolidayRules } = useServices();
  const [library, setLibrary] = useState<HolidayLibrary | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    async function loadLibrary() {
      const publicHolidays = await import("@quadmate/common/holidays/publicHolidays");
      setLibrary(publicHolidays.createHolidayLibrary(await loadHolidayRules()));
    }
    loadLibrary().catch(showBoundary);
  }, [loadHolidayRules, showBoundary]);

  if (library) return children(library);
  return (
    <Screen title={title}>
      <ScrollContent>
        <ListSkeleton />
      </ScrollContent>
    </Screen>
  );
}
