import { courseGradeSchema } from "@quadmate/common/grades/courseGrade";
import { renameTerm } from "@quadmate/common/grades/editGrades";
import type { GradeTerm } from "@quadmate/common/grades/gradeTerms";
import { isSameName } from "@quadmate/common/text/normalizeName";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/buttons/Button";
import { TextField } from "../../components/inputs/TextField";
import { FormSheet } from "../../components/sheets/FormSheet";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../providers/SessionProvider";

interface RenameTermSheetProps {
  term: GradeTerm;
  terms: GradeTerm[];
  onClose: () => void;
}

export function RenameTermSheet({ term, terms, onClose }: RenameTermSheetProps) {
  const { t } = useTranslation(["grades", "common"]);
  const { records } = useSession();
  const nameSchema = courseGradeSchema.shape.term.refine(
    (name) => !terms.some((other) => other !== term && isSameName(other.name, name)),
    t("term.nameTaken"),
  );
  const { control, formState, handleSubmit } = useSchemaForm(z.object({ name: nameSchema }), {
    name: term.name,
  });

  const submitForm = handleSubmit(({ name }) => {
    onClose();
    records.applyChanges(renameTerm(term, name));
  });

  return (
    <FormSheet isDirty={formState.isDirty} title={t("term.rename")} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t("term.name")}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t("common:actions.save")} onPress={submitForm} />
    </FormSheet>
  );
}
