import { formatShortCode } from "@quadmate/common/codes/shortCode";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { CodeCard, CodeCardSkeleton } from "../../../components/codes/CodeCard";
import { LoadingFallback } from "../../../components/feedback/LoadingFallback";
import { Screen } from "../../../components/layout/Screen";
import { ScrollContent } from "../../../components/layout/ScrollContent";
import { Text } from "../../../components/text/Text";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useRequest } from "../../../hooks/useRequest";
import { useLocale } from "../../../providers/LocaleProvider";
import { useServices } from "../../../providers/ServicesProvider";
import type { ScreenProps } from "../../../routes/routeParams";
import { GroupLoader } from "../GroupLoader";
import { useGroup } from "../GroupProvider";

export function SplitInviteScreen({ route }: ScreenProps<"SplitInvite">) {
  return (
    <GroupLoader groupId={route.params.groupId}>
      <GroupInvite />
    </GroupLoader>
  );
}

function GroupInvite() {
  const { t } = useTranslation("splits");
  const { backend, shareText } = useServices();
  const { formatDate } = useLocale();
  const { id: groupId, name: groupName } = useGroup().group;
  const request = useRequest(groupId, () => backend.callApi("createSplitInvite", { groupId }));
  const invite = request.data;

  const [shareInvite] = useAsyncAction((code: string) =>
    shareText(t("invite.message", { groupName, code: formatShortCode(code) })),
  );

  return (
    <Screen
      title={t("invite.title")}
      footer={
        invite && (
          <Button
            icon="share-variant-outline"
            label={t("invite.share")}
            onPress={() => shareInvite(invite.code)}
          />
        )
      }
    >
      <ScrollContent>
        {invite ? (
          <CodeCard
            code={invite.code}
            caption={t("invite.expiry", { date: formatDate(invite.expiresAt) })}
          />
        ) : (
          <LoadingFallback query={request}>
            <CodeCardSkeleton />
          </LoadingFallback>
        )}
        <Text color="text-muted" className="px-3 text-center">
          {t("invite.instructions", { groupName })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
