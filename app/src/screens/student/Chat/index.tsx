import type { Membership, SentCode } from '@scholarship/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useQuery } from '@/hooks/useQuery';
import { useChatText } from '@/i18n/chat';
import type { ScreenProps } from '@/navigation/types';
import { socket } from '@/services/socket';
import { invalidate, setCached } from '@/stores/cache';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { RoomList } from './RoomList';

const reload = (): void => invalidate('getMembership', 'listRooms');

export default function Chat({ navigation }: ScreenProps<'Chat'>): ReactElement {
  const t = useChatText();
  const membership = useQuery('getMembership');
  const [retyping, setRetyping] = useState(false);

  useEffect(() => socket.subscribe((frame) => frame.type === 'chatChanged' && reload()), []);

  function showCodeStep(pending: SentCode): void {
    setCached('getMembership', undefined, { member: null, pending });
    setRetyping(false);
  }

  function content({ member, pending }: Membership): ReactElement {
    if (member?.suspended) return <Banner tone="warning" title={t('suspendedTitle')} message={t('suspended')} />;
    if (member) return <RoomList onOpen={(id) => navigation.navigate('Room', { id })} />;
    if (!pending || retyping)
      return <AddressStep onSent={showCodeStep} onSkip={() => navigation.navigate('Dashboard')} />;
    return (
      <CodeStep
        sent={pending}
        onSent={showCodeStep}
        onJoined={(joined) => setCached('getMembership', undefined, { member: joined, pending: null })}
        onOtherAddress={() => setRetyping(true)}
      />
    );
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={reload}>
      <QueryState query={membership}>{content}</QueryState>
    </Screen>
  );
}
