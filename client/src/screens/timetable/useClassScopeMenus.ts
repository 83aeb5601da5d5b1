import { removeOccurrence } from "@quadmate/common/timetable/editOccurrence";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { findRegularSlot, isStandaloneClass } from "@quadmate/common/timetable/regularSlots";
import { createEdit, type EditScope } from "@quadmate/common/timetable/schedule";
import { removeSeries } from "@quadmate/common/timetable/splitSeries";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/icons/Icon";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useScheduleEditor } from "../../hooks/useScheduleEditor";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";

/** Edits or removes a class, after asking for the scope if the class repeats. */
export function useClassScopeMenus(occurrence: ClassOccurrence, subject: Subject) {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { formatDate } = useLocale();
  const { readSchedule, commitEdit } = useScheduleEditor();
  const { slot, date } = occurrence;

  function openClassForm(scope: EditScope) {
    const { slots } = readSchedule([subject]);
    const editedSlot = scope === "occurrence" ? slot : findRegularSlot(slots, occurrence);
    navigation.navigate("ClassForm", { slotId: editedSlot.id, date, scope });
  }

  const [removeClasses] = useAsyncAction((scope: EditScope) => {
    const previous = readSchedule([subject]);
    const next =
      scope === "occurrence"
        ? removeOccurrence(previous, occurrence)
        : removeSeries(previous, slot.seriesId, scope === "all" ? null : date);
    const message = t(`classSheet.removed.${scope}`, { date: formatDate(date) });
    return commitEdit(createEdit(previous, next), message);
  });

  function promptForScope(title: string, applyScope: (scope: EditScope) => unknown): void {
    function createItem(scope: EditScope, icon: IconName, description: string) {
      return { label: t(`scope.${scope}`), icon, description, onPress: () => applyScope(scope) };
    }

    if (isStandaloneClass(readSchedule([subject]).slots, slot)) {
      applyScope("occurrence");
      return;
    }
    showMenu({
      title,
      items: [
        createItem("occurrence", "calendar-today-outline", formatDate(date, "long")),
        createItem("following", "calendar-arrow-right", t("scope.followingDescription")),
        createItem("all", "calendar-multiple", t("scope.allDescription")),
      ],
    });
  }

  return {
    showEditMenu: () => promptForScope(t("scope.editTitle"), openClassForm),
    showRemoveMenu: () => promptForScope(t("scope.removeTitle"), removeClasses),
  };
}
