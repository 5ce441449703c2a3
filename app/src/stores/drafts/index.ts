import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FormValues } from '@scholarship/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api } from '@/services/api';
import { serverNow } from '@/services/clock';
import { onReconnect } from '@/services/connection';
import { onStoredElsewhere } from '@/services/otherTabs';
import { invalidate } from '@/stores/cache';
import { onSignOut, useSession } from '@/stores/session';
import { dropUploads } from '@/stores/uploads';
import { isUnsynced, valuesOf, type DraftSubject } from './draft';
import { createDraftEngine, type DraftEngine } from './engine';
import { showEnding } from './ending';
import { wipeShelf } from './shelf';
import { noDrafts, type DraftEntry, type DraftsState } from './state';

export const useDraftsState = create<DraftsState>(() => noDrafts);

let engine: DraftEngine | undefined;

/** The signed-in student's engine. It exists once the state says `loaded`. */
export function drafts(): DraftEngine {
  if (!engine) throw new Error('Drafts are not loaded yet.');
  return engine;
}

/** Mounted while a student is signed in, so that drafts sync whichever screen is open. */
export function DraftSync(): null {
  const userId = useSession((session) => session.user?.id);
  useEffect(() => {
    if (!userId) return undefined;
    const own = createDraftEngine({
      userId,
      api,
      store: useDraftsState,
      storage: AsyncStorage,
      now: () => serverNow().getTime(),
      onRegistered: () => invalidate('listApplications'),
      onEnded(draft, submitted) {
        if (draft.applicationId) dropUploads(draft.applicationId);
        showEnding(draft, submitted);
      },
    });
    engine = own;
    void own.load();
    const stopReconnect = onReconnect(() => void own.syncAll());
    const stopOtherTabs = onStoredElsewhere(own.adopt);
    const appState = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' ? own.syncAll() : own.flush()),
    );
    return () => {
      stopReconnect();
      stopOtherTabs();
      appState.remove();
      own.stop();
      useDraftsState.setState(noDrafts);
    };
  }, [userId]);
  return null;
}

onSignOut({
  hasUnsyncedWork: () => Object.values(useDraftsState.getState().entries).some(({ draft }) => isUnsynced(draft)),
  wipe(userId) {
    engine?.stop();
    return wipeShelf(AsyncStorage, userId);
  },
});

const noValues: FormValues = {};
const valuesIn = (entry: DraftEntry | undefined): FormValues => (entry ? valuesOf(entry.draft) : noValues);

export const useDraft = <T>(periodId: string, select: (entry: DraftEntry | undefined) => T): T =>
  useDraftsState((state) => select(state.entries[periodId]));

export const useDraftValues = <T>(periodId: string, select: (values: FormValues) => T): T =>
  useDraft(periodId, (entry) => select(valuesIn(entry)));

export const readDraftValues = (periodId: string): FormValues => valuesIn(useDraftsState.getState().entries[periodId]);

export interface DeviceDraft extends DraftSubject {
  periodId: string;
  values: FormValues;
}

/**
 * The drafts that were started or opened on this device, also those that the server has not heard of.
 * A screen under the form does not follow them, or every keystroke would render it again.
 */
export function useDrafts(): DeviceDraft[] {
  const focused = useIsFocused();
  const live = useDraftsState((state) => (focused ? state.entries : undefined));
  const [entries, setEntries] = useState(() => useDraftsState.getState().entries);
  if (live && live !== entries) setEntries(live);
  return useMemo(
    () =>
      Object.values(entries).map(({ draft }) => ({
        periodId: draft.period.id,
        period: draft.period,
        foundation: draft.foundation,
        values: valuesOf(draft),
      })),
    [entries],
  );
}
