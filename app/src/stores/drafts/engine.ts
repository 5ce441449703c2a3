import type { Application, FormValues } from '@scholarship/domain';
import type { StoreApi } from 'zustand';
import type { api as appApi } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { isRefusal } from '@/stores/refusal';
import {
  detached,
  hasEdits,
  isUnsynced,
  newDraft,
  saveBody,
  withAcknowledged,
  withEdits,
  withServerCopy,
  type Draft,
  type DraftSubject,
} from './draft';
import { createShelf, type DraftStorage } from './shelf';
import type { DraftsState } from './state';

const debounceMs = 1000;
const retryMs = 5000;
/** After this long without a reply, the form stops saying that it is saving and says where the draft is. */
const patienceMs = 4000;

export interface DraftEngineParts {
  userId: string;
  store: StoreApi<DraftsState>;
  storage: DraftStorage;
  api: Pick<typeof appApi, 'createApplication' | 'getApplication' | 'saveDraft' | 'submitApplication' | 'discardDraft'>;
  /** The server's time as well as this device knows it, in epoch milliseconds. */
  now(): number;
  /** The server has taken a draft that began on this device. */
  onRegistered?(): void;
  /** A draft was discarded, or became `submitted`, here or on another device. */
  onEnded?(draft: Draft, submitted?: Application): void;
}

export interface DraftEngine {
  /** Reads the device's drafts, then brings them level with the server. */
  load(): Promise<void>;
  start(subject: DraftSubject, suggestions?: FormValues): void;
  /** Takes in a copy that a screen fetched, which may be old. */
  receive(copy: Application & DraftSubject): void;
  edit(periodId: string, values: FormValues): void;
  /** Takes in a record that another browser tab stored. */
  adopt(key: string, json: string): void;
  /** Sends waiting edits without the delay. Never rejects. */
  flush(): Promise<void>;
  /** Sends what waits and fetches what changed, for every draft. Never rejects. */
  syncAll(): Promise<void>;
  submit(periodId: string): Promise<void>;
  discard(periodId: string): Promise<void>;
  stop(): void;
}

