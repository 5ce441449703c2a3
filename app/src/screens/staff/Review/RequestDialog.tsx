import { docTypeName, documentCatalogue, neededDocTypes, type ApplicationDetail } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { ChoiceChips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { toast } from '@/components/ui/overlays';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { FormDialog } from '../reviewing/FormDialog';
import { useStaffAction } from '../reviewing/useStaffAction';

const ownName = '';

export function RequestDialog({
  application,
  onClose,
}: {
  application: ApplicationDetail;
  onClose: () => void;
}): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const docTypes = [
    ...new Set([
      ...neededDocTypes(application.period),
      ...application.documents.map((one) => one.docType),
      ...documentCatalogue,
    ]),
  ];
  const [docType, setDocType] = useState(docTypes[0]);
  const [name, setName] = useState('');
  const [reason, setReason] = useState('');
  const send = useStaffAction(async () => {
    await api.requestDocument({ params: { id: application.id }, body: { docType: docType || name, reason } });
    onClose();
    toast(t('requestSent'));
  });
  return (
    <FormDialog
      title={t('requestDocument')}
      dirty={Boolean(name || reason)}
      action={send}
      submit={{ label: t('sendRequest') }}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('docType')}
        options={[
          ...docTypes.map((value) => ({ value, label: docTypeName(value, language) })),
          { value: ownName, label: t('otherDocument') },
        ]}
        value={docType}
        onChange={setDocType}
      />
      {docType === ownName && (
        <Field label={t('documentName')} value={name} error={send.problems.docType} onChangeText={setName} />
      )}
      <Field
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
        value={reason}
        error={send.problems.reason}
        onChangeText={setReason}
      />
    </FormDialog>
  );
}
