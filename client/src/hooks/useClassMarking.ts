import type { MarkValue } from "@quadmate/common/attendance/attendanceMark";
import { createMarkChanges, type MarkTarget } from "@quadmate/common/attendance/markClasses";
import { toLocalDate } from "@quadmate/common/dates/localDate";
import { useTranslation } from "react-i18next";
import { MARK_STYLES, MARK_VALUES } from "../components/attendance/markStyles";
import { showUndoToast } from "../components/feedback/showToast";
import type { MenuItem } from "../components/sheets/MenuSheet";
import { playImpactHaptic } from "../platform/haptics";
import { useSession } from "../providers/SessionProvider";

export function useClassMarking() {
  const { t } = useTranslation("attendance");
  const { records } = useSession();

  /** Returns a function that undoes the marks. */
  function markClasses(targets: readonly MarkTarget[], value: MarkValue | null): () => void {
    playImpactHaptic();
    return records.applyChanges(createMarkChanges(targets, value, toLocalDate(Date.now())));
  }

  function listMarkMenuItems(target: MarkTarget): MenuItem[] {
    const mark = records.getRecord("attendanceMarks", target.id);
    const items = MARK_VALUES.map<MenuItem>((value) => ({
      label: t(`marks.${value}`),
      description: value === "cancelled" ? t("menu.cancelledDescription") : undefined,
      icon: MARK_STYLES[value].icon,
      isSelected: mark?.value === value,
      onPress: () => markClasses([target], value),
    }));
    const onPress = () => markClasses([target], null);
    return mark ? [...items, { label: t("menu.clear"), icon: "eraser", onPress }] : items;
  }

  function markClassesWithUndo(targets: readonly MarkTarget[], value: MarkValue | null): void {
    const message = t(value ? "menu.markedAll" : "menu.clearedAll", { count: targets.length });
    showUndoToast(message, markClasses(targets, value));
  }

  function listMarkAllMenuItems(targets: readonly MarkTarget[]): MenuItem[] {
    const items = MARK_VALUES.map<MenuItem>((value) => ({
      label: t(`menu.markAll.${value}`),
      icon: MARK_STYLES[value].icon,
      onPress: () => markClassesWithUndo(targets, value),
    }));
    const marked = targets.filter(({ id }) => records.getRecord("attendanceMarks", id));
    if (marked.length === 0) return items;
    const onPress = () => markClassesWithUndo(marked, null);
    return [...items, { label: t("menu.clearAll"), icon: "eraser", onPress }];
  }

  return { markClasses, markClassesWithUndo, listMarkMenuItems, listMarkAllMenuItems };
}
