import { usePreventRemove } from '@react-navigation/native';
import { awaitsDecision, statuses } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { FormFailure } from '@/components/shell/FormFailure';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { toast } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAgendaText } from '@/i18n/agenda';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api';
import { setSelection, useReviewWork } from '@/stores/review';
import { useStaffForm } from '../editing/useStaffForm';
import { blankPlan, readPlan } from './plan';
import { PlanFields } from './PlanFields';
import { Preview, type Proposal } from './Preview';

export default function InviteMany({ navigation }: ScreenProps<'InviteMany'>): ReactElement {
  const t = useAgendaText();
  const [selected] = useState(() => [...useReviewWork.getState().selection.values()]);
  const [form, setForm] = useState(blankPlan);
  const [proposal, setProposal] = useState<Proposal>();
  const [sentFor, setSentFor] = useState<string>();
  const [moveInvited, setMoveInvited] = useState(false);
  const undecided = selected.filter(({ status }) => awaitsDecision(status));
  const invitedBefore = selected.filter(({ status }) => status === 'interview').length;
  const onlyMoves = invitedBefore === undecided.length;
  const from = statuses.filter(
    (status) => awaitsDecision(status) && (status !== 'interview' || moveInvited || onlyMoves),
  );
  const applicants = selected.filter(({ status }) => from.includes(status));

  const unsent = form !== blankPlan && !sentFor;
  const guard = useDiscardGuard(unsent);
  usePreventRemove(unsent, ({ data }) =>
    proposal ? setProposal(undefined) : guard(() => navigation.dispatch(data.action)),
  );
  // Leaves a render after sending, once the guard above has let go.
  useEffect(() => {
    if (sentFor) navigation.popTo('Tabs', { screen: 'Agenda', params: { day: sentFor } });
  }, [navigation, sentFor]);

  const typed = { ...form, 'pause.startTime': form.pauseStart, 'pause.endTime': form.pauseEnd };
  const preview = useStaffForm({ dirty: unsent, typed }, async () => {
    const { plan, venue } = readPlan(form);
    const slots = await api.previewInterviews({ body: { applicationIds: applicants.map(({ id }) => id), plan, from } });
    const movedOn = applicants.length - slots.assignments.length - slots.missing;
    setProposal({ ...slots, movedOn, from, venue, durationMinutes: plan.slotMinutes });
  });

  function finish(invited: number, firstDay: string): void {
    setSelection([]);
    setSentFor(firstDay);
    toast(t('sent', { count: invited }));
  }

  if (proposal) return <Preview proposal={proposal} onBack={() => setProposal(undefined)} onSent={finish} />;
  if (!applicants.length) {
    return (
      <Screen back title={t('inviteMany')} width="column">
        <EmptyState
          icon="people-outline"
          title={t('nobody')}
          detail={selected.length ? t('leftOut', { n: selected.length }) : t('emptyDetail')}
          action={{ label: t('toApplications'), onPress: () => navigation.popTo('Tabs', { screen: 'Applications' }) }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      back
      title={t('inviteMany')}
      subtitle={t('applicants', { count: applicants.length })}
      width="column"
      footer={
        <>
          <FormFailure message={preview.message} />
          <Button label={t('preview')} busy={preview.busy} onPress={preview.submit} />
        </>
      }
    >
      {undecided.length < selected.length && (
        <Banner tone="neutral" message={t('leftOut', { n: selected.length - undecided.length })} />
      )}
      {invitedBefore > 0 && (
        <Checkbox
          label={t('alreadyInvited', { n: invitedBefore })}
          checked={moveInvited || onlyMoves}
          disabled={onlyMoves}
          onChange={setMoveInvited}
        />
      )}
      <PlanFields
        form={form}
        problems={preview.problems}
        onChange={(change) => setForm((old) => ({ ...old, ...change }))}
      />
    </Screen>
  );
}
