import type { Application } from '@scholarship/domain';
import { isUnsynced, type Draft } from './draft';

export interface DraftEntry {
  draft: Draft;
  /** How the device's latest write of this draft went. */
  write: 'busy' | 'done' | 'failed';
  /** Set while the last exchange with the server stands failed or overdue. A refusal carries the server's words. */
  failure?: { refusal?: string };
}

/** Both records are keyed by period. */
export interface DraftsState {
  loaded: boolean;
  entries: Record<string, DraftEntry>;
  /** The drafts that turned out to be submitted, here or on another device. */
  receipts: Record<string, Application>;
}

export const noDrafts: DraftsState = { loaded: false, entries: {}, receipts: {} };

export type SaveState = 'saving' | 'onDevice' | 'onServer' | 'onServerOnly' | 'nowhere';

export function saveStateOf({ draft, write, failure }: DraftEntry): SaveState {
  if (write === 'failed') return isUnsynced(draft) ? 'nowhere' : 'onServerOnly';
  if (write === 'busy') return 'saving';
  if (!isUnsynced(draft)) return 'onServer';
  return failure ? 'onDevice' : 'saving';
}
