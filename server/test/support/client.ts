import { routes, type RouteInput, type RouteName, type RouteReply } from '@scholarship/domain';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when JSON, otherwise a Buffer. */
  body: any;
}

export interface LooseInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  /** Sent as JSON, unless it is FormData or already a string. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Client {
  /** Gives the reply, and throws on a refusal. */
  api: { [Name in RouteName]: (input?: RouteInput<Name> | LooseInput) => Promise<RouteReply<Name>> };
  /** Gives the answer, whatever its status. */
  try: Record<RouteName, (input?: LooseInput) => Promise<Answer>>;
}

async function send(url: string, token: string | undefined, name: RouteName, input: LooseInput = {}): Promise<Answer> {
  const { method, path } = routes[name];
  const target = new URL(
    path.replace(/:(\w+)/g, (_, param: string) => input.params?.[param] ?? ''),
    url,
  );
  for (const [key, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined && value !== null) target.searchParams.set(key, String(value));
  }
  const { body } = input;
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(target, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...input.headers,
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as string | FormData | undefined),
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const repliedJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: repliedJson ? JSON.parse(bytes.toString()) : bytes,
  };
}

const perRoute = <Value>(make: (name: RouteName) => Value) =>
  Object.fromEntries((Object.keys(routes) as RouteName[]).map((name) => [name, make(name)])) as Record<
    RouteName,
    Value
  >;

export const createClient = (url: string, token?: string): Client => ({
  try: perRoute((name) => (input?: LooseInput) => send(url, token, name, input)),
  api: perRoute((name) => async (input?: LooseInput) => {
    const { status, body } = await send(url, token, name, input);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }) as Client['api'],
});
