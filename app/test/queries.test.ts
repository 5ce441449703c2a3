import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { request } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { closeCache, invalidateAll } from '@/stores/cache';

jest.mock('@/services/api', () => ({ request: jest.fn() }));

const noConnection = new ApiError(0, { code: 'no_connection', message: 'No connection' });
const requested = jest.mocked(request) as jest.Mock;
let rows: string;

beforeEach(() => {
  closeCache();
  rows = 'abcde';
  requested.mockReset().mockImplementation(async (_, { query }) => {
    const start = Number(query.cursor ?? 0);
    const items = [...rows.slice(start, start + 2)].map((id) => ({ id }));
    return { items, nextCursor: start + 2 < rows.length ? String(start + 2) : null };
  });
});

async function openList() {
  const { result } = renderHook(() => usePagedQuery('listNotices'));
  const shows = (ids: string) => waitFor(() => expect(result.current.items.map(({ id }) => id).join('')).toBe(ids));
  await shows('ab');
  return { result, shows, loadMore: () => act(async () => result.current.loadMore()) };
}

test('pages are added to the end without a repeated row, and a refresh reads them all again', async () => {
  const { result, shows, loadMore } = await openList();
  rows = 'Xabcde';
  await loadMore();
  await shows('abc');

  await act(() => result.current.refresh());
  await shows('Xabc');
  await loadMore();
  await shows('Xabcde');
  expect(result.current.hasMore).toBe(false);
});

test('a page that fails keeps the list, shows the failure, and arrives with the connection', async () => {
  const { result, shows, loadMore } = await openList();
  requested.mockRejectedValueOnce(noConnection).mockRejectedValueOnce(noConnection);
  await loadMore();
  await waitFor(() => expect(result.current.error).toBe(noConnection));
  expect(result.current.loadingMore).toBe(false);
  await shows('ab');

  act(invalidateAll);
  await shows('abcd');
});

test('"No connection" is not shown while the load that follows a reconnection is under way', async () => {
  requested.mockRejectedValueOnce(noConnection).mockReturnValueOnce(new Promise(() => undefined));
  const { result } = renderHook(() => usePagedQuery('listNotices'));
  await waitFor(() => expect(result.current.error).toBe(noConnection));
  act(invalidateAll);
  expect(result.current.error).toBeUndefined();
});
