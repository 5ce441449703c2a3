import { faultsOf, fields, limits, routes, type Route, type RouteName } from '@scholarship/domain';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import type * as z from 'zod';
import { bearerToken } from '../accounts/sessions';
import type { Context } from '../context';
import { access, assertAllowed } from './access';
import { isFarTooLarge, languageOf } from './client';
import { tooLarge } from './failure';
import type { Call, Handlers } from './handler';
import { toJson } from './json';
import { invalid, malformed, notFound } from './refusal';

type AnyHandler = (call: Record<keyof Call<RouteName>, unknown>) => Promise<unknown>;

const parseJson = express.json({ limit: limits.jsonBytes, type: () => true });

function readJson(req: Request, res: Response): Promise<unknown> {
  if (isFarTooLarge(req)) throw tooLarge(limits.jsonBytes);
  return new Promise((resolve, reject) =>
    parseJson(req, res, (error?: unknown) => {
      if (error || Array.isArray(req.body)) reject(error ?? malformed());
      else resolve(req.body ?? {});
    }),
  );
}

function validated(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (!result.success) throw invalid(faultsOf(result.error));
  return result.data;
}

/** Every parameter but a token is an id, and one that is not a UUID names nothing. */
function readParams({ params }: Request): Request['params'] {
  for (const name of Object.keys(params)) {
    if (name === 'token') continue;
    const id = fields.id.safeParse(params[name]);
    if (!id.success) throw notFound();
    params[name] = id.data;
  }
  return params;
}

/** The order matters: nothing of a request is read before its caller is known to be allowed. */
function serve(ctx: Context, name: RouteName, { schemas }: Route, handler: AnyHandler): RequestHandler {
  const isPublic = access[name] === 'public';
  return async (req, res) => {
    const actor = isPublic ? undefined : await ctx.sessions.authenticate(bearerToken(req.headers.authorization));
    if (actor) assertAllowed(actor, name);
    const params = readParams(req);
    const query = schemas.query && validated(schemas.query, req.query);
    const body = schemas.body && validated(schemas.body, await readJson(req, res));
    const reply = await handler({ actor, params, query, body, language: languageOf(req), req, res });
    if (res.headersSent) return;
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    const json = toJson(reply ?? {});
    res.setHeader('Content-Length', json.length);
    res.end(json);
  };
}

/** Mounts every declared route that has a handler. */
export function mountApi(app: Express, ctx: Context, handlers: Handlers): void {
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handler = handlers[name] as AnyHandler | undefined;
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    if (handler) app[method](route.path, serve(ctx, name, route, handler));
  }
}
