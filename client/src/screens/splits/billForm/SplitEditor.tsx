import type { PartDraft, SplitProblem } from "@quadmate/common/splits/splitDraft";
import {
  getShareAmount,
  MAX_SHARE_WEIGHT,
  type Share,
  type SplitMethod,
} from "@quadmate/common/splits/splitEntry";
import type { ComponentType } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../components/inputs/SegmentedControl";
import { Stepper } from "../../../components/inputs/Stepper";
import { SectionHeader } from "../../../components/layout/SectionHeader";
import { ListCard } from "../../../components/lists/ListCard";
import { ListRow } from "../../../components/lists/ListRow";
import { CheckMark } from "../../../components/lists/SelectionRows";
import { Text } from "../../../components/text/Text";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { useGroup, type GroupPerson } from "../GroupProvider";
import { PersonAvatar } from "../PersonAvatar";
import { PartAmountInput } from "./PartAmountInput";
import type { BillFormControl } from "./useBillForm";

interface PartRowProps {
  person: GroupPerson;
  part: PartDraft;
  shareText: string;
  hasError: boolean;
  onChange: (part: PartDraft) => void;
}

const METHODS: SplitMethod[] = ["equal", "exact", "weighted"];

const PART_ROWS: Record<SplitMethod, ComponentType<PartRowProps>> = {
  equal: EqualPartRow,
  exact: ExactPartRow,
  weighted: WeightedPartRow,
};

interface SplitEditorProps {
  control: BillFormControl;
  shares: Share[];
  problem: SplitProblem | null;
}

export function SplitEditor({ control, shares, problem }: SplitEditorProps) {
  const { t } = useTranslation("splits");
  const { getPerson, formatAmount } = useGroup();
  const { field } = useController({ control, name: "splitDraft" });
  const { method, parts } = field.value;
  const PartRow = PART_ROWS[method];
  const invalidId = problem?.code === "invalidAmount" ? problem.participantId : null;

  function replacePart(nextPart: PartDraft) {
    field.onChange({
      method,
      parts: parts.map((part) => (part.participantId === nextPart.participantId ? nextPart : part)),
    });
  }

  return (
    <>
      <SectionHeader title={t("bill.split")} />
      <SegmentedControl
        options={METHODS.map((value) => ({ value, label: t(`bill.methods.${value}`) }))}
        value={method}
        onChange={(nextMethod) => field.onChange({ method: nextMethod, parts })}
      />
      <ListCard>
        {parts.map((part) => (
          <PartRow
            key={part.participantId}
            person={getPerson(part.participantId)}
            part={part}
            shareText={formatAmount(getShareAmount(shares, part.participantId))}
            hasError={part.participantId === invalidId}
            onChange={replacePart}
          />
        ))}
      </ListCard>
    </>
  );
}

function EqualPartRow({ person, part, shareText, onChange }: PartRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={part.isIncluded}
      title={person.shortName}
      leading={
        <>
          <CheckMark isChecked={part.isIncluded} />
          <PersonAvatar person={person} />
        </>
      }
      trailing={part.isIncluded ? <Text bold>{shareText}</Text> : null}
      onPress={() => onChange({ ...part, isIncluded: !part.isIncluded })}
    />
  );
}

function ExactPartRow({ person, part, hasError, onChange }: PartRowProps) {
  const { t } = useTranslation("splits");
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={person.shortName}
      leading={!isNarrow && <PersonAvatar person={person} />}
      action={
        <PartAmountInput
          label={t("bill.amountFor", { name: person.shortName })}
          value={part.amountText}
          hasError={hasError}
          onChangeText={(amountText) => onChange({ ...part, amountText })}
        />
      }
    />
  );
}

function WeightedPartRow({ person, part, shareText, onChange }: PartRowProps) {
  const { t } = useTranslation("splits");
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      title={person.shortName}
      subtitle={shareText}
      leading={!isNarrow && <PersonAvatar person={person} />}
      action={
        <Stepper
          label={t("bill.sharesFor", { name: person.shortName })}
          value={part.weight}
          min={0}
          max={MAX_SHARE_WEIGHT}
          onChange={(weight) => onChange({ ...part, weight })}
        />
      }
    />
  );
}
