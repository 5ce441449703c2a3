import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { readReply } from '@/services/api';
import { observeServerTime, restoreClock, serverNow } from '@/services/clock';
import { isOnline, noteAnswer, noteSilence, setOnline } from '@/services/connection';
import { cacheKey, closeCache, invalidate, invalidateAll, loadReply, readCached, setCached } from '@/stores/cache';
import { eraseReplies, loadReplies, storeReply } from '@/stores/cacheStorage';
import { useSession } from '@/stores/session';

beforeEach(() => {
  jest.useFakeTimers();
  closeCache();
  setOnline(true);
});
afterEach(() => jest.useRealTimers());

test.each([
  ['a write', () => setCached('getMe', undefined, 'newer' as never), 'newer'],
  ['an invalidation', () => invalidate('getMe'), undefined],
  ['a sign-out', closeCache, undefined],
])('a slow reply is not cached after %s', async (_, overtake, expected) => {
  const slow = loadReply(cacheKey('getMe'), async () => 'older');
  overtake();
  await slow;
  expect(readCached('getMe')).toBe(expected);
});

test('across reconnections the latest load that has arrived is shown, in whatever order they arrive', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 1 }), async (arrivals) => {
      closeCache();
      const loads = [0, 1, 2, 3, 4].map((number) => {
        let arrive = () => {};
        const reply = loadReply(cacheKey('getMe'), () => new Promise((resolve) => (arrive = () => resolve(number))));
        invalidateAll();
        return { arrive, reply };
      });
      for (const [index, number] of arrivals.entries()) {
        loads[number].arrive();
        await loads[number].reply;
        expect(readCached('getMe')).toBe(Math.max(...arrivals.slice(0, index + 1)));
      }
    }),
    { seed: 1 },
  );
});

test('the stored cache leaves room for drafts, and keeps the newest reply', async () => {
  const replies = fc.array(fc.tuple(fc.constantFrom(...'abcdef'), fc.nat(650_000)), { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(replies, async (written) => {
      await eraseReplies();
      for (const [key, length] of written) await storeReply('user', key, 'x'.repeat(length));
      const kept = new Map((await loadReplies('user')) as [string, string][]);
      const [newest, length] = written.at(-1)!;
      expect([...kept.values()].join('').length).toBeLessThanOrEqual(1_500_000);
      expect(kept.get(newest)).toHaveLength(length);
    }),
    { seed: 1, numRuns: 15 },
  );
});

test("the next user's sign-in erases what an expired session left", async () => {
  await storeReply('first', 'key', 'private');
  expect(await loadReplies('second')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("the server's time holds on a phone that is a year fast, also after a restart", async () => {
  const serverMs = Date.now() - 365 * 86_400_000;
  observeServerTime(serverMs, Date.now());
  await restoreClock();
  expect(serverNow().getTime()).toBe(serverMs);
});

test.each([
  [502, '<html>Bad gateway</html>', 'no_connection'],
  [200, '<html>Log in to the campus Wi-Fi</html>', 'no_connection'],
  [503, '{"code":"storage_unavailable","message":"Full"}', 'storage_unavailable'],
  [413, '<html>Too large</html>', 'too_large'],
  [500, '', 'unexpected'],
])('%i %s is %s', (status, text, code) => {
  expect(() => readReply(status, text)).toThrow(expect.objectContaining({ code }));
});

test("an earlier session's 401 does not end the present one", () => {
  useSession.setState({ token: 'present', user: { id: 'user' } as never });
  expect(() => readReply(401, '', { Authorization: 'Bearer earlier' })).toThrow();
  expect(useSession.getState().token).toBe('present');
});

test('a route that fails again on every reconnection cannot spin the app', () => {
  jest.advanceTimersByTime(60_000);
  noteSilence();
  noteAnswer();
  expect(isOnline()).toBe(true);
  noteSilence();
  noteAnswer();
  expect(isOnline()).toBe(false);
  jest.advanceTimersByTime(3000);
  noteAnswer();
  expect(isOnline()).toBe(true);
});
