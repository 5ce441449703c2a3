import type { Block } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { toast } from '@/components/ui/overlays';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useChatText } from '@/i18n/chat';
import { api } from '@/services/api';

function BlockedRow({ block, onLifted }: { block: Block; onLifted: () => Promise<void> }): ReactElement {
  const t = useChatText();
  const name = block.blockedName;
  const unblock = useAction(() => api.deleteBlock({ params: { id: block.blockedId } }).then(onLifted), {
    onError: (error) => toast(error.message, 'danger'),
  });
  return (
    <Row
      title={name}
      left={<Avatar name={name} size={40} />}
      right={
        <View>
          <Button
            compact
            variant="secondary"
            label={t('unblock')}
            accessibilityLabel={t('unblockName', { name })}
            busy={unblock.busy}
            onPress={() => void unblock.run()}
          />
        </View>
      }
    />
  );
}

export default function BlockedUsers(): ReactElement {
  const t = useChatText();
  const blocks = usePagedQuery('listBlocks');
  return (
    <ListScreen
      back
      title={t('blockedUsers')}
      onRefresh={blocks.refresh}
      list={{
        data: blocks.items,
        keyExtractor: (block) => block.blockedId,
        renderItem: ({ item }) => <BlockedRow block={item} onLifted={blocks.refresh} />,
        onEndReached: blocks.loadMore,
        ListEmptyComponent: (
          <QueryState query={blocks}>
            {() => <EmptyState icon="ban-outline" title={t('noBlocks')} detail={t('noBlocksDetail')} />}
          </QueryState>
        ),
      }}
    />
  );
}
