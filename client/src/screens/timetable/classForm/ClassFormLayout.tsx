import type { ClassOccurrence } from "@quadmate/common/timetable/expandClassSlots";
import type { EditScope } from "@quadmate/common/timetable/schedule";
import type { Subject } from "@quadmate/common/timetable/timetableRecords";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { SubjectIcon } from "../../../components/icons/SubjectIcon";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";

export interface ClassFormProps {
  occurrence: ClassOccurrence;
  subject: Subject;
  scope: EditScope;
}

interface ClassFormLayoutProps {
  subject: Subject;
  scopeLabel: string;
  onSubmit: () => void;
}

export function ClassFormLayout({
  subject,
  scopeLabel,
  onSubmit,
  children,
}: PropsWithChildren<ClassFormLayoutProps>) {
  const { t } = useTranslation(["timetable", "common"]);
  return (
    <Screen
      isModal
      title={t("classForm.title")}
      footer={<Button label={t("common:actions.save")} onPress={onSubmit} />}
    >
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<SubjectIcon subject={subject} />}
            title={subject.name}
            subtitle={scopeLabel}
          />
        </ListCard>
        {children}
      </ScrollContent>
    </Screen>
  );
}
