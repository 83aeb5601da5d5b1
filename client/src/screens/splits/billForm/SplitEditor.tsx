import type { PartDraft, SplitProblem } from "@quadmate/common/splits/splitDraft";
import {
  getShareAmount,
  MAX_SHARE_WEIGHT,
  type Share,
  type SplitMethod,
} from "@quadmate/common/splits/splitEntry";
import { useRef, type ComponentType } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { SegmentedControl } from "../../../components/inputs/SegmentedControl";
import { Stepper } from "../../../components/inputs/Stepper";
import { SectionHeader } from "../../../components/layout/SectionHeader";
import { ListCard } from "../../../components/lists/ListCard";
import { CheckMark } from "../../../components/lists/SelectionRows";
import { Text } from "../../../components/text/Text";
import { useIsNarrowLayout } from "../../../hooks/useIsNarrowLayout";
import { EntryPersonRow } from "../EntryPersonRow";
import { useGroup, type GroupPerson } from "../GroupProvider";
import { PersonAvatar } from "../PersonAvatar";
import { PartAmountInput } from "./PartAmountInput";
import type { BillFormControl } from "./useBillForm";

interface PartRow {
  person: GroupPerson;
  part: PartDraft;
  shareText: string;
  hasError: boolean;
}

interface PartListProps {
  rows: PartRow[];
  hasAvatars: boolean;
  onChange: (part: PartDraft) => void;
}

const METHODS: SplitMethod[] = ["equal", "exact", "weighted"];

const PART_LISTS: Record<SplitMethod, ComponentType<PartListProps>> = {
  equal: EqualPartList,
  exact: ExactPartList,
  weighted: WeightedPartList,
};

interface SplitEditorProps {
  control: BillFormControl;
  shares: Share[];
  problem: SplitProblem | null;
}

export function SplitEditor({ control, shares, problem }: SplitEditorProps) {
  const { t } = useTranslation("splits");
  const { getPerson, formatAmount } = useGroup();
  const isNarrow = useIsNarrowLayout();
  const { field } = useController({ control, name: "splitDraft" });
  const { method, parts } = field.value;
  const PartList = PART_LISTS[method];
  const rows = parts.map((part) => ({
    part,
    person: getPerson(part.participantId),
    shareText: formatAmount(getShareAmount(shares, part.participantId)),
    hasError: problem?.code === "invalidAmount" && problem.participantId === part.participantId,
  }));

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
      <PartList rows={rows} hasAvatars={!isNarrow} onChange={replacePart} />
    </>
  );
}

function EqualPartList({ rows, hasAvatars, onChange }: PartListProps) {
  return (
    <ListCard>
      {rows.map(({ person, part, shareText }) => (
        <EntryPersonRow
          key={person.id}
          role="checkbox"
          aria-checked={part.isIncluded}
          person={person}
          leading={
            <>
              <CheckMark isChecked={part.isIncluded} />
              {hasAvatars && <PersonAvatar person={person} />}
            </>
          }
          trailing={part.isIncluded ? <Text bold>{shareText}</Text> : null}
          onPress={() => onChange({ ...part, isIncluded: !part.isIncluded })}
        />
      ))}
    </ListCard>
  );
}

function ExactPartList({ rows, hasAvatars, onChange }: PartListProps) {
  const { t } = useTranslation("splits");
  const inputsRef = useRef<(TextInput | null)[]>([]);
  return (
    <ListCard>
      {rows.map(({ person, part, hasError }, index) => (
        <EntryPersonRow
          key={person.id}
          person={person}
          leading={hasAvatars && <PersonAvatar person={person} />}
          action={
            <PartAmountInput
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              label={t("bill.amountFor", { name: person.shortName })}
              value={part.amountText}
              hasError={hasError}
              onChangeText={(amountText) => onChange({ ...part, amountText })}
              onNext={
                index < rows.length - 1 ? () => inputsRef.current[index + 1]?.focus() : undefined
              }
            />
          }
        />
      ))}
    </ListCard>
  );
}

function WeightedPartList({ rows, hasAvatars, onChange }: PartListProps) {
  const { t } = useTranslation("splits");
  return (
    <ListCard>
      {rows.map(({ person, part, shareText }) => (
        <EntryPersonRow
          key={person.id}
          person={person}
          subtitle={shareText}
          leading={hasAvatars && <PersonAvatar person={person} />}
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
      ))}
    </ListCard>
  );
}
