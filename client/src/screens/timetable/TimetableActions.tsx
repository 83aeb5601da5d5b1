import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useTimetable } from "../../hooks/useTimetable";
import { useDialogs } from "../../providers/DialogProvider";

export function TimetableActions() {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { term, subjects } = useTimetable();
  const hasSubjects = subjects.length > 0;
  // A narrow header has room for two buttons beside its title.
  const isScanInMenu = useIsNarrowLayout() && hasSubjects;

  const scanAction = {
    icon: "qrcode-scan",
    label: t("options.scan"),
    onPress: () => navigation.navigate("ScanTimetable"),
  } as const;

  function showOptions() {
    showMenu({
      title: t("options.title"),
      items: [
        hasSubjects && {
          icon: "calendar-plus",
          label: t("options.extraClass"),
          onPress: () => navigation.navigate("ExtraClass"),
        },
        hasSubjects && {
          icon: "swap-horizontal",
          label: t("options.substituteDay"),
          description: t("options.substituteDayExample"),
          onPress: () => navigation.navigate("SubstituteDay"),
        },
        {
          icon: "beach",
          label: t("options.holidays"),
          onPress: () => navigation.navigate("Holidays"),
        },
        {
          icon: "calendar-range",
          label: t("options.terms"),
          description: term?.name,
          onPress: () => navigation.navigate("Terms"),
        },
        isScanInMenu && scanAction,
        {
          icon: "calendar-import",
          label: t("empty.importCalendar"),
          onPress: () => navigation.navigate("CalendarImport"),
        },
      ],
    });
  }

  return (
    <>
      {!isScanInMenu && <IconButton {...scanAction} />}
      {hasSubjects && (
        <IconButton
          icon="share-variant-outline"
          label={t("options.share")}
          onPress={() => navigation.navigate("ShareTimetable")}
        />
      )}
      <IconButton icon="dots-vertical" label={t("options.open")} onPress={showOptions} />
    </>
  );
}
