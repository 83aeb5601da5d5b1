import type { MessageKey } from "@quadmate/common/chats/message";
import { AddChatMembersScreen } from "../screens/chats/AddChatMembersScreen";
import { ConversationInfoScreen } from "../screens/chats/ConversationInfoScreen";
import { NewChatScreen } from "../screens/chats/NewChatScreen";
import { NewGroupChatScreen } from "../screens/chats/NewGroupChatScreen";
import { ConversationScreen } from "../screens/conversation/ConversationScreen";
import { ViewOncePhotoScreen } from "../screens/conversation/ViewOncePhotoScreen";
import { VIEWER_OPTIONS } from "./mediaRoutes";
import { MODAL_OPTIONS, Stack } from "./stack";

export type ChatRouteParams = {
  Conversation: { conversationId: string };
  ConversationInfo: { conversationId: string };
  AddChatMembers: { conversationId: string };
  NewChat: undefined;
  NewGroupChat: undefined;
  ViewOncePhoto: MessageKey & { senderId: string | null; mediaUrl: string };
};

export const chatRoutes = (
  <>
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      // Without an id, a banner would replace the open conversation and its unsent voice note.
      getId={({ params }) => params.conversationId}
    />
    <Stack.Screen name="ConversationInfo" component={ConversationInfoScreen} />
    <Stack.Screen name="AddChatMembers" component={AddChatMembersScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="NewGroupChat" component={NewGroupChatScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="ViewOncePhoto" component={ViewOncePhotoScreen} options={VIEWER_OPTIONS} />
  </>
);
