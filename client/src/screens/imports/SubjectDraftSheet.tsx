import type { SubjectDraft } from "@quadmate/common/calendar/createSubjectDrafts";
import type { ClassGroup } from "@quadmate/common/calendar/groupOccurrences";
import { sortBySimilarity, suggestMergedName } from "@quadmate/common/calendar/mergeSuggestions";
import { subjectSchema } from "@quadmate/common/timetable/timetableRecords";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { SubjectIcon } from "../../components/icons/SubjectIcon";
import { TextField } from "../../components/inputs/TextField";
import { ListCard } from "../../components/lists/ListCard";
import { CheckRow } from "../../components/lists/SelectionRows";
import { FormSheet } from "../../components/sheets/FormSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";

const INITIAL_CANDIDATE_COUNT = 3;
const CANDIDATE_PAGE_SIZE = 20;
const nameFormSchema = subjectSchema.pick({ name: true });

interface SubjectDraftSheetProps {
  draft: SubjectDraft;
  drafts: readonly SubjectDraft[];
  /** A null `name` restores the title of each group. */
  onSave: (groups: ClassGroup[], name: string | null) => void;
  onClose: () => void;
}

/** Renames a subject of the preview and merges others into it. */
export function SubjectDraftSheet({ draft, drafts, onSave, onClose }: SubjectDraftSheetProps) {
  const { t } = useTranslation(["imports", "common"]);
  const form = useSchemaForm(nameFormSchema, { name: draft.name });
  const [mergedNames, setMergedNames] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CANDIDATE_COUNT);
  const candidates = sortBySimilarity(
    drafts.filter(({ name }) => name !== draft.name),
    draft.name,
  );

  function setMerged(name: string, isMerged: boolean) {
    const names = isMerged ? [...mergedNames, name] : mergedNames.filter((other) => other !== name);
    const hasTypedName = form.getValues("name") !== suggestMergedName(draft.name, mergedNames);
    if (!hasTypedName) form.setValue("name", suggestMergedName(draft.name, names));
    setMergedNames(names);
  }

  const saveDraft = form.handleSubmit(({ name }) => {
    const mergedDrafts = candidates.filter((candidate) => mergedNames.includes(candidate.name));
    onSave(
      [draft, ...mergedDrafts].flatMap(({ groups }) => groups),
      name,
    );
    onClose();
  });

  function separateGroups() {
    onSave(draft.groups, null);
    onClose();
  }

  return (
    <FormSheet
      isDirty={form.formState.isDirty || mergedNames.length > 0}
      title={t("edit.open")}
      footer={<Button label={t("common:actions.save")} onPress={saveDraft} />}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("edit.name")}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saveDraft()}
      />
      {candidates.length > 0 && (
        <ListCard title={t("edit.mergeTitle")}>
          {candidates.slice(0, visibleCount).map((candidate) => (
            <CheckRow
              key={candidate.name}
              title={candidate.name}
              leading={<SubjectIcon subject={candidate} size={32} />}
              isChecked={mergedNames.includes(candidate.name)}
              onChange={(isMerged) => setMerged(candidate.name, isMerged)}
            />
          ))}
          {candidates.length > visibleCount && (
            <Button
              variant="link"
              label={t("edit.showMore")}
              onPress={() => setVisibleCount(visibleCount + CANDIDATE_PAGE_SIZE)}
            />
          )}
        </ListCard>
      )}
      {draft.groups.length > 1 && (
        <Button
          variant="link"
          label={t("edit.separate", { count: draft.groups.length })}
          onPress={separateGroups}
        />
      )}
    </FormSheet>
  );
}
