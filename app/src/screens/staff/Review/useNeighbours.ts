import { useEffect } from 'react';
import { useQuery } from '@/hooks/useQuery';
import { setQueue, useReviewWork } from '@/stores/review';

/** The applications on either side in the list that this one was opened from, which is read on as its end comes near. */
export function useNeighbours(id: string): { previous?: string; next?: string } {
  const { ids, more } = useReviewWork((work) => work.queue);
  const index = ids.indexOf(id);
  const { data: page } = useQuery(
    'listForReview',
    { query: { ...more?.filter, cursor: more?.cursor } },
    { enabled: !!more && index >= 0 && index >= ids.length - 2 },
  );

  useEffect(() => {
    if (!page || !more) return;
    setQueue({
      ids: [...new Set([...ids, ...page.items.map((row) => row.id)])],
      more: page.nextCursor ? { ...more, cursor: page.nextCursor } : undefined,
    });
  }, [ids, more, page]);

  return index < 0 ? {} : { previous: ids[index - 1], next: ids[index + 1] };
}
