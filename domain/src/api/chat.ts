import * as z from 'zod';
import { accept, reject, type Checked } from '../checked';
import { parseEmail } from '../identity';
import { tidyLine } from '../text';
import { fields, pageQuery, parsed } from './fields';
import type { Notice } from './notices';
import { route, type Page } from './route';

export function parseEduEmail(typed: string): Checked<string> {
  const email = parseEmail(typed);
  if (!email.ok || email.value.endsWith('.edu.tr')) return email;
  return reject({
    tr: 'Üniversitenizin verdiği, .edu.tr ile biten adresi yazın.',
    en: 'Use your university address, which ends in .edu.tr.',
  });
}

function parseNickname(typed: string): Checked<string> {
  const nickname = tidyLine(typed);
  if (nickname.length >= 2 && nickname.length <= 30) return accept(nickname);
  return reject({
    tr: '2 ile 30 karakter arasında bir takma ad seçin.',
    en: 'Choose a nickname of 2 to 30 characters.',
  });
}

export const reportReasons = ['harassment', 'spam', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];
export const reportStates = ['open', 'dismissed', 'actioned'] as const;
export type ReportState = (typeof reportStates)[number];
/** Suspending the author also removes the reported message. */
export const reportActions = ['dismiss', 'remove', 'suspend'] as const;
export type ReportAction = (typeof reportActions)[number];

export interface ChatMember {
  userId: string;
  nickname: string;
  eduEmail: string;
  universityDomain: string;
  verifiedAt: string;
  suspended: boolean;
}

export interface SentCode {
  eduEmail: string;
  expiresAt: string;
  resendAt: string;
}

export interface Membership {
  member: ChatMember | null;
  /** A code still waiting to be typed, so that a student who left for their mailbox comes back to it. */
  pending: SentCode | null;
}

export interface ChatMessage {
  id: string;
  roomId: string;
  /** Rises within a room in the order of commit. Hidden messages leave gaps. */
  position: number;
  authorId: string;
  authorName: string;
  text: string;
  sentAt: string;
}

export interface Room {
  id: string;
  kind: 'general' | 'university';
  universityDomain: string | null;
  /** The university's name, or its domain when unknown. Null for General. */
  universityName: string | null;
  lastMessage: ChatMessage | null;
}

export interface Block {
  blockerId: string;
  blockedId: string;
  blockedName: string;
  createdAt: string;
}

export interface Report {
  id: string;
  messageId: string;
  roomId: string;
  reporterId: string;
  reason: ReportReason;
  state: ReportState;
  createdAt: string;
}

export interface ReportInContext extends Report {
  /** Null for General. */
  universityName: string | null;
  message: ChatMessage;
  /** The reported message with up to three on each side, oldest first. */
  context: ChatMessage[];
}

const newReport = z.object({ messageId: fields.id, reason: z.enum(reportReasons) });
const newBlock = z.object({ userId: fields.id });

export const chatRoutes = {
  // Students. Rooms, reporting and blocking answer 403 `not_member` or `suspended`.
  getMembership: route<Membership>()('GET', '/chat/membership'),
  leaveChat: route()('DELETE', '/chat/membership'),
  /** 429 within a minute of the last code. */
  startVerification: route<SentCode>()('POST', '/chat/verify/start', {
    body: z.object({ eduEmail: parsed(parseEduEmail) }),
  }),
  /** 409 `address_taken` when another account holds the address. */
  confirmVerification: route<ChatMember>()('POST', '/chat/verify/confirm', {
    body: z.object({ code: fields.code, nickname: parsed(parseNickname) }),
  }),
  listRooms: route<Page<Room>>()('GET', '/chat/rooms'),
  /** Pages go back in time; within a page the oldest message is first. */
  listMessages: route<Page<ChatMessage>>()('GET', '/chat/rooms/:id/messages', { query: pageQuery }),
  createReport: route<Report>()('POST', '/reports', { body: newReport }),
  listBlocks: route<Page<Block>>()('GET', '/blocks', { query: pageQuery }),
  createBlock: route<Block>()('POST', '/blocks', { body: newBlock }),
  /** `id` is the blocked user's. */
  deleteBlock: route()('DELETE', '/blocks/:id'),

  // Moderators.
  /** Open reports, oldest first. */
  listReports: route<Page<ReportInContext>>()('GET', '/reports', { query: pageQuery }),
  /** 409 `report_closed` when another moderator was first. */
  resolveReport: route<Report>()('PATCH', '/reports/:id', { body: z.object({ action: z.enum(reportActions) }) }),
};

export const socketPath = '/chat';
export const socketProtocol = 'chat.v1';
/** The close code of a socket whose session has ended. A refused handshake is a plain 401. */
export const sessionEndedCloseCode = 4401;

/** The client's own name for a frame, echoed in its answer. A message sent again under it is stored once. */
const clientId = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .optional();

export const clientFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), roomId: fields.id, clientId }),
  z.object({ type: z.literal('message'), roomId: fields.id, text: fields.chatText, clientId }),
  newReport.extend({ type: z.literal('report'), clientId }),
  newBlock.extend({ type: z.literal('block'), clientId }),
  z.object({ type: z.literal('ping'), clientId }),
]);
export type ClientFrame = z.input<typeof clientFrame>;

export type ServerFrame =
  /** The newest page, oldest first. It replaces what the client held; `nextCursor` leads on through `listMessages`. */
  | { type: 'joined'; roomId: string; messages: ChatMessage[]; nextCursor: string | null; clientId?: string }
  /** `clientId` is present only for the author. */
  | { type: 'message'; message: ChatMessage; clientId?: string }
  | { type: 'reported'; messageId: string; clientId?: string }
  | { type: 'blocked'; userId: string; clientId?: string }
  /** A moderator removed the message, or this member reported it. */
  | { type: 'removed'; roomId: string; messageId: string }
  /** Blocks or membership changed: read the membership and rooms again, and join again. */
  | { type: 'chatChanged' }
  | { type: 'notice'; notice: Notice }
  | { type: 'pong'; clientId?: string }
  | { type: 'error'; code: string; message: string; clientId?: string };
