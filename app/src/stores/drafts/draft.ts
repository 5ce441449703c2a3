import {
  epochMs,
  flattenForm,
  nestForm,
  type Application,
  type FieldKey,
  type FieldValue,
  type FormValues,
  type FoundationSummary,
  type Period,
  type RouteInput,
} from '@scholarship/domain';

/** A field's value, and when it was entered by the server's clock. */
export interface Edit {
  value: FieldValue;
  stamp: number;
}
export type Edits = Partial<Record<FieldKey, Edit>>;

export interface DraftSubject {
  period: Period;
  foundation: FoundationSummary;
}

/** What the device keeps of a draft: the server's last known copy, and the edits that it has not acknowledged. */
export interface Draft extends DraftSubject {
  /** Absent until the server knows of the draft. */
  applicationId?: string;
  saved: Edits;
  pending: Edits;
}

const entriesOf = (edits: Edits): [FieldKey, Edit][] => Object.entries(edits) as [FieldKey, Edit][];
const toValues = (edits: Edits): FormValues =>
  Object.fromEntries(entriesOf(edits).map(([key, edit]) => [key, edit.value]));

function stamped(values: FormValues, stampOf: (key: FieldKey) => number): Edits {
  const entries = Object.entries(values) as [FieldKey, FieldValue][];
  return Object.fromEntries(entries.map(([key, value]) => [key, { value, stamp: stampOf(key) }]));
}

const valuesByDraft = new WeakMap<Draft, FormValues>();

/** The same object for the same draft, so that it can serve as a store selector. */
export function valuesOf(draft: Draft): FormValues {
  const values = valuesByDraft.get(draft) ?? toValues({ ...draft.saved, ...draft.pending });
  valuesByDraft.set(draft, values);
  return values;
}

export const hasEdits = (draft: Draft): boolean => Object.keys(draft.pending).length > 0;
export const isUnsynced = (draft: Draft): boolean => hasEdits(draft) || !draft.applicationId;

/** Suggestions carry the oldest stamp, so that they yield to anything typed on another device. */
export const newDraft = ({ period, foundation }: DraftSubject, suggestions: FormValues = {}): Draft => ({
  period,
  foundation,
  saved: {},
  pending: stamped(suggestions, () => 0),
});

const stampAfter = (edit: Edit | undefined): number => (edit?.stamp ?? 0) + 1;

/** An edit always outranks the value that it replaced on screen, however slow this device's clock is. */
export function withEdits(draft: Draft, values: FormValues, now: number): Draft {
  const edits = stamped(values, (key) => Math.max(now, stampAfter(draft.saved[key]), stampAfter(draft.pending[key])));
  return { ...draft, pending: { ...draft.pending, ...edits } };
}

/** Takes in the server's copy field by field, so that a late or cached reply undoes nothing. */
export function withServerCopy(draft: Draft, copy: Application & Partial<DraftSubject>): Draft {
  const saved = { ...draft.saved };
  for (const [key, edit] of entriesOf(stamped(flattenForm(copy), (key) => epochMs(copy.fieldUpdatedAt[key] ?? 0)))) {
    if (edit.stamp >= (saved[key]?.stamp ?? 0)) saved[key] = edit;
  }
  const { period = draft.period, foundation = draft.foundation } = copy;
  return { ...draft, applicationId: copy.id, period, foundation, saved };
}

/** Adds the unsent edits of another copy on this device, where they are the later ones. */
export function withEditsOf(draft: Draft, other: Draft): Draft {
  const later = entriesOf(other.pending).filter(
    ([key, edit]) => edit.stamp > ((draft.pending[key] ?? draft.saved[key])?.stamp ?? -1),
  );
  return later.length ? { ...draft, pending: { ...draft.pending, ...Object.fromEntries(later) } } : draft;
}

/** A field that was edited again while its save travelled stays pending. */
export function withAcknowledged(draft: Draft, sent: Edits): Draft {
  return {
    ...draft,
    pending: Object.fromEntries(entriesOf(draft.pending).filter(([key, edit]) => edit !== sent[key])),
  };
}

/** For a draft that was discarded elsewhere while this device held edits: all of it must be sent anew. */
export const detached = ({ period, foundation, saved, pending }: Draft): Draft => ({
  period,
  foundation,
  saved: {},
  pending: { ...saved, ...pending },
});

export function saveBody(edits: Edits): RouteInput<'saveDraft'>['body'] {
  const entries = entriesOf(edits);
  const iso = (stamp: number): string => new Date(stamp).toISOString();
  return {
    ...nestForm(toValues(edits)),
    updatedAt: iso(Math.max(...entries.map(([, edit]) => edit.stamp))),
    fieldUpdatedAt: Object.fromEntries(entries.map(([key, edit]) => [key, iso(edit.stamp)])),
  };
}
