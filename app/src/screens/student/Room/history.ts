import type { ChatMessage, Page } from '@scholarship/domain';

/** A room's messages, newest first. `nextCursor` leads to older ones. */
export type History = Page<ChatMessage>;

export function withMessages(history: History, messages: ChatMessage[]): History {
  const byId = new Map([...history.items, ...messages].map((message) => [message.id, message]));
  return { ...history, items: [...byId.values()].sort((a, b) => b.position - a.position) };
}

export const without = (history: History, hidden: (message: ChatMessage) => boolean): History => ({
  ...history,
  items: history.items.filter((message) => !hidden(message)),
});
