import { useEffect } from 'react';
import { useInView } from '@/hooks/useInView';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { markRead } from '@/services/notices';

/** An application's page shows all that its notices say, so they need not be opened one by one afterwards. */
export function useNoticesSeen(applicationId: string, shown: boolean): void {
  const { items } = usePagedQuery('listNotices');
  const seen = useInView() && shown;
  useEffect(() => {
    const unread = items.filter((notice) => notice.applicationId === applicationId && !notice.readAt);
    // If this fails they stay unread, and the next load of the inbox tries again.
    if (seen && unread.length > 0) markRead(unread.map(({ id }) => id)).catch(() => undefined);
  }, [applicationId, items, seen]);
}
