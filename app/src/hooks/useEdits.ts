import { useState } from 'react';

export interface Edits<Values> {
  values: Values;
  /** The fields that differ from what is saved. */
  changed: Partial<Values>;
  dirty: boolean;
  set: <Key extends keyof Values>(key: Key) => (value: Values[Key]) => void;
  /** Drops the given edits, except where the field was typed in again since. */
  forget: (sent: Partial<Values>) => void;
}

const keep = <Values>(edits: Partial<Values>, unlike: Partial<Values>): Partial<Values> =>
  Object.fromEntries(
    Object.entries(edits).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(unlike[key as keyof Values]),
    ),
  ) as Partial<Values>;

/** Edits laid over saved values, so that a refresh brings a colleague's changes without touching what was typed. */
export function useEdits<Values extends object>(saved: Values): Edits<Values> {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const changed = keep(edits, saved);
  return {
    values: { ...saved, ...edits },
    changed,
    dirty: Object.keys(changed).length > 0,
    set: (key) => (value) => setEdits((earlier) => ({ ...earlier, [key]: value })),
    forget: (sent) => setEdits((earlier) => keep(earlier, sent)),
  };
}
