import { ViewOnceViewer } from "../../components/media/ViewOnceViewer";
import { useProfile } from "../../hooks/useProfiles";
import { useSession } from "../../providers/SessionProvider";
import type { ScreenProps } from "../../routes/routeParams";

export function ViewOncePhotoScreen({ route, navigation }: ScreenProps<"ViewOncePhoto">) {
  const { conversationId, messageId, senderId, mediaUrl } = route.params;
  const { backend } = useSession();
  const { displayName } = useProfile(senderId);

  return (
    <ViewOnceViewer
      mediaUrl={mediaUrl}
      senderName={displayName}
      recordOpening={() => backend.callApi("openViewOncePhoto", { conversationId, messageId })}
      onClose={() => navigation.goBack()}
    />
  );
}
