import { formatDay, inviteDays, istanbulDay, type Colleague, type PendingInvite } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormFailure } from '@/components/shell/FormFailure';
import { inputKinds } from '@/components/shell/inputKinds';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useForm } from '@/hooks/useForm';
import { useQuery } from '@/hooks/useQuery';
import { useCommonText } from '@/i18n/common';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';
import { useSession } from '@/stores/session';
import { useRemoval } from '../editing/useStaffAction';

function ColleagueRow({ colleague: { id, fullName, email } }: { colleague: Colleague }): ReactElement {
  const t = useFoundationInfoText();
  const common = useCommonText();
  const mine = useSession((session) => session.user?.id === id);
  const removal = useRemoval({
    question: {
      title: t('removeColleagueTitle', { name: fullName }),
      message: t('removeColleagueMessage'),
      confirmLabel: common('remove'),
    },
    remove: () => api.removeColleague({ params: { id } }),
    done: t('colleagueRemoved'),
  });
  return (
    <Row
      icon="person-outline"
      title={mine ? `${fullName} (${t('you')})` : fullName}
      detail={email}
      right={
        !mine && (
          <IconButton
            icon="person-remove-outline"
            color="danger"
            label={t('removeColleague', { name: fullName })}
            onPress={removal.run}
          />
        )
      }
    />
  );
}

function InviteRow({ invite: { id, email, expiresAt } }: { invite: PendingInvite }): ReactElement {
  const t = useFoundationInfoText();
  const language = useLanguage();
  const removal = useRemoval({
    question: { title: t('revokeTitle'), message: t('revokeMessage', { email }), confirmLabel: t('revoke') },
    remove: () => api.revokeInvite({ params: { id } }),
    done: t('revoked'),
  });
  return (
    <Row
      icon="mail-outline"
      title={email}
      detail={t('invitedUntil', { day: formatDay(istanbulDay(expiresAt), language) })}
      right={<IconButton icon="close" color="danger" label={`${t('revoke')}: ${email}`} onPress={removal.run} />}
    />
  );
}

export function Colleagues(): ReactElement {
  const t = useFoundationInfoText();
  const query = useQuery('listColleagues');
  const invite = useForm('inviteColleague', { email: '' }, async (body, clear) => {
    const { email } = await api.inviteColleague({ body });
    clear();
    invalidate('listColleagues');
    toast(t('invited', { email }));
  });

  return (
    <>
      <Card title={t('colleagues')} subtitle={t('colleaguesDetail')}>
        <QueryState query={query}>
          {({ items, invites }) => (
            <View>
              {items.map((colleague) => (
                <ColleagueRow key={colleague.id} colleague={colleague} />
              ))}
              {invites.map((pending) => (
                <InviteRow key={pending.id} invite={pending} />
              ))}
            </View>
          )}
        </QueryState>
      </Card>
      <Card title={t('inviteTitle')}>
        <Field
          label={t('inviteEmail')}
          hint={t('inviteHint', { days: inviteDays })}
          {...inputKinds.email}
          autoComplete="off"
          {...invite.field('email')}
        />
        <FormFailure message={invite.message} />
        <Button compact label={t('invite')} busy={invite.busy} onPress={invite.submit} />
      </Card>
    </>
  );
}
