import { partitionByEnd } from "@quadmate/common/attendance/classProgress";
import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import { toLocalDate, type LocalDate } from "@quadmate/common/dates/localDate";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { useAllClasses } from "../../hooks/useAllClasses";
import { useCatchUpClasses } from "../../hooks/useCatchUpClasses";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useDayName } from "../../hooks/useDayName";
import { useNow } from "../../hooks/useNow";
import type { Timetable } from "../../hooks/useTimetable";
import { useDialogs } from "../../providers/DialogProvider";
import { ClassCard } from "./ClassCard";
import { FeaturedClassCard } from "./FeaturedClassCard";
import { NoClassesCard } from "./NoClassesCard";

/** The classes of `date`. Once today's are over, the next day with classes follows. */
export function DayClasses({ timetable, date }: { timetable: Timetable; date: LocalDate }) {
  const getDayName = useDayName();
  const now = useNow();
  const today = toLocalDate(now);
  const allClasses = useAllClasses(timetable.slots);
  const listClassesOn = (day: LocalDate) => allClasses.filter((entry) => entry.date === day);

  const classes = listClassesOn(date);
  const featuredClass = date === today ? partitionByEnd(classes, now).remaining[0] : undefined;
  const isTodayOver = date === today && !featuredClass;
  const nextDate = isTodayOver && allClasses.find((entry) => entry.date > today)?.date;

  function renderClass(occurrence: ClassOccurrence) {
    const subject = timetable.subjectsById.get(occurrence.slot.subjectId);
    if (!subject) return null;
    return occurrence === featuredClass ? (
      <FeaturedClassCard key={occurrence.id} occurrence={occurrence} subject={subject} now={now} />
    ) : (
      <ClassCard
        key={occurrence.id}
        occurrence={occurrence}
        subject={subject}
        isMarkable={occurrence.date <= today}
      />
    );
  }

  return (
    <>
      <ClassesHeader
        timetable={timetable}
        markableClasses={date <= today ? classes : []}
        isToday={date === today}
      />
      {classes.length > 0 ? (
        classes.map(renderClass)
      ) : (
        <NoClassesCard timetable={timetable} date={date} />
      )}
      {nextDate ? (
        <>
          <SectionHeader title={getDayName(nextDate)} />
          {listClassesOn(nextDate).map(renderClass)}
        </>
      ) : null}
    </>
  );
}

interface ClassesHeaderProps {
  timetable: Timetable;
  markableClasses: ClassOccurrence[];
  isToday: boolean;
}

/** The unmarked count covers the whole term, so another day's header omits it. */
function ClassesHeader(props: ClassesHeaderProps) {
  const { t } = useTranslation("today");
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const { listMarkAllMenuItems } = useClassMarking();
  const unmarkedCount = useCatchUpClasses(props.timetable).length;
  const catchUpAction = {
    label: t("classes.unmarked", { count: unmarkedCount }),
    onPress: () => navigation.navigate("CatchUp"),
  };

  function showDayMenu() {
    const items = listMarkAllMenuItems(props.markableClasses.map(toMarkTarget));
    showMenu({ title: t("classes.dayMenu"), items });
  }

  return (
    <SectionHeader
      title={t("classes.title")}
      action={props.isToday && unmarkedCount > 0 ? catchUpAction : undefined}
      trailing={
        props.markableClasses.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            color="text-muted"
            className="-mx-1.5"
            label={t("classes.dayMenu")}
            onPress={showDayMenu}
          />
        )
      }
    />
  );
}
