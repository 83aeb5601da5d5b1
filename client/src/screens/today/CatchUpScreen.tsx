import { toMarkTarget } from "@quadmate/common/attendance/markClasses";
import { countDaysBetween } from "@quadmate/common/dates/localDate";
import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { HeroCard } from "../../components/layout/Card";
import { Screen } from "../../components/layout/Screen";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { VirtualList } from "../../components/lists/VirtualList";
import { Text } from "../../components/text/Text";
import { useAllClasses } from "../../hooks/useAllClasses";
import { useCatchUpClasses } from "../../hooks/useCatchUpClasses";
import { useClassMarking } from "../../hooks/useClassMarking";
import { useTimetable } from "../../hooks/useTimetable";
import { useDialogs } from "../../providers/DialogProvider";
import { useLocale } from "../../providers/LocaleProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { ClassCard } from "./ClassCard";

export function CatchUpScreen({ navigation }: ScreenProps<"CatchUp">) {
  const { t } = useTranslation(["attendance", "common"]);
  const { formatDate } = useLocale();
  const { showMenu } = useDialogs();
  const { markClassesWithUndo, listMarkAllMenuItems } = useClassMarking();
  const timetable = useTimetable();
  const unmarkedTargets = useCatchUpClasses(timetable).map(toMarkTarget);
  // A class stays listed once it is marked, so that the rows do not move between presses.
  const listedIds = useAccumulatedIds(unmarkedTargets.map(({ id }) => id));
  const classes = useAllClasses(timetable.slots)
    .filter(({ id }) => listedIds.has(id))
    .sort((left, right) => countDaysBetween(left.date, right.date));
  const title = t("catchUp.remaining", { count: unmarkedTargets.length });
  const isComplete = unmarkedTargets.length === 0;

  function renderClass({ item, index }: ListRenderItemInfo<ClassOccurrence>) {
    const subject = timetable.subjectsById.get(item.slot.subjectId);
    const dayTargets = unmarkedTargets.filter(({ date }) => date === item.date);
    const dayAction = {
      label: t("catchUp.wentAllDay"),
      onPress: () => markClassesWithUndo(dayTargets, "went"),
    };
    return (
      <View className="gap-3 pt-3">
        {classes[index - 1]?.date !== item.date && (
          <SectionHeader
            title={formatDate(item.date)}
            action={dayTargets.length > 1 ? dayAction : undefined}
          />
        )}
        {subject && <ClassCard occurrence={item} subject={subject} isMarkable />}
      </View>
    );
  }

  return (
    <Screen
      title={t("catchUp.title")}
      footer={
        isComplete ? (
          <Button label={t("common:actions.done")} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            icon="check-all"
            label={t("catchUp.markRest")}
            onPress={() => showMenu({ title, items: listMarkAllMenuItems(unmarkedTargets) })}
          />
        )
      }
    >
      <VirtualList
        data={classes}
        keyExtractor={({ id }) => id}
        renderItem={renderClass}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={
          <HeroCard className="gap-1">
            <Text
              variant="title"
              color={isComplete ? "hero-success" : "on-hero"}
              aria-live="polite"
            >
              {title}
            </Text>
            <Text variant="small" color="on-hero-muted">
              {t(isComplete ? "catchUp.doneMessage" : "catchUp.message")}
            </Text>
          </HeroCard>
        }
      />
    </Screen>
  );
}

/** Returns every id that `ids` has held since the component mounted. */
function useAccumulatedIds(ids: string[]): Set<string> {
  const [accumulatedIds, setAccumulatedIds] = useState(() => new Set(ids));
  if (ids.some((id) => !accumulatedIds.has(id))) {
    setAccumulatedIds(new Set([...accumulatedIds, ...ids]));
  }
  return accumulatedIds;
}
