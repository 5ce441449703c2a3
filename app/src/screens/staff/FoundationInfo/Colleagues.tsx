import { formatDay, inviteDays, istanbulDay, type Colleague, type PendingInvite } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRemoval } from '@/components/manage/useRemoval';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useCommonText } from '@/i18n/common';
import { useFoundationInfoText } from '@/i18n/foundationInfo';
import { useLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { invalidate } from '@/stores/cache';
import { useSession } from '@/stores/session';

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
    stale: ['listColleagues'],
  });
  return (
    <Row
      left={<Avatar name={fullName} size={40} />}
      title={fullName}
      detail={email}
      right={
        mine ? (
          <Badge label={t('you')} />
        ) : (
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
    stale: ['listColleagues'],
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
  const [email, setEmail] = useState('');
  const invite = useAction(async () => {
    const sent = await api.inviteColleague({ body: { email } });
    setEmail('');
    invalidate('listColleagues');
    toast(t('invited', { email: sent.email }));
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
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => invite.run()}
          error={invite.problems.email ?? invite.error?.message}
        />
        <Button compact label={t('invite')} busy={invite.busy} onPress={invite.run} />
      </Card>
    </>
  );
}
