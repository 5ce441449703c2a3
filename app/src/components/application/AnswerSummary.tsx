import {
  describeAnswer,
  enrollmentStep,
  fieldLabels,
  flattenForm,
  formSteps,
  type FieldKey,
  type FormContent,
  type FormStep,
} from '@scholarship/domain';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';

export interface Answer {
  step: number;
  field: string;
  label: string;
  value: string;
  /** Required, and not given. */
  missing?: boolean;
}

interface AnswerSummaryProps {
  form: Partial<FormContent>;
  renewal?: boolean;
  /** Draws an answer that can be changed. With it, the optional statement is listed even when it is empty. */
  row?: (answer: Answer) => ReactElement;
}

const optionalField = 'answers.statement';
const answerSteps = formSteps.filter((step) => step.fields.length > 0);

export function AnswerSummary({ form, renewal, row }: AnswerSummaryProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const language = useLanguage();
  const values = flattenForm(form);

  const describe = (field: FieldKey): string =>
    field === 'enrollmentConfirmed'
      ? common(values[field] ? 'yes' : 'no')
      : describeAnswer(field, values, language, serverNow());

  function answersOf({ number: step, fields }: FormStep): Answer[] {
    const asked: FieldKey[] = renewal && step === enrollmentStep ? [...fields, 'enrollmentConfirmed'] : fields;
    return asked
      .filter((field) => row || field !== optionalField || describe(field))
      .map((field) => ({
        step,
        field,
        label: fieldLabels[field][language],
        value: describe(field) || t('notAnswered'),
        missing: !describe(field) && field !== optionalField,
      }));
  }

  return (
    <>
      {answerSteps.map((step) => (
        <Card key={step.number} title={step.title[language]}>
          {answersOf(step).map((answer) => (
            <Fragment key={answer.field}>
              {row?.(answer) ?? <Fact label={answer.label} value={answer.value} />}
            </Fragment>
          ))}
        </Card>
      ))}
    </>
  );
}
