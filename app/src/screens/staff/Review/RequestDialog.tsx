import { docTypeName, documentCatalogue, neededDocTypes } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { ChoiceChips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';
import type { DialogProps } from './dialogProps';

const ownName = '';

export function RequestDialog({ application, onClose }: DialogProps): ReactElement {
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
  const send = useStaffForm(
    { dirty: Boolean(name || reason), typed: { docType: docType || name, reason } },
    async () => {
      await api.requestDocument({ params: { id: application.id }, body: { docType: docType || name, reason } });
      onClose();
      return t('requestSent');
    },
  );
  return (
    <FormDialog title={t('requestDocument')} submitLabel={t('sendRequest')} form={send} onClose={onClose}>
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
