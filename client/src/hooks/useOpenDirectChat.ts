import { useNavigation } from "@react-navigation/native";
import { useSession } from "../providers/SessionProvider";
import { resolveDirectChatId } from "../services/chats/resolveDirectChatId";
import { useAsyncAction } from "./useAsyncAction";

/** Returns a function that opens the DM with a user. It shows a failure as a toast and never rejects. */
export function useOpenDirectChat(): (userId: string) => Promise<void> {
  const navigation = useNavigation();
  const session = useSession();
  const [openDirectChat] = useAsyncAction(async (userId: string) => {
    const conversationId = await resolveDirectChatId(session, userId);
    navigation.navigate("Conversation", { conversationId }, { pop: true });
  });
  return openDirectChat;
}
