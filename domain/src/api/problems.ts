import type { z } from 'zod';
import type { Language, Wording } from '../language';
import { messages, tooLong } from '../messages';
import type { Problem } from './route';

/** What is wrong with one field, before a language is chosen. */
export interface FieldFault {
  field: string;
  text: Wording;
}

function wordingOf(issue: z.core.$ZodIssue): Wording {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.text as Wording | undefined) ?? messages.invalid;
    case 'too_big':
      if (issue.origin === 'string') return tooLong(Number(issue.maximum));
      return { tr: `En çok ${issue.maximum} olabilir.`, en: `The limit is ${issue.maximum}.` };
    case 'too_small':
      if (issue.origin === 'string') return messages.required;
      return { tr: `En az ${issue.minimum} olmalı.`, en: `It must be at least ${issue.minimum}.` };
    case 'invalid_value':
      return messages.choose;
    case 'invalid_type':
      return { tr: 'Bu alan eksik ya da yanlış türde.', en: 'This field is missing or of the wrong type.' };
    default:
      return messages.invalid;
  }
}

export const faultsOf = (error: z.ZodError): FieldFault[] =>
  error.issues.slice(0, 50).map((issue) => ({ field: issue.path.join('.'), text: wordingOf(issue) }));

export const toProblems = (faults: FieldFault[], language: Language): Problem[] =>
  faults.map(({ field, text }) => ({ field, message: text[language] }));
