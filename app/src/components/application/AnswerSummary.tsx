import {
  describeAnswer,
  enrollmentStep,
  fieldLabels,
  flattenForm,
  formSteps,
  type FormContent,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { useCommonText } from '@/i18n/common';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { serverNow } from '@/services/clock';
import { ChangeLink } from './ChangeLink';

interface AnswerSummaryProps {
  form: Partial<FormContent>;
  renewal?: boolean;
  /** Gives each step a Change link. */
  onChange?: (step: number) => void;
}

const answerSteps = formSteps.filter((step) => step.fields.length > 0);

export function AnswerSummary({ form, renewal, onChange }: AnswerSummaryProps): ReactElement {
  const t = useFormText();
  const common = useCommonText();
  const language = useLanguage();
  const values = flattenForm(form);
  return (
    <>
      {answerSteps.map(({ number, title, fields }) => (
        <Card
          key={number}
          title={title[language]}
          action={onChange && <ChangeLink title={title[language]} onPress={() => onChange(number)} />}
        >
          {fields.map((key) => {
            const answer = describeAnswer(key, values, language, serverNow());
            if (!answer && key === 'answers.statement') return null;
            return <Fact key={key} label={fieldLabels[key][language]} value={answer || t('notAnswered')} />;
          })}
          {renewal && number === enrollmentStep && (
            <Fact
              label={fieldLabels.enrollmentConfirmed[language]}
              value={common(values.enrollmentConfirmed ? 'yes' : 'no')}
            />
          )}
        </Card>
      ))}
    </>
  );
}
