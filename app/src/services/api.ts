import { routes, type RefusalReply, type RouteInput, type RouteName, type RouteReply } from '@scholarship/domain';
import { useCommonText } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { useNetworkText } from '@/i18n/network';
import { expireSession, useSession } from '@/stores/session';
import { ApiError } from './apiError';
import { apiUrl } from './apiUrl';
import { observeServerTime } from './clock';
import { noteAnswer, noteSilence } from './connection';
import { pathOf } from './pathOf';

export { ApiError, apiUrl, pathOf };

const readTimeoutMs = 20_000;
const writeTimeoutMs = 60_000;
const proxyFailures = [502, 503, 504];

export function requestHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return { 'Accept-Language': currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }) };
}

/** The error for a request that got no answer. It also marks the app as offline. */
export function noConnection(): ApiError {
  noteSilence();
  return new ApiError(0, { code: 'no_connection', message: useCommonText.t('noConnection') });
}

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
  throw new ApiError(status, { code: 'unexpected', message: useNetworkText.t('unexpected') });
}

export async function request<Name extends RouteName>(name: Name, input?: RouteInput<Name>): Promise<RouteReply<Name>> {
  const { method } = routes[name];
  const body = (input as { body?: unknown } | undefined)?.body;
  const headers = { ...requestHeaders(), ...(body !== undefined && { 'Content-Type': 'application/json' }) };
  const url = apiUrl + pathOf(name, input);
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), method === 'GET' ? readTimeoutMs : writeTimeoutMs);
  const sentAt = Date.now();

  let response: Response;
  let text: string;
  try {
    response = await fetch(url, { method, headers, body: JSON.stringify(body), signal: abort.signal });
    observeServerTime(Number(response.headers.get('X-Server-Time')), sentAt);
    text = await response.text();
  } catch {
    throw noConnection();
  } finally {
    clearTimeout(timer);
  }
  return readReply(response.status, text, headers);
}

type Api = {
  [Name in RouteName]: Record<never, never> extends RouteInput<Name>
    ? (input?: RouteInput<Name>) => Promise<RouteReply<Name>>
    : (input: RouteInput<Name>) => Promise<RouteReply<Name>>;
};

export const api = Object.fromEntries(
  (Object.keys(routes) as RouteName[]).map((name) => [name, (input: RouteInput<RouteName>) => request(name, input)]),
) as unknown as Api;
