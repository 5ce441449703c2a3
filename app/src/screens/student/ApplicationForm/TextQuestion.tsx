import { fieldLabels, formatNumber, limits } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { useAnswer, useAnswerError, useTargetFocus } from './context';
import { inputs, returnKey, type TextKey } from './inputs';

export interface TextQuestionProps {
  field: TextKey;
  /** Where the keyboard's return key leads. Without it the key closes the keyboard. */
  onNext?: () => void;
  onType?: () => void;
}

export function TextQuestion({ field, onNext, onType }: TextQuestionProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const input = useTargetFocus(field);
  const [value = '', setValue] = useAnswer(field);
  const [left, setLeft] = useState(value !== '');
  const error = useAnswerError(field, left);
  const { hint, maxLength = limits.shortText, ...props } = inputs[field] ?? {};
  // The input takes no more, and may just have cut off what was pasted.
  const full = value.length >= maxLength;

  return (
    <Field
      ref={input}
      label={fieldLabels[field][language]}
      value={value}
      hint={full ? t('full', { most: formatNumber(maxLength, language) }) : hint && t(hint)}
      error={error}
      quiet={!left || !value}
      maxLength={maxLength}
      onChangeText={(typed) => {
        setValue(typed);
        setLeft(false);
        onType?.();
      }}
      onBlur={() => setLeft(true)}
      {...(!props.multiline && returnKey(onNext))}
      {...props}
    />
  );
}
