import { limits, type FieldKey, type TextAnswerName } from '@scholarship/domain';
import { Platform, type TextInputProps } from 'react-native';
import type { useFormText } from '@/i18n/form';

export type TextKey = `answers.${TextAnswerName}` | Extract<FieldKey, `contactPerson.${string}`>;

interface Input extends TextInputProps {
  hint?: Parameters<typeof useFormText.t>[0];
  suffix?: string;
  optional?: boolean;
}

const words: Input = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' };
const digits: Input = { inputMode: 'numeric', autoComplete: 'off' };
const income: Input = { inputMode: 'decimal', autoComplete: 'off', suffix: '₺', hint: 'hintZero' };
const phone: Input = { inputMode: 'tel', placeholder: '05XX XXX XX XX' };

/** The keyboard, autofill and hint of each typed answer. Only the student's own details may be autofilled. */
export const inputs: Partial<Record<FieldKey, Input>> = {
  'answers.fullName': { ...words, autoComplete: 'name', hint: 'hintName' },
  'answers.nationalId': { ...digits, hint: 'hintNationalId' },
  'answers.birthDate': { autoComplete: Platform.OS === 'web' ? ('bday' as Input['autoComplete']) : 'birthdate-full' },
  'answers.phone': { ...phone, autoComplete: 'tel' },
  'answers.university': { ...words, hint: 'hintUniversity' },
  'answers.faculty': words,
  'answers.gpa': { inputMode: 'decimal', autoComplete: 'off', hint: 'hintGpa' },
  'answers.motherIncome': income,
  'answers.fatherIncome': income,
  'answers.otherIncome': income,
  'answers.householdSize': { ...digits, hint: 'hintHousehold' },
  'answers.siblingsStudying': { ...digits, hint: 'hintZero' },
  'answers.statement': { multiline: true, optional: true, maxLength: limits.longText, hint: 'hintStatement' },
  'contactPerson.name': words,
  'contactPerson.relation': { autoComplete: 'off', hint: 'hintRelation' },
  'contactPerson.phone': { ...phone, autoComplete: 'off' },
};

export const returnKey = (
  onNext: (() => void) | undefined,
): Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'> =>
  onNext ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext } : { enterKeyHint: 'done' };
