import type { PaymentParties } from "@quadmate/common/splits/splitGroup";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/layout/Card";
import { Text } from "../../components/text/Text";
import { useGroup } from "./GroupProvider";
import { PersonAvatar } from "./PersonAvatar";
import { usePersonMenu } from "./usePersonMenu";

interface PartiesCardProps {
  parties: PaymentParties;
  onChange: (parties: PaymentParties) => void;
}

/** Picks who paid and who was paid. Picking the other party swaps the two. */
export function PartiesCard({ parties: { fromId, toId }, onChange }: PartiesCardProps) {
  const { t } = useTranslation("splits");
  return (
    <Card className="flex-row gap-2">
      <PartyButton
        label={t("payment.from")}
        participantId={fromId}
        onChange={(id) => onChange({ fromId: id, toId: id === toId ? fromId : toId })}
      />
      <View className="pt-10">
        <Icon name="arrow-right" color="accent" />
      </View>
      <PartyButton
        label={t("payment.to")}
        participantId={toId}
        onChange={(id) => onChange({ fromId: id === fromId ? toId : fromId, toId: id })}
      />
    </Card>
  );
}

interface PartyButtonProps {
  label: string;
  participantId: string;
  onChange: (participantId: string) => void;
}

function PartyButton({ label, participantId, onChange }: PartyButtonProps) {
  const showPersonMenu = usePersonMenu();
  const person = useGroup().getPerson(participantId);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${person.shortName}`}
      onPress={() => showPersonMenu(label, participantId, onChange)}
      className="flex-1 items-center gap-1.5 active:opacity-70"
    >
      <Text variant="small" color="text-muted">
        {label}
      </Text>
      <PersonAvatar person={person} size={56} />
      <View className="max-w-full flex-row items-center">
        <Text bold numberOfLines={2} className="shrink text-center">
          {person.shortName}
        </Text>
        <Icon name="chevron-down" size={20} color="text-muted" />
      </View>
    </Pressable>
  );
}
