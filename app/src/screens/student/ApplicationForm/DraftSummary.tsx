import { docTypeName, documentsStep, neededDocTypes, nestForm, type Period } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { AnswerSummary } from '@/components/application/AnswerSummary';
import { ChangeLink } from '@/components/application/ChangeLink';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { useFormText } from '@/i18n/form';
import { useLanguage } from '@/i18n/language';
import { useDraftValues } from '@/stores/drafts';
import type { Attachments } from './Slots';

interface DraftSummaryProps {
  period: Period;
  attachments: Attachments;
  onChange?: (step: number) => void;
}

export function DraftSummary({ period, attachments, onChange }: DraftSummaryProps): ReactElement {
  const t = useFormText();
  const language = useLanguage();
  const values = useDraftValues(period.id, (all) => all);
  const docTypes = neededDocTypes(period);

  function describe(docType: string): string {
    if (!attachments.attachedDocTypes.includes(docType)) return t('notAdded');
    const count = attachments.documents.filter((document) => document.docType === docType).length;
    return count > 0 ? t('files', { count }) : t('added');
  }

  return (
    <>
      <AnswerSummary form={nestForm(values)} renewal={period.type === 'continuation'} onChange={onChange} />
      {docTypes.length > 0 && (
        <Card
          title={t('documents')}
          action={onChange && <ChangeLink title={t('documents')} onPress={() => onChange(documentsStep)} />}
        >
          {docTypes.map((docType) => (
            <Fact key={docType} label={docTypeName(docType, language)} value={describe(docType)} />
          ))}
        </Card>
      )}
    </>
  );
}
