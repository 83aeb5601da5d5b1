import type { Profile } from "@quadmate/common/people/profile";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { SuspendedBanner } from "../../components/feedback/SuspendedBanner";
import { IconTile } from "../../components/icons/IconTile";
import { Screen } from "../../components/layout/Screen";
import { ListCard } from "../../components/lists/ListCard";
import { ListRow } from "../../components/lists/ListRow";
import { PeoplePicker } from "../../components/people/PeoplePicker";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useSession } from "../../providers/SessionProvider";
import { useTheme } from "../../providers/ThemeProvider";
import type { ScreenProps } from "../../routes/routeParams";
import { resolveDirectChatId } from "../../services/chats/resolveDirectChatId";

export function NewChatScreen({ navigation }: ScreenProps<"NewChat">) {
  const { t } = useTranslation(["chats", "common"]);
  const session = useSession();
  const { colors, tones } = useTheme();
  const [openChat, isOpening] = useAsyncAction(async ({ id }: Profile) => {
    navigation.replace("Conversation", { conversationId: await resolveDirectChatId(session, id) });
  });

  return (
    <Screen
      title={t("newChat.title")}
      actions={
        isOpening && (
          <ActivityIndicator
            aria-label={t("common:states.loading")}
            color={colors.accent}
            className="mr-3"
          />
        )
      }
    >
      <SuspendedBanner className="mx-4 mb-3" />
      <PeoplePicker
        onSelect={openChat}
        header={
          <ListCard>
            <ListRow
              title={t("group.new")}
              subtitle={t("newChat.groupDescription")}
              leading={
                <IconTile icon="account-multiple-plus-outline" colors={tones.accent} size={44} />
              }
              onPress={() => navigation.replace("NewGroupChat")}
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
