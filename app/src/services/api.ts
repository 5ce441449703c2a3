import { routes, type RefusalReply, type RouteInput, type RouteName, type RouteReply } from '@scholarship/domain';
import { useCommonText } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { useNetworkText } from '@/i18n/network';
import { expireSession, useSession } from '@/stores/session';
import { ApiError } from './apiError';
import { apiUrl } from './apiUrl';
import { observeServerTime } from './clock';
import { isOnline, noteAnswer, noteSilence } from './connection';
import { pathOf } from './pathOf';

export { ApiError, apiUrl, pathOf };

/** As safe to send again as a read. They are given up early too, since a hung save would hold Submit back. */
const repeatableWrites: RouteName[] = ['createApplication', 'saveDraft', 'submitApplication'];
const shortWaitMs = 20_000;
const longWaitMs = 60_000;
/** One lost request would otherwise take the app offline, and coming back reloads every screen. */
const mostTries = 3;
const proxyFailures = [502, 503, 504];

export function requestHeaders(token = useSession.getState().token): Record<string, string> {
  return { 'Accept-Language': currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** The error for a request that got no answer. It also marks the app as offline. */
function noConnection(sentAt?: number): ApiError {
  noteSilence(sentAt);
  return new ApiError(0, { code: 'no_connection', message: useCommonText.t('noConnection') });
}

const unexpected = (status: number): ApiError =>
  new ApiError(status, { code: 'unexpected', message: useNetworkText.t('unexpected') });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Turns an answer into its reply, or throws its refusal. `sentHeaders` tells whose session a 401 ends. */
export function readReply<Reply>(status: number, text: string, sentHeaders = requestHeaders()): Reply {
  const json = parseJson(text);
  const succeeded = status >= 200 && status < 300;
  const refusal = json as Partial<RefusalReply> | undefined;
  const serverDown = proxyFailures.includes(status) && (refusal?.code ?? 'unavailable') === 'unavailable';
  const captivePortal = succeeded && text !== '' && json === undefined;
  if (serverDown || captivePortal) throw noConnection();
  noteAnswer();
  if (succeeded) return json as Reply;

  if (status === 401 && sentHeaders.Authorization === requestHeaders().Authorization) expireSession();
  if (refusal?.code && refusal.message) throw new ApiError(status, refusal as RefusalReply);
  if (status === 413) throw new ApiError(status, { code: 'too_large', message: useNetworkText.t('tooLarge') });
  throw unexpected(status);
}

/** Tries again, within the same wait, when the line cuts the request off. Undefined when no answer came. */
async function exchange(
  url: string,
  init: RequestInit,
  waitMs: number,
  tries: number,
): Promise<{ status: number; text: string } | undefined> {
  const abort = new AbortController();
  const giveUp = (): void => abort.abort();
  let timer = setTimeout(giveUp, waitMs);

  async function send(): Promise<{ status: number; text: string }> {
    const sentAt = Date.now();
    const response = await fetch(url, { ...init, signal: abort.signal });
    observeServerTime(Number(response.headers.get('X-Server-Time')), sentAt);
    // The server is there, and a long reply needs time on a slow line.
    clearTimeout(timer);
    timer = setTimeout(giveUp, longWaitMs);
    return { status: response.status, text: await response.text() };
  }

  let answer;
  for (let left = tries; left > 0 && !answer && !abort.signal.aborted; left--)
    answer = await send().catch(() => undefined);
  clearTimeout(timer);
  return answer;
}

export async function request<Name extends RouteName>(
  name: Name,
  input?: RouteInput<Name>,
  token?: string,
): Promise<RouteReply<Name>> {
  const { method } = routes[name];
  const body = (input as { body?: unknown } | undefined)?.body;
  const headers = { ...requestHeaders(token), ...(body !== undefined && { 'Content-Type': 'application/json' }) };
  const repeatable = method === 'GET' || repeatableWrites.includes(name);
  const sender = useSession.getState().user;
  const sentAt = Date.now();

  const answer = await exchange(
    apiUrl + pathOf(name, input),
    { method, headers, body: JSON.stringify(body) },
    repeatable ? shortWaitMs : longWaitMs,
    repeatable && isOnline() ? mostTries : 1,
  );
  if (!answer) throw noConnection(sentAt);
  // Whatever waited for this reply would put it on the next user's screens.
  const { user } = useSession.getState();
  if (sender && user && user.id !== sender.id) throw unexpected(0);
  return readReply(answer.status, answer.text, headers);
}

type Api = {
  [Name in RouteName]: Record<never, never> extends RouteInput<Name>
    ? (input?: RouteInput<Name>) => Promise<RouteReply<Name>>
    : (input: RouteInput<Name>) => Promise<RouteReply<Name>>;
};

export const api = Object.fromEntries(
  (Object.keys(routes) as RouteName[]).map((name) => [name, (input: RouteInput<RouteName>) => request(name, input)]),
) as unknown as Api;
