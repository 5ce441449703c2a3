import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand';
import { withEditsOf, type Draft } from './draft';
import type { DraftEntry, DraftsState } from './state';

export type DraftStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'>;

export interface Shelf {
  load(): Promise<void>;
  get(periodId: string): Draft | undefined;
  put(draft: Draft): void;
  note(periodId: string, change: Partial<DraftEntry>): void;
  /** Takes in what another tab stored, so that the next write from here keeps it. Gives the periods that changed. */
  adopt(key: string, json: string): string[];
  remove(periodId: string): Promise<void>;
  /** From here on the shelf is empty and takes nothing, so that late replies cannot reach the next user. */
  close(): void;
}

const prefixOf = (userId: string): string => `draft/${userId}/`;

const keysOf = async (storage: DraftStorage, userId: string): Promise<string[]> =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

export async function wipeShelf(storage: DraftStorage, userId: string): Promise<void> {
  await storage.multiRemove(await keysOf(storage, userId));
}

function readEntry(json: string | null): [string, DraftEntry][] {
  try {
    const draft = JSON.parse(json ?? '') as Draft;
    return [[draft.period.id, { draft, write: 'done' }]];
  } catch {
    // One damaged record must not hide the others; the server's copy replaces it.
    return [];
  }
}

/** One user's drafts on this device: in the store for the screens, and under one storage key each. */
export function createShelf(userId: string, storage: DraftStorage, store: StoreApi<DraftsState>): Shelf {
  let closed = false;
  const entryOf = (periodId: string): DraftEntry | undefined =>
    closed ? undefined : store.getState().entries[periodId];
  const setEntry = (periodId: string, entry: DraftEntry): void =>
    store.setState(({ entries }) => ({ entries: { ...entries, [periodId]: entry } }));

  function note(periodId: string, change: Partial<DraftEntry>): void {
    const entry = entryOf(periodId);
    if (entry) setEntry(periodId, { ...entry, ...change });
  }

  return {
    note,
    get: (periodId) => entryOf(periodId)?.draft,
    adopt(key, json) {
      if (closed || !key.startsWith(prefixOf(userId))) return [];
      return readEntry(json).flatMap(([periodId, theirs]) => {
        const mine = entryOf(periodId);
        const draft = mine ? withEditsOf(mine.draft, theirs.draft) : theirs.draft;
        if (draft === mine?.draft) return [];
        setEntry(periodId, { ...mine, draft, write: 'done' });
        return [periodId];
      });
    },
    async load() {
      const rows = await keysOf(storage, userId)
        .then((keys) => storage.multiGet(keys))
        .catch(() => []);
      const entries = Object.fromEntries(rows.flatMap(([, json]) => readEntry(json)));
      if (!closed) store.setState({ loaded: true, entries });
    },
    put(draft) {
      if (closed) return;
      const periodId = draft.period.id;
      const entry = entryOf(periodId);
      setEntry(periodId, { ...entry, draft, write: entry?.write === 'failed' ? 'failed' : 'busy' });
      const settle = (write: DraftEntry['write']) => (): void => {
        if (entryOf(periodId)?.draft === draft) note(periodId, { write });
      };
      storage.setItem(prefixOf(userId) + periodId, JSON.stringify(draft)).then(settle('done'), settle('failed'));
    },
    async remove(periodId) {
      if (closed) return;
      store.setState(({ entries: { [periodId]: _removed, ...entries } }) => ({ entries }));
      // A record that stays behind is dropped at the next start, when the server says what became of it.
      await storage.multiRemove([prefixOf(userId) + periodId]).catch(() => undefined);
    },
    close() {
      closed = true;
    },
  };
}
