import { normalizeName } from "@quadmate/common/text/normalizeName";
import { listUsedRooms } from "@quadmate/common/timetable/entrySuggestions";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { Chip } from "../../../components/buttons/Chip";
import { SubjectIcon } from "../../../components/icons/SubjectIcon";
import { TextField } from "../../../components/inputs/TextField";
import { useSession } from "../../../providers/SessionProvider";
import { AppearanceSheet } from "./AppearanceSheet";
import type { SubjectFormValues } from "./subjectFormSchema";

interface SubjectNameFieldProps {
  /** Offered as one-tap choices. */
  subjects: readonly Subject[];
  /** The one of `subjects` that has the typed name. */
  namedSubject: Subject | undefined;
  appearance: Pick<Subject, "colorIndex" | "iconName">;
}

export function SubjectNameField({ subjects, namedSubject, appearance }: SubjectNameFieldProps) {
  const { t } = useTranslation("timetable");
  const { records } = useSession();
  const { control, getValues, setValue } = useFormContext<SubjectFormValues>();
  const query = normalizeName(useWatch({ control, name: "name" }));
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false);
  const suggestions = subjects
    .filter(({ name }) => namedSubject !== undefined || normalizeName(name).includes(query))
    .sort((left, right) => left.name.localeCompare(right.name));

  function getMostUsedRoom(subject: Subject | undefined): string | null {
    return (subject && listUsedRooms(records.listGroup("classSlots", subject.id))[0]) ?? null;
  }

  /** Also fills in the subject's most used room, unless the user has chosen another. */
  function selectSubject(subject: Subject) {
    const times = getValues("times").map((time) =>
      time.room === null || time.room === getMostUsedRoom(namedSubject)
        ? { ...time, room: getMostUsedRoom(subject) }
        : time,
    );
    setValue("times", times);
    setValue("name", subject.name, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  }

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="name"
        label={t("fields.subject")}
        placeholder={t("subjectForm.namePlaceholder")}
        autoCapitalize="words"
        returnKeyType="done"
        leading={
          <Pressable
            role="button"
            aria-label={t("subjectForm.appearance")}
            disabled={namedSubject !== undefined}
            onPress={() => setIsAppearanceOpen(true)}
            className="-ml-2.5 -mr-1 size-11 items-center justify-center active:opacity-70"
          >
            <SubjectIcon subject={appearance} />
          </Pressable>
        }
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((subject) => (
            <Chip
              key={subject.id}
              label={subject.name}
              isSelected={subject === namedSubject}
              onPress={() => selectSubject(subject)}
            />
          ))}
        </View>
      )}
      {isAppearanceOpen && (
        <AppearanceSheet
          colorIndex={appearance.colorIndex}
          iconName={appearance.iconName}
          onChangeColor={(colorIndex) => setValue("colorIndex", colorIndex, { shouldDirty: true })}
          onChangeIcon={(iconName) => setValue("iconName", iconName, { shouldDirty: true })}
          onClose={() => setIsAppearanceOpen(false)}
        />
      )}
    </View>
  );
}
