import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { applicationRoutes } from './applications';
import { chatRoutes } from './chat';
import { documentRoutes } from './documents';
import { foundationRoutes } from './foundations';
import { interviewRoutes } from './interviews';
import { noticeRoutes } from './notices';
import { paymentRoutes } from './payments';

export * from './accounts';
export * from './applications';
export * from './chat';
export * from './documents';
export * from './fields';
export * from './foundations';
export * from './interviews';
export * from './notices';
export * from './payments';
export * from './problems';
export * from './route';
export type { Seen } from './seen';

/** Every route, in matching order: a fixed path comes before a pattern that would take it. */
export const routes = {
  ...applicationRoutes,
  ...foundationRoutes,
  ...accountRoutes,
  ...documentRoutes,
  ...interviewRoutes,
  ...paymentRoutes,
  ...noticeRoutes,
  ...chatRoutes,
};

type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteReply<Name extends RouteName> = Required<Routes[Name]>['reply'];

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Param}/${infer Tail}`
    ? Param | ParamNames<Tail>
    : Rest
  : never;
type Schema<Name extends RouteName, Part extends string> =
  Routes[Name]['schemas'] extends Record<Part, infer Found> ? Found : never;

export type RouteParams<Name extends RouteName> = Record<ParamNames<Routes[Name]['path']>, string>;
/** The body and query as a handler gets them, after their schemas have read them. */
export type RouteBody<Name extends RouteName> = z.output<Schema<Name, 'body'>>;
export type RouteQuery<Name extends RouteName> = z.output<Schema<Name, 'query'>>;

/** What a client sends. */
export type RouteInput<Name extends RouteName> = ([ParamNames<Routes[Name]['path']>] extends [never]
  ? { params?: undefined }
  : { params: RouteParams<Name> }) &
  ([Schema<Name, 'body'>] extends [never] ? { body?: undefined } : { body: z.input<Schema<Name, 'body'>> }) &
  ([Schema<Name, 'query'>] extends [never] ? { query?: undefined } : { query?: z.input<Schema<Name, 'query'>> });
