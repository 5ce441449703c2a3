import type { ChatMessage, RefusalReply } from '@scholarship/domain';
import { useEffect, useState } from 'react';
import { toast } from '@/components/ui/overlays';
import { useAction, type Action } from '@/hooks/useAction';
import { api } from '@/services/api';
import { socket } from '@/services/socket';
import { withMessages, without, type History } from './history';

export interface RoomState {
  history: History | undefined;
  /** Why the server refused to open the room. */
  error: RefusalReply | undefined;
  join: () => void;
  loadEarlier: Action<[], void>;
  /** Hides messages at once. If the request behind it fails, the room says so and brings them back. */
  hide: (hidden: (message: ChatMessage) => boolean, request: Promise<unknown>, confirmation: string) => void;
}

const sendJoin = (roomId: string): void => void socket.send({ type: 'join', roomId, clientId: `join-${roomId}` });

/** Each join starts again from the newest page and older pages follow its cursor, so a reconnection leaves no gap. */
export function useRoom(roomId: string): RoomState {
  const [history, setHistory] = useState<History>();
  const [error, setError] = useState<RefusalReply>();

  useEffect(() => {
    // A message can overtake the reply to a join.
    let sinceJoin: ChatMessage[] = [];
    const join = (): void => {
      sinceJoin = [];
      sendJoin(roomId);
    };
    const stopFrames = socket.subscribe((frame) => {
      if (frame.type === 'joined' && frame.roomId === roomId) {
        setHistory(withMessages({ items: sinceJoin, nextCursor: frame.nextCursor }, frame.messages));
        setError(undefined);
      } else if (frame.type === 'message' && frame.message.roomId === roomId) {
        sinceJoin = [...sinceJoin, frame.message];
        setHistory((held) => held && withMessages(held, [frame.message]));
      } else if (frame.type === 'removed') {
        sinceJoin = sinceJoin.filter((message) => message.id !== frame.messageId);
        setHistory((held) => held && without(held, (message) => message.id === frame.messageId));
      } else if (frame.type === 'error' && frame.clientId === `join-${roomId}`) {
        setHistory(undefined);
        setError(frame);
      } else if (frame.type === 'chatChanged') {
        join();
      }
    });
    const stopOpen = socket.onOpen(join);
    join();
    return () => {
      stopFrames();
      stopOpen();
    };
  }, [roomId]);

  const loadEarlier = useAction(async () => {
    const cursor = history?.nextCursor;
    if (!cursor) return;
    const { items, nextCursor } = await api.listMessages({ params: { id: roomId }, query: { cursor } });
    setHistory((held) => (held?.nextCursor === cursor ? withMessages({ ...held, nextCursor }, items) : held));
  });

  const hide: RoomState['hide'] = (hidden, request, confirmation) => {
    setHistory((held) => held && without(held, hidden));
    request.then(
      () => toast(confirmation),
      ({ message }: Error) => {
        toast(message, 'danger');
        sendJoin(roomId);
      },
    );
  };

  return {
    history,
    error,
    join: () => sendJoin(roomId),
    loadEarlier,
    hide,
  };
}
