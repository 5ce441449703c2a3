import type { InvitePreview } from '@scholarship/domain';
import { useState, type ReactElement } from 'react';
import { LanguageSwitch } from '@/components/shell/LanguageSwitch';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { useForm } from '@/hooks/useForm';
import { useQuery } from '@/hooks/useQuery';
import { useSignOut } from '@/hooks/useSignOut';
import { useAuthText } from '@/i18n/auth';
import { useProfileText } from '@/i18n/profile';
import { openAfterSwitch } from '@/navigation/links';
import type { ScreenProps } from '@/navigation/types';
import { api } from '@/services/api';
import { useSession } from '@/stores/session';
import { AuthPage } from './AuthPage';
import { NewAccountFields } from './NewAccountFields';
import { useEntry } from './useEntry';

function InviteForm({ token, invite }: { token: string; invite: InvitePreview }): ReactElement {
  const t = useAuthText();
  const enter = useEntry();
  const form = useForm('acceptInvite', { token, fullName: '', email: invite.email ?? '', password: '' }, (body) =>
    enter(body, () => api.acceptInvite({ body })),
  );
  return (
    <>
      <NewAccountFields form={form} emailFixed={!!invite.email} />
      <Button label={t('accept')} busy={form.busy} onPress={form.submit} />
      <LanguageSwitch />
    </>
  );
}

export default function AcceptInvite({ route, navigation }: ScreenProps<'AcceptInvite'>): ReactElement {
  const t = useAuthText();
  const profileText = useProfileText();
  const { token } = route.params;
  const user = useSession((session) => session.user);
  const query = useQuery('getInvite', { params: { token } });
  // Accepting uses the invitation up. If that reply is lost, the form has to stay for another try.
  const [invite, setInvite] = useState<InvitePreview>();
  if (query.data && !invite) setInvite(query.data);
  const gone = query.error?.status === 404 && (user || !invite) ? query.error : undefined;
  const signOut = useSignOut(() => openAfterSwitch(`/app/invite/${token}`));
  const detail =
    invite && t(invite.role === 'staff' ? 'inviteStaff' : 'inviteModerator', { foundation: invite.foundationName });

  return (
    <AuthPage back title={t('inviteTitle')} detail={detail}>
      {gone ? (
        <>
          <Banner tone="danger" message={gone.message} />
          {!user && <Button label={t('signIn')} onPress={() => navigation.popTo('SignIn')} />}
        </>
      ) : user ? (
        <>
          <Banner message={t('signedInAs', { email: user.email })} />
          <Button label={profileText('signOut')} busy={signOut.busy} onPress={() => void signOut.run()} />
        </>
      ) : (
        <QueryState query={{ ...query, data: invite }}>
          {(held) => <InviteForm token={token} invite={held} />}
        </QueryState>
      )}
    </AuthPage>
  );
}
