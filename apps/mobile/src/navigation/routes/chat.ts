export type ChatRoutes = {
  Channel: { channelId: string; messageId?: string };
  Thread: { channelId: string; parentId: string; messageId?: string };
  MessageSearch: { channelId?: string } | undefined;
};

export const chatPaths: Record<keyof ChatRoutes, string> = {
  Channel: 'channels/:channelId',
  Thread: 'channels/:channelId/threads/:parentId',
  MessageSearch: 'message-search',
};
