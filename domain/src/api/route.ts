import type { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RouteSchemas {
  body?: z.ZodType;
  query?: z.ZodType;
}

export interface Route<Reply = unknown, Path extends string = string, Schemas extends RouteSchemas = RouteSchemas> {
  method: Method;
  path: Path;
  schemas: Schemas;
  /** Never set: it carries the reply's type. */
  reply?: Reply;
}

/** Declares a route: `route<Reply>()('POST', '/things/:id', { body })`. */
export const route =
  <Reply = void>() =>
  <Path extends string, Schemas extends RouteSchemas = Record<never, never>>(
    method: Method,
    path: Path,
    schemas = {} as Schemas,
  ): Route<Reply, Path, Schemas> => ({ method, path, schemas });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Problem {
  field: string;
  message: string;
}

export interface RefusalReply {
  code: string;
  message: string;
  problems?: Problem[];
  applicationId?: string;
}

/** An absolute URL that needs no header. */
export interface SignedLink {
  url: string;
  expiresAt: string;
}
