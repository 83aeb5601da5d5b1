import type { OperationResponse } from "@quadmate/common/api/operations";
import { getCurrencyName } from "@quadmate/common/money/currencies";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { HeroCard } from "../../../components/layout/Card";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { SectionHeader } from "../../../components/layout/SectionHeader";
import { ListCard } from "../../../components/lists/ListCard";
import { CheckRow } from "../../../components/lists/SelectionRows";
import { joinDetails } from "../../../components/text/joinDetails";
import { Text } from "../../../components/text/Text";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useServices } from "../../../providers/ServicesProvider";
import { GroupIcon } from "./GroupIcon";

export type FoundInvite = OperationResponse<"previewSplitInvite"> & { code: string };

interface InvitePreviewProps {
  invite: FoundInvite;
  onBack: () => void;
  onJoined: (groupId: string) => void;
}

export function InvitePreview({ invite, onBack, onJoined }: InvitePreviewProps) {
  const { t } = useTranslation("splits");
  const { backend } = useServices();
  const [guestId, setGuestId] = useState<string | null>(null);

  const [joinGroup, isJoining] = useAsyncAction(async () => {
    const { groupId } = await backend.callApi("joinSplitGroup", { code: invite.code, guestId });
    onJoined(groupId);
  });

  return (
    <Screen
      title={t("join.title")}
      onBack={onBack}
      footer={
        <Button
          label={t(invite.isMember ? "join.open" : "join.join")}
          isLoading={isJoining}
          onPress={joinGroup}
        />
      }
    >
      <ScrollContent>
        <HeroCard className="items-center gap-1 py-6">
          <GroupIcon groupName={invite.name} size={52} />
          <Text role="heading" variant="title" color="on-hero" className="pt-2 text-center">
            {invite.name}
          </Text>
          <Text variant="small" color="on-hero-muted" className="text-center">
            {joinDetails(
              t("peopleCount", { count: invite.participantCount }),
              getCurrencyName(invite.currency),
            )}
          </Text>
        </HeroCard>
        {invite.isMember && (
          <Banner tone="success" icon="check" message={t("join.alreadyMember")} />
        )}
        {invite.guests.length > 0 && (
          <>
            <SectionHeader title={t("join.claimTitle")} />
            <ListCard>
              <CheckRow
                role="radio"
                title={t("join.claimNone")}
                isChecked={guestId === null}
                onChange={() => setGuestId(null)}
              />
              {invite.guests.map(({ id, guestName }) => (
                <CheckRow
                  key={id}
                  role="radio"
                  title={t("join.claimGuest", { name: guestName })}
                  subtitle={guestId === id && t("join.claimHint")}
                  isChecked={guestId === id}
                  onChange={() => setGuestId(id)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
