export type ChatParams = {
  Chat: { threadId: string };
};
