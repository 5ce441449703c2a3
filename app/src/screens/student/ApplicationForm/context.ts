import { type FieldKey, type FormProblem, type FormValues } from '@scholarship/domain';
import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { drafts, useDraftValues } from '@/stores/drafts';
import { recheckField } from './problems';

/** A field, a slot or a box, and the step that holds it. */
export type Place = Pick<FormProblem, 'step' | 'field'>;

/** Where the student was last sent: to a field, or to the top of the step. A new object sends them again. */
export interface Target {
  field?: string;
  /** Scrolls there visibly, which suits a move within the step. */
  animated?: boolean;
}

/** Holds no answers: each question reads its own from the store, so a keystroke renders that question alone. */
export interface FormScope {
  periodId: string;
  /** Whether this step shows its errors, also for questions that were never touched. */
  flagged: boolean;
  target: Target;
  reveal(view: View, animated: boolean): void;
}

export const FormContext = createContext<FormScope | null>(null);

export function useFormScope(): FormScope {
  const scope = useContext(FormContext);
  if (!scope) throw new Error('A question must be inside the application form.');
  return scope;
}

/** A ref for the question's input, which takes the focus when the question becomes the target. */
export function useTargetFocus(key: FieldKey): RefObject<TextInput | null> {
  const { target } = useFormScope();
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (target.field === key) input.current?.focus();
  }, [target, key]);
  return input;
}

export function useAnswer<Key extends FieldKey>(key: Key): [FormValues[Key], (value: FormValues[Key]) => void] {
  const { periodId } = useFormScope();
  return [useDraftValues(periodId, (values) => values[key]), (value) => drafts().edit(periodId, { [key]: value })];
}

export function useAnswerError(key: FieldKey, left = false): string | undefined {
  const { periodId, flagged } = useFormScope();
  const language = useLanguage();
  return useDraftValues(periodId, (values) => {
    if (!flagged && !(left && values[key])) return undefined;
    const checked = recheckField(key, values, serverNow());
    return checked.ok ? undefined : checked.text[language];
  });
}
