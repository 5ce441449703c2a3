import { fieldLabels, limits } from '@scholarship/domain';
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
  const { hint, ...props } = inputs[field] ?? {};

  return (
    <Field
      ref={input}
      label={fieldLabels[field][language]}
      value={value}
      hint={hint && t(hint)}
      error={error}
      maxLength={limits.shortText}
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
