import type { Page, RouteInput, RouteName, RouteReply } from '@scholarship/domain';
import { useRef, useState } from 'react';
import { request } from '@/services/api';
import { cacheKey, invalidate, loadReply } from '@/stores/cache';
import { useCachedLoad, type Query, type QueryOptions } from './useCachedLoad';

type PagedRoute = { [Name in RouteName]: RouteReply<Name> extends Page<unknown> ? Name : never }[RouteName];

type PageOf<Name extends PagedRoute> = Extract<RouteReply<Name>, Page<unknown>>;

const none: never[] = [];

export interface PagedQuery<Reply extends Page<unknown>> extends Query<Reply> {
  items: Reply['items'];
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** `data` is the first page's reply, holding the items of every page shown. A refresh reads as many pages again. */
export function usePagedQuery<Name extends PagedRoute>(
  name: Name,
  input?: RouteInput<Name>,
  { enabled = true }: QueryOptions = {},
): PagedQuery<PageOf<Name>> {
  const key = `${cacheKey(name, input)} pages`;
  const shown = useRef({ key, pages: 1 });
  const [extending, setExtending] = useState<string>();

  const loadPage = (cursor?: string): Promise<Page<unknown>> =>
    request(name, { ...input, query: { ...input?.query, cursor } } as RouteInput<Name>) as Promise<PageOf<Name>>;
  const append = async (list: Page<unknown>, cursor: string): Promise<Page<unknown>> => {
    const { items, nextCursor } = await loadPage(cursor);
    // A row added since the last page pushes that page's last row onto this one.
    const idOf = (item: unknown): unknown => (item as { id?: string }).id ?? item;
    const known = new Set(list.items.map(idOf));
    return { ...list, items: [...list.items, ...items.filter((item) => !known.has(idOf(item)))], nextCursor };
  };

  const query = useCachedLoad(
    name,
    key,
    async () => {
      if (shown.current.key !== key) shown.current = { key, pages: 1 };
      let list = await loadPage();
      for (let page = 1; page < shown.current.pages && list.nextCursor; page++)
        list = await append(list, list.nextCursor);
      return list;
    },
    enabled,
  );

  const { data } = query;
  const loadingMore = extending === key;
  const loadMore = (): void => {
    const cursor = data?.nextCursor;
    if (!data || !cursor || loadingMore) return;
    shown.current = { key, pages: shown.current.pages + 1 };
    setExtending(key);
    loadReply(key, () => append(data, cursor))
      // Loading the list again shows the failure where the screen shows any other.
      .catch(() => invalidate(name))
      .finally(() => setExtending(undefined));
  };

  return { ...query, items: data?.items ?? none, hasMore: !!data?.nextCursor, loadingMore, loadMore } as PagedQuery<
    PageOf<Name>
  >;
}
