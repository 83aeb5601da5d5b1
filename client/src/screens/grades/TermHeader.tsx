import { moveTerm } from "@quadmate/common/grades/editGrades";
import type { TermSummary } from "@quadmate/common/grades/summarizeGrades";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { SectionHeader } from "../../components/layout/SectionHeader";
import { Text } from "../../components/text/Text";
import { useDialogs } from "../../providers/DialogProvider";
import { useSession } from "../../providers/SessionProvider";
import { RenameTermSheet } from "./RenameTermSheet";
import { useGradeFormatter } from "./useGradeFormatter";

export function TermHeader({ term, terms }: { term: TermSummary; terms: TermSummary[] }) {
  const { t } = useTranslation("grades");
  const navigation = useNavigation();
  const { records } = useSession();
  const { showMenu } = useDialogs();
  const { formatGpa } = useGradeFormatter();
  const [isRenaming, setIsRenaming] = useState(false);

  function showTermMenu() {
    const index = terms.indexOf(term);
    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    showMenu({
      title: term.name,
      items: [
        {
          label: t("term.addGrade"),
          icon: "plus",
          onPress: () => navigation.navigate("GradeForm", { term: term.name }),
        },
        { label: t("term.rename"), icon: "pencil-outline", onPress: () => setIsRenaming(true) },
        nextTerm !== undefined && {
          label: t("term.moveLater", { name: nextTerm.name }),
          icon: "arrow-up",
          onPress: () => records.applyChanges(moveTerm(terms, index, index + 1)),
        },
        previousTerm !== undefined && {
          label: t("term.moveEarlier", { name: previousTerm.name }),
          icon: "arrow-down",
          onPress: () => records.applyChanges(moveTerm(terms, index, index - 1)),
        },
      ],
    });
  }

  return (
    <>
      <SectionHeader
        title={term.name}
        trailing={
          <>
            <Text variant="small" bold color="accent">
              {t("termGpa", { gpa: formatGpa(term.gpa) })}
            </Text>
            <IconButton
              icon="dots-horizontal"
              color="text-muted"
              label={t("term.options", { name: term.name })}
              onPress={showTermMenu}
              className="-mx-1"
            />
          </>
        }
      />
      {isRenaming && (
        <RenameTermSheet term={term} terms={terms} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
