import {
  addDays,
  fieldLabels,
  fieldOptions,
  istanbulDay,
  lacksGpa,
  mayLackGpa,
  type FieldKey,
  type Language,
} from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { ChoiceChips, MultiChips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { useDraftValues } from '@/stores/drafts';
import { useAnswer, useAnswerError, useFormScope, useTargetFocus } from './context';
import { inputs, returnKey, type TextKey } from './inputs';
import { TextQuestion } from './TextQuestion';
import { UniversityQuestion } from './UniversityQuestion';

const typicalAgeDays = 20 * 365;

const optionsOf = (field: FieldKey, language: Language): { value: string; label: string }[] =>
  (fieldOptions[field] ?? []).map(({ value, label }) => ({ value, label: label[language] }));

function Choice({ field }: { field: TextKey }): ReactElement {
  const language = useLanguage();
  const [value, setValue] = useAnswer(field);
  const error = useAnswerError(field);
  return (
    <ChoiceChips
      label={fieldLabels[field][language]}
      options={optionsOf(field, language)}
      value={value}
      onChange={setValue}
      error={error}
      quiet
    />
  );
}

function OtherAid(): ReactElement {
  const field = 'answers.otherAid';
  const t = useFormText();
  const language = useLanguage();
  const [values = [], setValues] = useAnswer(field);
  const error = useAnswerError(field);
  return (
    <MultiChips
      label={fieldLabels[field][language]}
      options={optionsOf(field, language)}
      values={values}
      onChange={setValues}
      hint={t('hintAid')}
      error={error}
    />
  );
}

function BirthDate({ onNext }: { onNext?: () => void }): ReactElement {
  const field = 'answers.birthDate';
  const language = useLanguage();
  const [value = '', setValue] = useAnswer(field);
  const [left, setLeft] = useState(value !== '');
  const error = useAnswerError(field, left);
  const input = useTargetFocus(field);
  const today = istanbulDay(serverNow());
  return (
    <DateField
      ref={input}
      autoComplete={inputs[field]?.autoComplete}
      {...returnKey(onNext)}
      label={fieldLabels[field][language]}
      value={value}
      onChange={(typed) => {
        setValue(typed);
        setLeft(false);
      }}
      onBlur={() => setLeft(true)}
      error={error}
      quiet={!left || !value}
      max={today}
      startAt={addDays(today, -typicalAgeDays)}
    />
  );
}

function Gpa(): ReactElement {
  const language = useLanguage();
  const { periodId } = useFormScope();
  const [, setNoGpa] = useAnswer('answers.noGpaYet');
  const optional = useDraftValues(periodId, (values) => mayLackGpa(values['answers.classYear']));
  const lacking = useDraftValues(periodId, lacksGpa);
  return (
    <>
      {optional && <Checkbox label={fieldLabels['answers.noGpaYet'][language]} checked={lacking} onChange={setNoGpa} />}
      {!lacking && <TextQuestion field="answers.gpa" />}
    </>
  );
}

export function Question({ field, onNext }: { field: FieldKey; onNext?: () => void }): ReactElement {
  switch (field) {
    case 'answers.birthDate':
      return <BirthDate onNext={onNext} />;
    case 'answers.university':
      return <UniversityQuestion onNext={onNext} />;
    case 'answers.gpa':
      return <Gpa />;
    case 'answers.otherAid':
      return <OtherAid />;
    default:
      return fieldOptions[field] ? (
        <Choice field={field as TextKey} />
      ) : (
        <TextQuestion field={field as TextKey} onNext={onNext} />
      );
  }
}
