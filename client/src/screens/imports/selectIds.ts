export type SelectIds = (ids: string[], isSelected: boolean) => void;

/** Returns `selectedIds` with `ids` added or removed. */
export function updateSelectedIds(
  selectedIds: ReadonlySet<string>,
  ids: string[],
  isSelected: boolean,
): Set<string> {
  const nextIds = new Set(selectedIds);
  for (const id of ids) {
    if (isSelected) nextIds.add(id);
    else nextIds.delete(id);
  }
  return nextIds;
}
