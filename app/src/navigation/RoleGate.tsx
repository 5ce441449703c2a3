import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { User } from '@scholarship/domain';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { DetailKeeper } from '@/components/application/DetailKeeper';
import { ReminderKeeper } from '@/components/interview/ReminderKeeper';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useOverlays } from '@/components/ui/overlays';
import { StaffLook } from '@/components/ui/StaffLook';
import { colors } from '@/constants/theme';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useDocumentLanguage } from '@/hooks/useDocumentLanguage';
import { useNoticeDelivery } from '@/hooks/useNoticeDelivery';
import { useShellText } from '@/i18n/shell';
import type { PushChannel } from '@/services/push/PushChannel';
import { DraftSync } from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { container } from './container';
import { linkingFor, rememberPlace, takeInitialState } from './links';
import { Navigator } from './Navigator';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.tealText, text: colors.ink },
};

interface Props {
  pushChannel: PushChannel;
}

/** Draws nothing, and works for as long as a student is signed in. */
function StudentServices({ pushChannel }: Props): ReactElement {
  useNoticeDelivery(pushChannel);
  return (
    <>
      <DraftSync />
      <ReminderKeeper />
      <DetailKeeper />
    </>
  );
}

function Visit({ user, pushChannel }: Props & { user: User | null }): ReactElement {
  const t = useShellText();
  const audience = user?.role ?? 'guest';
  const [initialState] = useState(() => takeInitialState(user));
  const [linking] = useState(() => linkingFor(audience));
  const [ready, setReady] = useState(false);
  const Look = audience === 'staff' || audience === 'moderator' ? StaffLook : Fragment;
  useAccountSync();
  // A question that was put to this user is not for the next one to read or answer.
  useEffect(() => () => useOverlays.getState().question?.answer(false), []);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · ') }}
      onStateChange={(state) => rememberPlace(user, state)}
      onReady={() => {
        rememberPlace(user, container.getRootState());
        setReady(true);
      }}
    >
      <Look>
        <Navigator audience={audience} />
        <OverlayHost />
      </Look>
      {ready && audience === 'student' && <StudentServices pushChannel={pushChannel} />}
    </NavigationContainer>
  );
}

/** Mounts the screens of whoever is signed in. Nothing mounted for one user survives into the next. */
export function RoleGate({ pushChannel }: Props): ReactElement {
  const user = useSession((session) => session.user);
  useDocumentLanguage();
  return <Visit key={user ? `${user.id} ${user.role}` : 'guest'} user={user} pushChannel={pushChannel} />;
}
