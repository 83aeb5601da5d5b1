import { isSameName } from "@quadmate/common/text/normalizeName";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { Chip, ChipRow } from "../../components/buttons/Chip";
import { DeleteButton } from "../../components/buttons/DeleteButton";
import { Field } from "../../components/inputs/Field";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { TextField } from "../../components/inputs/TextField";
import { Screen } from "../../components/layout/Screen";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { Text } from "../../components/text/Text";
import { useRecords } from "../../hooks/useRecords";
import { useTimetable } from "../../hooks/useTimetable";
import type { ScreenProps } from "../../routes/routeParams";
import { GradeScaleCard } from "./GradeScaleCard";
import { RetakeField } from "./RetakeField";
import { useGradeForm } from "./useGradeForm";

const RESULTS = ["graded", "pass", "fail"] as const;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function GradeFormScreen({ route }: ScreenProps<"GradeForm">) {
  const { t } = useTranslation(["grades", "common"]);
  const { form, gradeId, savedGrade, scaleMax, termNames, ...actions } = useGradeForm(route.params);
  const { control, setValue, setFocus } = form;
  const [name, term, result] = useWatch({ control, name: ["name", "term", "result"] });
  const subjectNames = useUngradedSubjectNames();

  return (
    <Screen
      isModal
      title={t(savedGrade ? "form.editTitle" : "add")}
      actions={
        savedGrade && (
          <DeleteButton label={t("form.delete")} onPress={() => actions.deleteGrade(savedGrade)} />
        )
      }
      footer={
        <View className="flex-row gap-2">
          {!savedGrade && (
            <Button
              variant="secondary"
              label={t("form.saveAndAdd")}
              onPress={actions.saveAndReset}
              className="shrink grow"
            />
          )}
          <Button
            label={t("common:actions.save")}
            onPress={actions.saveAndLeave}
            className="min-w-32 grow"
          />
        </View>
      }
    >
      <ScrollContent>
        <View className="gap-1.5">
          <TextField
            control={control}
            name="name"
            label={t("form.name")}
            placeholder={t("form.namePlaceholder")}
            autoFocus={!savedGrade}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("credits")}
          />
          {!savedGrade && (
            <Suggestions
              names={subjectNames}
              value={name}
              onSelect={(value) => setValue("name", value, EDIT_OPTIONS)}
            />
          )}
        </View>
        <View className="flex-row gap-3">
          <TextField
            control={control}
            name="credits"
            label={t("form.credits")}
            inputMode="decimal"
            className="flex-1"
          />
          {result === "graded" && (
            <TextField
              control={control}
              name="gradePoint"
              label={t("form.gradePoint")}
              inputMode="decimal"
              className="flex-1"
              trailing={<Text color="text-muted" className="pr-3">{`/ ${scaleMax}`}</Text>}
            />
          )}
        </View>
        <Field
          label={t("form.result")}
          hint={result === "graded" ? undefined : t("form.passFailHint")}
        >
          <SegmentedControl
            options={RESULTS.map((value) => ({ value, label: t(`results.${value}`) }))}
            value={result}
            onChange={(value) => setValue("result", value, EDIT_OPTIONS)}
          />
        </Field>
        <View className="gap-1.5">
          <TextField control={control} name="term" label={t("form.term")} autoCapitalize="words" />
          <Suggestions
            names={termNames}
            value={term}
            onSelect={(value) => setValue("term", value, EDIT_OPTIONS)}
          />
        </View>
        <RetakeField control={control} gradeId={gradeId} />
        <GradeScaleCard />
      </ScrollContent>
    </Screen>
  );
}

function useUngradedSubjectNames(): string[] {
  const grades = useRecords("courseGrades");
  const subjectNames = new Set(useTimetable().subjects.map((subject) => subject.name));
  return [...subjectNames].filter((name) => !grades.some((grade) => isSameName(grade.name, name)));
}

interface SuggestionsProps {
  names: string[];
  value: string;
  onSelect: (name: string) => void;
}

function Suggestions({ names, value, onSelect }: SuggestionsProps) {
  if (names.length === 0) return null;
  return (
    <ChipRow>
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={isSameName(name, value)}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
