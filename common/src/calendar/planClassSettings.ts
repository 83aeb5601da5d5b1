import { diffRecords } from "../records/diffRecords";
import type { ClassSlot } from "../timetable/timetableRecords";
import {
  getExclusionSettingId,
  type CalendarTarget,
  type ImportedGroup,
} from "./calendarSelection";
import { createClassLog, groupClassLog } from "./classLog";
import { getGroupId, getSlotSeriesId } from "./groupOccurrences";

/** Records for the next import which series the student deselected, and what the others listed. */
export function planClassSettings(
  importedGroups: readonly ImportedGroup[],
  selectedIds: ReadonlySet<string>,
  slots: readonly ClassSlot[],
  { settings }: CalendarTarget,
) {
  const groups = importedGroups.map(({ group }) => group);
  const groupIds = new Set(groups.map(({ id }) => id));
  const exclusionIds = new Set(
    groups.flatMap(({ series }) => series.map(({ id }) => getExclusionSettingId(id))),
  );
  const storedExclusions = settings.filter(({ id }) => exclusionIds.has(id));
  const storedLog = [...groupClassLog(settings)]
    .filter(([seriesId]) => groupIds.has(getGroupId(seriesId)))
    .flatMap(([, logSettings]) => logSettings);

  const slotSeriesIds = new Set(slots.map(({ seriesId }) => seriesId));
  const nextSettings = importedGroups.flatMap(({ group, subject }) =>
    group.series.flatMap((series) => {
      if (!selectedIds.has(series.id)) {
        return [{ id: getExclusionSettingId(series.id), value: true }];
      }
      const seriesId = getSlotSeriesId(series, subject.termId);
      return slotSeriesIds.has(seriesId) ? createClassLog(seriesId, series.patterns) : [];
    }),
  );
  return diffRecords([...storedExclusions, ...storedLog], nextSettings);
}
