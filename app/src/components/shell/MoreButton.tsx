import type { Page } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { useCommonText } from '@/i18n/common';

export function MoreButton({ list }: { list: PagedQuery<Page<unknown>> }): ReactElement | null {
  const t = useCommonText();
  if (!list.hasMore) return null;
  return <Button label={t('loadMore')} variant="text" busy={list.loadingMore} onPress={list.loadMore} />;
}
