export type ChatRouteParams = {
  Conversation: { conversationId: string };
};

export const chatRoutes = <></>;
