import {
  documentsStep,
  enrollmentDocType,
  enrollmentStep,
  fieldLabels,
  messages,
  type FieldKey,
  type FormStep,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { ReuseDocuments } from '@/components/documents/ReuseDocuments';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { docTypesIn, type Attachments } from './attachments';
import { inputs } from './inputs';
import { Question } from './Question';
import { Slots } from './Slots';
import { Spot } from './Spot';
import { Tick } from './Tick';

interface StepBodyProps {
  step: FormStep;
  period: Period;
  attachments: Attachments;
  onFocus: (field: FieldKey) => void;
}

function DocumentsStep({ period, attachments }: Pick<StepBodyProps, 'period' | 'attachments'>): ReactElement {
  const t = useFormText();
  const { applicationId, attachedDocTypes } = attachments;
  const docTypes = docTypesIn(documentsStep, period);
  if (docTypes.length === 0) return <EmptyState icon="checkmark-circle-outline" title={t('noDocuments')} />;
  return (
    <>
      <Text color="secondary">{t('documentsIntro')}</Text>
      {applicationId && (
        <ReuseDocuments
          applicationId={applicationId}
          docTypes={docTypes.filter((docType) => !attachedDocTypes.includes(docType))}
        />
      )}
      <Slots docTypes={docTypes} attachments={attachments} />
    </>
  );
}

/** Steps 1 to 5. */
export function StepBody({ step, period, attachments, onFocus }: StepBodyProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  if (step.number === documentsStep) return <DocumentsStep period={period} attachments={attachments} />;
  const renewing = period.type === 'continuation' && step.number === enrollmentStep;
  return (
    <>
      {step.fields.includes('contactPerson.name') && <Text color="secondary">{t('contactIntro')}</Text>}
      {renewing && <Text color="secondary">{t('renewalIntro')}</Text>}
      {step.fields.map((field, index) => {
        const next = step.fields[index + 1];
        return (
          <Spot key={field} field={field}>
            <Question field={field} onNext={next && inputs[next] ? () => onFocus(next) : undefined} />
          </Spot>
        );
      })}
      {renewing && (
        <Section title={t('enrollment')}>
          <Slots docTypes={[enrollmentDocType]} attachments={attachments} />
          <Tick
            field="enrollmentConfirmed"
            label={fieldLabels.enrollmentConfirmed[language]}
            reminder={messages.enrollment}
          />
        </Section>
      )}
    </>
  );
}
