import {
  docTypeName,
  documentPlace,
  neededDocTypes,
  nestForm,
  type FormValues,
  type Period,
} from '@scholarship/domain';
import type { ReactElement } from 'react';
import { AnswerSummary } from '@/components/application/AnswerSummary';
import { Card } from '@/components/ui/Card';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import type { Attachments } from './attachments';
import { ChangeRow } from './ChangeRow';
import type { Place } from './context';

interface DraftSummaryProps {
  period: Period;
  values: FormValues;
  attachments: Attachments;
  onChange: (place: Place) => void;
}

export function DraftSummary({ period, values, attachments, onChange }: DraftSummaryProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const docTypes = neededDocTypes(period);

  function describe(docType: string): string {
    if (!attachments.attachedDocTypes.includes(docType)) return t('notAdded');
    const count = attachments.documents.filter((document) => document.docType === docType).length;
    return count > 0 ? t('files', { count }) : t('added');
  }

  return (
    <>
      <AnswerSummary
        form={nestForm(values)}
        renewal={period.type === 'continuation'}
        row={(answer) => <ChangeRow {...answer} onChange={onChange} />}
      />
      {docTypes.length > 0 && (
        <Card title={t('documents')}>
          {docTypes.map((docType) => (
            <ChangeRow
              key={docType}
              {...documentPlace(period, docType)}
              label={docTypeName(docType, language)}
              value={describe(docType)}
              missing={!attachments.attachedDocTypes.includes(docType)}
              onChange={onChange}
            />
          ))}
        </Card>
      )}
    </>
  );
}
