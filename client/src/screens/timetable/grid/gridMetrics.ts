export const GRID_MARGIN = 8;
export const GRID_END_PADDING = 4;
export const GUTTER_WIDTH = 26;
export const MARK_ICON_SIZE = 14;
/** Larger text would leave no room for a name in a column. */
export const GRID_MAX_FONT_SCALE = 1.3;

export function getColumnWidth(screenWidth: number, dayCount: number): number {
  return (screenWidth - 2 * GRID_MARGIN - GUTTER_WIDTH - GRID_END_PADDING) / dayCount;
}
