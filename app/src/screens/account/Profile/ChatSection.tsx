import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { confirm, toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useProfileText } from '@/i18n/profile';
import type { TabNavigation } from '@/navigation/types';
import { api } from '@/services/api';
import { setCached } from '@/stores/cache';

export function ChatSection(): ReactElement {
  const t = useProfileText();
  const navigation = useNavigation<TabNavigation>();
  const membership = useQuery('getMembership');

  const leave = useAction(
    async () => {
      const question = { title: t('leaveTitle'), message: t('leaveMessage'), confirmLabel: t('leave') };
      if (!(await confirm({ ...question, danger: true }))) return;
      await api.leaveChat();
      setCached('getMembership', undefined, { member: null, pending: null });
      toast(t('left'));
    },
    { onError: ({ message }) => toast(message, 'danger') },
  );

  return (
    <Section title={t('chat')}>
      <QueryState query={membership}>
        {({ member }) =>
          member ? (
            <View>
              <Row icon="ban-outline" title={t('blocked')} onPress={() => navigation.navigate('BlockedUsers')} />
              <Row
                icon="exit-outline"
                title={t('leaveChat')}
                detail={t('memberAs', { nickname: member.nickname })}
                chevron={false}
                onPress={() => void leave.run()}
              />
            </View>
          ) : (
            <Row
              icon="chatbubbles-outline"
              title={t('notMember')}
              detail={t('joinDetail')}
              onPress={() => navigation.navigate('Chat')}
            />
          )
        }
      </QueryState>
    </Section>
  );
}