export function createDraftEngine({
  userId,
  store,
  storage,
  api,
  now,
  onRegistered,
  onEnded,
}: DraftEngineParts): DraftEngine {
  const shelf = createShelf(userId, storage, store);
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const queues = new Map<string, Promise<unknown>>();
  /** Submitted or discarded applications, which an old reply must not bring back as drafts. */
  const ended = new Set<string>();

  function change(periodId: string, update: (draft: Draft) => Draft): void {
    const draft = shelf.get(periodId);
    if (draft) shelf.put(update(draft));
  }

  /** One exchange at a time for each draft, so that its saves cannot overtake each other. */
  function inTurn(periodId: string, task: () => Promise<void>): Promise<void> {
    const turn = (queues.get(periodId) ?? Promise.resolve()).then(task, task);
    queues.set(periodId, turn);
    return turn;
  }

  function syncAfter(periodId: string, delayMs: number): void {
    clearTimeout(timers.get(periodId));
    if (shelf.get(periodId)) {
      timers.set(
        periodId,
        setTimeout(() => void sync(periodId), delayMs),
      );
    }
  }

  async function end(draft: Draft, submitted?: Application): Promise<void> {
    const { period, applicationId } = draft;
    if (applicationId) ended.add(applicationId);
    clearTimeout(timers.get(period.id));
    const removal = shelf.remove(period.id);
    onEnded?.(draft, submitted);
    await removal;
  }

  function absorb(copy: Application): void {
    const draft = shelf.get(copy.periodId);
    if (!draft) return;
    if (copy.status === 'draft') return shelf.put(withServerCopy(draft, copy));
    store.setState(({ receipts }) => ({ receipts: { ...receipts, [copy.periodId]: copy } }));
    void end({ ...draft, applicationId: copy.id }, copy);
  }

  async function register(periodId: string): Promise<void> {
    const copy = await api.createApplication({ body: { periodId } }).catch((error: unknown) => {
      const id = error instanceof ApiError && error.code === 'duplicate_application' && error.data.applicationId;
      if (!id || !shelf.get(periodId)) throw error;
      return api.getApplication({ params: { id } });
    });
    absorb(copy);
    onRegistered?.();
  }

  async function exchange(periodId: string): Promise<void> {
    const unregistered = shelf.get(periodId) && !shelf.get(periodId)?.applicationId;
    if (unregistered) await register(periodId);
    const draft = shelf.get(periodId);
    if (!draft?.applicationId) return;
    const params = { id: draft.applicationId };
    try {
      if (hasEdits(draft)) {
        const copy = await api.saveDraft({ params, body: saveBody(draft.pending) });
        change(periodId, (latest) => withAcknowledged(withServerCopy(latest, copy), draft.pending));
      } else if (!unregistered) absorb(await api.getApplication({ params }));
    } catch (error) {
      const latest = shelf.get(periodId);
      if (!latest || !isRefusal(error)) throw error;
      if (error.code === 'already_submitted') return absorb(await api.getApplication({ params }));
      if (error.status !== 404 || unregistered) throw error;
      // Discarded on another device. Unsent edits show that the student still wants it.
      if (!hasEdits(latest)) return end(latest);
      ended.add(params.id);
      shelf.put(detached(latest));
      await exchange(periodId);
    }
  }

  async function sync(periodId: string): Promise<void> {
    clearTimeout(timers.get(periodId));
    const patience = setTimeout(() => shelf.note(periodId, { failure: {} }), patienceMs);
    try {
      await inTurn(periodId, () => exchange(periodId));
      shelf.note(periodId, { failure: undefined });
    } catch (error) {
      shelf.note(periodId, { failure: { refusal: isRefusal(error) ? error.message : undefined } });
      const draft = shelf.get(periodId);
      if (draft && isUnsynced(draft) && !isRefusal(error)) syncAfter(periodId, retryMs);
    } finally {
      clearTimeout(patience);
    }
  }

  async function syncWhere(wanted: (draft: Draft) => boolean): Promise<void> {
    const drafts = Object.values(store.getState().entries).map((entry) => entry.draft);
    await Promise.all(drafts.filter(wanted).map((draft) => sync(draft.period.id)));
  }
  const syncAll = (): Promise<void> => syncWhere(() => true);

  return {
    syncAll,
    flush: () => syncWhere(isUnsynced),
    load: () => shelf.load().then(syncAll),
    start(subject, suggestions) {
      if (!shelf.get(subject.period.id)) shelf.put(newDraft(subject, suggestions));
      void sync(subject.period.id);
    },
    receive(copy) {
      if (ended.has(copy.id)) return;
      const draft = shelf.get(copy.periodId);
      if (!draft && copy.status === 'draft') {
        shelf.put(withServerCopy(newDraft(copy), copy));
        void sync(copy.periodId);
      } else if (draft?.applicationId === copy.id) absorb(copy);
    },
    edit(periodId, values) {
      change(periodId, (draft) => withEdits(draft, values, now()));
      syncAfter(periodId, debounceMs);
    },
    adopt: (key, json) => shelf.adopt(key, json).forEach((periodId) => syncAfter(periodId, retryMs)),
    // Waits for no turn: a save that hangs must not outlast the deadline, and sending its edits twice does no harm.
    async submit(periodId) {
      let draft = shelf.get(periodId);
      while (draft && isUnsynced(draft)) {
        await exchange(periodId);
        draft = shelf.get(periodId);
      }
      if (draft?.applicationId) absorb(await api.submitApplication({ params: { id: draft.applicationId } }));
    },
    discard: (periodId) =>
      inTurn(periodId, async () => {
        const draft = shelf.get(periodId);
        if (!draft) return;
        if (draft.applicationId) {
          await api.discardDraft({ params: { id: draft.applicationId } }).catch((error: unknown) => {
            if (!isRefusal(error) || error.status !== 404) throw error;
          });
        }
        await end(draft);
      }),
    stop() {
      shelf.close();
      timers.forEach(clearTimeout);
    },
  };
}
