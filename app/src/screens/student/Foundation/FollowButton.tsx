import type { FoundationPage } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/overlays';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useFoundationText } from '@/i18n/foundations';
import { api } from '@/services/api';
import { invalidate, setCached } from '@/stores/cache';

export function FollowButton({ foundation }: { foundation: FoundationPage }): ReactElement {
  const t = useFoundationText();
  const { id, following } = foundation;
  const toggle = useAction(
    async () => {
      await api[following ? 'unfollowFoundation' : 'followFoundation']({ params: { id } });
      setCached('getFoundation', { params: { id } }, { ...foundation, following: !following });
      invalidate('getDirectory', 'getFoundation');
    },
    { onError: ({ message }) => toast(message, 'danger') },
  );
  return (
    <>
      <View>
        <Button
          compact
          variant="secondary"
          icon={following ? 'notifications' : 'notifications-outline'}
          label={t(following ? 'following' : 'follow')}
          busy={toggle.busy}
          onPress={() => toggle.run()}
        />
      </View>
      <Text variant="caption" center aria-live="polite">
        {t(following ? 'followingHint' : 'followHint')}
      </Text>
    </>
  );
}
