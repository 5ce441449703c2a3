// The clock and the line are both the test's, so that minutes of a bad connection pass at once.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { api } from '@/services/api';
import { isOnline, noteAnswer, noteSilence, setOnline, watchConnection } from '@/services/connection';
import { localPushChannel } from '@/services/push/localPushChannel';
import { socket } from '@/services/socket';
import { useSession } from '@/stores/session';
import { withAppState } from './support/appState';

const moveApp = withAppState();
const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

let requests: { path: string; answer(json?: unknown, bodySeconds?: number): void; cut(): void }[];
let sockets: SilentSocket[];
let stops: (() => void)[];
const requestsTo = (path: string) => requests.filter((request) => request.path === path);

/** Hangs until the test answers it or the app gives up. */
function silentFetch(url: string, { signal }: RequestInit) {
  const aborted = new Promise((_, reject) => signal!.addEventListener('abort', () => reject(new Error('Aborted'))));
  const answered = new Promise((resolve, reject) => {
    const answer = (json = {}, bodySeconds = 0) => {
      const body = new Promise((arrive) => setTimeout(arrive, bodySeconds * 1000, JSON.stringify(json)));
      resolve({ ok: true, status: 200, headers: new Map(), text: () => Promise.race([body, aborted]) });
    };
    requests.push({ path: new URL(url).pathname, answer, cut: () => reject(new TypeError('Connection reset')) });
  });
  return Promise.race([answered, aborted]);
}

class SilentSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  send = jest.fn();
  close = jest.fn();
  constructor() {
    sockets.push(this);
  }
}

function outcomeOf(request: Promise<unknown>) {
  const outcome = jest.fn();
  request.then(outcome, ({ code }) => outcome(code));
  return outcome;
}

function openSocket() {
  stops.push(socket.connect('token'));
  sockets[0].onopen!();
  return sockets[0];
}

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  [requests, sockets, stops] = [[], [], []];
  Object.assign(globalThis, { fetch: silentFetch, WebSocket: SilentSocket });
  useSession.setState({ token: 'token', user: { id: 'first' } as never });
  setOnline(true);
});
afterEach(async () => {
  stops.forEach((stop) => stop());
  await pass(120);
  await AsyncStorage.clear();
});

describe('a request', () => {
  const params = { id: 'application' };

  test.each([
    ['a read', 20, () => api.getMe()],
    ['a save, which Submit waits for,', 20, () => api.saveDraft({ params, body: { updatedAt: '' } })],
    ['a write that must not be repeated', 60, () => api.withdrawApplication({ params })],
  ])('that hangs as %s is given up after %i s', async (_, seconds, send) => {
    const outcome = outcomeOf(send());
    await pass(seconds - 1);
    expect(outcome).not.toHaveBeenCalled();
    await pass(1);
    expect(outcome).toHaveBeenCalledWith('no_connection');
    expect(isOnline()).toBe(false);
  });

  test.each([
    [50, { items: [] }],
    [70, 'no_connection'],
  ])('whose reply takes %i s to come in ends as %j', async (bodySeconds, expected) => {
    const outcome = outcomeOf(api.getDirectory());
    await pass(5);
    requests[0].answer({ items: [] }, bodySeconds);
    await pass(bodySeconds);
    expect(outcome).toHaveBeenCalledWith(expected);
  });

  const cutLast = () => (requests.at(-1)!.cut(), pass(0));

  test.each([
    ['a read', () => api.getMe()],
    ['a save', () => api.saveDraft({ params, body: { updatedAt: '' } })],
    ['Submit', () => api.submitApplication({ params })],
  ])('that the line cuts twice still arrives, as %s, and the app stays online', async (_, send) => {
    const outcome = outcomeOf(send());
    await cutLast();
    await cutLast();
    requests[2].answer({ id: 'first' });
    await pass(1);
    expect(outcome).toHaveBeenCalledWith({ id: 'first' });
    expect(isOnline()).toBe(true);
  });

  test('that must not be repeated is sent once when the line cuts it', async () => {
    const outcome = outcomeOf(api.withdrawApplication({ params }));
    await cutLast();
    expect(outcome).toHaveBeenCalledWith('no_connection');
    expect(requests).toHaveLength(1);
  });

  test('that hung through an outage does not take the recovered app offline', async () => {
    const outcome = outcomeOf(api.getMe());
    await pass(5);
    noteSilence();
    noteAnswer();
    await pass(15);
    expect(outcome).toHaveBeenCalledWith('no_connection');
    expect(isOnline()).toBe(true);
  });

  test('gives its reply to nobody once another user has signed in', async () => {
    const outcome = outcomeOf(api.getMembership());
    useSession.setState({ token: 'other', user: { id: 'second' } as never });
    requests[0].answer({ pending: { eduEmail: 'first@metu.edu.tr' } });
    await pass(1);
    expect(outcome).toHaveBeenCalledWith('unexpected');
  });
});

describe('while offline', () => {
  beforeEach(() => {
    stops.push(watchConnection());
    jest
      .mocked(NetInfo.addEventListener)
      .mock.calls.at(-1)![0]({ isConnected: false } as never);
  });

  test('a server that takes 12 s to answer is found, and no hung probe holds up the next', async () => {
    await pass(13);
    expect(requestsTo('/health').length).toBeGreaterThanOrEqual(3);
    expect(isOnline()).toBe(false);
    requests[0].answer();
    await pass(0);
    expect(isOnline()).toBe(true);

    requests = [];
    await pass(60);
    expect(requests).toEqual([]);
  });

  test('coming back to the app asks at once', async () => {
    moveApp('active');
    requests[0].answer();
    await pass(0);
    expect(isOnline()).toBe(true);
  });
});

describe('the socket', () => {
  test('is pinged when quiet, kept while it answers, and replaced when it does not', async () => {
    const first = openSocket();
    await pass(25);
    expect(first.send.mock.calls).toEqual([['{"type":"ping"}']]);
    first.onmessage!({ data: '{"type":"pong"}' });
    await pass(34);
    expect(socket.status()).toBe('open');

    await pass(1);
    expect(socket.status()).toBe('connecting');
    expect(first.close).toHaveBeenCalled();
    await pass(1);
    expect(sockets).toHaveLength(2);
  });

  test('that died while the phone slept is replaced 10 s after the return', async () => {
    openSocket();
    moveApp('background');
    moveApp('active');
    await pass(11);
    expect(sockets).toHaveLength(2);
  });
});

describe('notices', () => {
  const heard = jest.fn();
  const news = () => ({ items: [{ id: 'news', readAt: null, createdAt: new Date().toISOString() }] });
  const asked = () => requestsTo('/me/notices');
  async function listen() {
    heard.mockClear();
    stops.push(localPushChannel.onNotification(heard));
    asked()[0].answer({ items: [] });
    await pass(0);
  }

  test('are polled every 20 s while the socket is down, and each is heard once', async () => {
    await listen();
    for (const count of [2, 3]) {
      await pass(19);
      expect(asked()).toHaveLength(count - 1);
      await pass(1);
      asked()[count - 1].answer(news());
    }
    await pass(1);
    expect(heard.mock.calls).toEqual([[expect.objectContaining({ id: 'news' })]]);
  });

  test('are not polled while the socket is open, and are caught up on return even so', async () => {
    openSocket();
    await listen();
    await pass(24);
    expect(asked()).toHaveLength(1);

    moveApp('active');
    asked()[1].answer(news());
    await pass(1);
    expect(heard).toHaveBeenCalledTimes(1);
  });
});
