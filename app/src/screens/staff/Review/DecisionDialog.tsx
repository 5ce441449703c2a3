import { formatAmount } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { useStaffForm } from '../editing/useStaffForm';
import { StatusNoteField } from '../reviewing/StatusNoteField';
import type { DialogProps } from './dialogProps';

export type Decision = 'approved' | 'rejected';

export function DecisionDialog({ application, to, onClose }: DialogProps & { to: Decision }): ReactElement {
  const t = useReviewText();
  const language = useLanguage();
  const { id, answers, period, status } = application;
  // The status that the reviewer saw, even if the screen behind reloads.
  const [from] = useState(status);
  const [note, setNote] = useState('');
  const form = useStaffForm({ dirty: note !== '' }, async () => {
    await api.changeStatus({ params: { id }, body: { from, to, note } });
    onClose();
    return t(`done_${to}`);
  });
  const terms = { amount: formatAmount(period.monthlyAmount, language), n: period.paymentMonths };
  return (
    <FormDialog
      title={t(`ask_${to}`, { name: answers.fullName })}
      submitLabel={t(to === 'approved' ? 'approve' : 'reject')}
      danger={to === 'rejected'}
      disabled={form.error?.status === 409}
      form={form}
      onClose={onClose}
    >
      <Banner tone="warning" title={t('final')} message={to === 'approved' ? t('scheduleFollows', terms) : undefined} />
      <StatusNoteField value={note} error={form.problems.note} onChangeText={setNote} />
    </FormDialog>
  );
}
