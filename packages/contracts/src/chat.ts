export interface ChatServerEvents {
  'read:update': { channelId: string };
}

export interface ChatClientEvents {
  'message:send': { send: { id: string; channelId: string; body: string }; reply: { id: string } };
}
