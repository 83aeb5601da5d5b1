import { removeOccurrence } from "@quadmate/common/timetable/editOccurrence";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { isOneOff } from "@quadmate/common/timetable/recurrence";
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
    navigation.navigate("ClassForm", { slotId: slot.id, date, scope });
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

  function askForScope(title: string, applyScope: (scope: EditScope) => unknown): void {
    function createItem(scope: EditScope, icon: IconName, description: string) {
      return { label: t(`scope.${scope}`), icon, description, onPress: () => applyScope(scope) };
    }

    const seriesSlots = readSchedule([subject]).slots.filter(
      ({ seriesId }) => seriesId === slot.seriesId,
    );
    if (isOneOff(slot) && seriesSlots.length === 1) {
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
    showEditMenu: () => askForScope(t("scope.editTitle"), openClassForm),
    showRemoveMenu: () => askForScope(t("scope.removeTitle"), removeClasses),
  };
}
