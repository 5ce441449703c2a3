import {
  formatNumber,
  isDecision,
  limits,
  pathTo,
  statusLabels,
  type BulkResult,
  type SelectedApplication,
} from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { FormDialog } from '@/components/shell/FormDialog';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { useCommonText } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useReviewText } from '@/i18n/review';
import { api } from '@/services/api';
import { setSelection } from '@/stores/review';
import { useStaffForm } from '../editing/useStaffForm';
import { StatusNoteField } from '../reviewing/StatusNoteField';

interface BulkProps {
  applications: SelectedApplication[];
  onClose: () => void;
}

const targets = ['under_review', 'approved', 'rejected'] as const;

function Report({
  applications,
  results,
}: {
  applications: SelectedApplication[];
  results: BulkResult[];
}): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const [shown, setShown] = useState<number>(limits.pageRows);
  const names = new Map(applications.map(({ id, fullName }) => [id, fullName]));
  const changed = results.filter(({ ok }) => ok);
  const failuresFirst = [...results.filter(({ ok }) => !ok), ...changed];
  return (
    <>
      {failuresFirst.slice(0, shown).map(({ id, ok, message }) => (
        <Row
          key={id}
          title={names.get(id) ?? id}
          detail={message}
          right={<Badge label={t(ok ? 'changed' : 'notChanged')} tone={ok ? 'success' : 'danger'} />}
        />
      ))}
      {shown < results.length && (
        <Button label={common('loadMore')} variant="text" onPress={() => setShown(shown + limits.pageRows)} />
      )}
    </>
  );
}

export function BulkStatusDialog({ applications, onClose }: BulkProps): ReactElement {
  const t = useReviewText();
  const common = useCommonText();
  const language = useLanguage();
  const [to, setTo] = useState<(typeof targets)[number]>('under_review');
  const [note, setNote] = useState('');
  const [results, setResults] = useState<BulkResult[]>();
  const count = applications.filter(({ status }) => pathTo(status, to, 'staff')).length;
  const counted = { count, n: formatNumber(count, language), status: statusLabels[to][language] };

  const send = useStaffForm({ dirty: note !== '' }, async () => {
    const items = applications.map(({ id, status }) => ({ id, from: status }));
    setResults((await api.changeStatuses({ body: { items, to, note } })).results);
    setSelection([]);
  });

  // The same dialog goes on to show the results: iOS drops a modal that opens while another is closing.
  if (results) {
    const [done, n] = [results.filter(({ ok }) => ok), results].map(({ length }) => formatNumber(length, language));
    return (
      <FormDialog
        title={t('bulkDone', { done, n })}
        submitLabel={common('done')}
        form={{ ...send, dirty: false, submit: onClose }}
        onClose={onClose}
      >
        <Report applications={applications} results={results} />
      </FormDialog>
    );
  }
  return (
    <FormDialog
      title={t('changeStatus')}
      submitLabel={t(`bulk_${to}`, counted)}
      danger={to === 'rejected'}
      disabled={count === 0}
      form={send}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('newStatus')}
        options={targets.map((value) => ({ value, label: statusLabels[value][language] }))}
        value={to}
        onChange={setTo}
      />
      {count > 0 && (
        <Banner
          tone={isDecision(to) ? 'warning' : 'info'}
          title={t('bulkCount', counted)}
          message={t(isDecision(to) ? 'final' : 'endsWithdrawal')}
        />
      )}
      {count < applications.length && (
        <Banner tone="neutral" message={t('bulkLeft', { n: applications.length - count })} />
      )}
      <StatusNoteField value={note} error={send.problems.note} onChangeText={setNote} />
    </FormDialog>
  );
}
