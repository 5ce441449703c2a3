import type { Language, Role, RouteBody, RouteName, RouteParams, RouteQuery, RouteReply } from '@scholarship/domain';
import type { Request, Response } from 'express';
import type { Json } from './json';

export interface Actor {
  id: string;
  role: Role;
  foundationId: string | null;
  sessionId: string;
}

export interface Call<Name extends RouteName> {
  /** Absent on public routes. */
  actor: Actor;
  params: RouteParams<Name>;
  query: RouteQuery<Name>;
  body: RouteBody<Name>;
  language: Language;
  req: Request;
  res: Response;
}

/** A handler that answers through `res` returns nothing, and must have sent its headers by then. */
export type Handler<Name extends RouteName> = (
  call: Call<Name>,
) => Promise<RouteReply<Name> | Json<RouteReply<Name>> | void>;
export type Handlers = { [Name in RouteName]?: Handler<Name> };
