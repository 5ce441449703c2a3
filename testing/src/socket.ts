import { once } from 'node:events';
import { socketPath, type ClientFrame, type ServerFrame } from '@scholarship/domain';
import { WebSocket } from 'ws';
import { eventually } from './eventually';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface TestSocket {
  raw: WebSocket;
  /** Received and not yet taken by `next`. */
  frames: ServerFrame[];
  send: (frame: ClientFrame) => void;
  /** Takes the oldest frame of that type, waiting for one if need be. */
  next: <Type extends ServerFrame['type']>(type: Type) => Promise<FrameOf<Type>>;
  closed: Promise<number>;
}

export const socketUrl = (url: string): string => url.replace(/^http/, 'ws') + socketPath;

export async function openSocket(url: string, token: string): Promise<TestSocket> {
  const raw = new WebSocket(socketUrl(url), { headers: { Authorization: `Bearer ${token}` } });
  const frames: ServerFrame[] = [];
  raw.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => raw.on('close', resolve));
  await once(raw, 'open');
  return {
    raw,
    frames,
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    next: async <Type>(type: Type) => {
      const frame = await eventually(`a ${type} frame`, () => frames.find((each) => each.type === type));
      frames.splice(frames.indexOf(frame), 1);
      return frame as FrameOf<Type>;
    },
  };
}
