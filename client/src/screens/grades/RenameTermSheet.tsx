import { courseGradeSchema } from "@quadmate/common/grades/courseGrade";
import { renameTerm } from "@quadmate/common/grades/editGrades";
import type { GradeTerm } from "@quadmate/common/grades/gradeTerms";
import { isSameName } from "@quadmate/common/text/normalizeName";
import { useTranslation } from "react-i18next";
import { NameSheet } from "../../components/sheets/NameSheet";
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

  return (
    <NameSheet
      title={t("term.rename")}
      label={t("term.name")}
      submitLabel={t("common:actions.save")}
      initialName={term.name}
      nameSchema={nameSchema}
      onSubmit={(name) => void records.applyChanges(renameTerm(term, name))}
      onClose={onClose}
    />
  );
}
