import { awaitsDecision } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useReviewText } from '@/i18n/review';
import type { ScreenProps } from '@/navigation/types';
import { InterviewDialog } from '../reviewing/InterviewDialog';
import { DecisionDialog, type Decision } from './DecisionDialog';
import { Moves } from './Moves';
import { NotesDialog } from './Notes';
import { PaymentsDialog } from './PaymentsDialog';
import { Record, type Editor, type Tab } from './Record';
import { RequestDialog } from './RequestDialog';
import { useNeighbours } from './useNeighbours';

export default function Review({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const t = useReviewText();
  const { id } = route.params;
  const query = useQuery('getApplication', { params: { id } });
  const { previous, next } = useNeighbours(id);
  const [dialog, setDialog] = useState<Editor | Decision>();
  // Kept here so that Previous and Next stay on the same section.
  const [tab, setTab] = useState<Tab>();
  const application = query.data;

  const stepper = (previous || next) && (
    <>
      <IconButton
        icon="chevron-up"
        label={t('previous')}
        disabled={!previous}
        onPress={() => navigation.setParams({ id: previous })}
      />
      <IconButton
        icon="chevron-down"
        label={t('next')}
        disabled={!next}
        onPress={() => navigation.setParams({ id: next })}
      />
    </>
  );
  if (!application) {
    return (
      <Screen back title={t('application')} action={stepper}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }

  const name = application.answers.fullName ?? '';
  const editing = { application, onClose: () => setDialog(undefined) };
  return (
    <Screen
      back
      scroll={false}
      title={name}
      subtitle={application.reference ?? undefined}
      action={stepper}
      footer={awaitsDecision(application.status) && <Moves application={application} onChoose={setDialog} />}
    >
      <Record key={id} application={application} chosen={tab} onChoose={setTab} onEdit={setDialog} />
      {dialog === 'interview' && (
        <InterviewDialog applicationId={id} name={name} interview={application.interview} onClose={editing.onClose} />
      )}
      {(dialog === 'approved' || dialog === 'rejected') && <DecisionDialog {...editing} to={dialog} />}
      {dialog === 'notes' && <NotesDialog {...editing} />}
      {dialog === 'request' && <RequestDialog {...editing} />}
      {dialog === 'payments' && <PaymentsDialog {...editing} />}
    </Screen>
  );
}
