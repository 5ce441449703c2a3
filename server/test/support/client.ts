import type { RouteInput, RouteName, RouteReply } from '@scholarship/domain';
import { ask, perRoute, replyOf, type Answer as TypedAnswer, type Input } from '../../src/demo/client';

export type Answer = TypedAnswer<any>;

export interface Client {
  /** Gives the reply, and throws on a refusal. */
  api: { [Name in RouteName]: (input?: RouteInput<Name> | Input) => Promise<RouteReply<Name>> };
  /** Gives the answer, whatever its status. */
  try: Record<RouteName, (input?: Input) => Promise<Answer>>;
}

export const createClient = (url: string, token?: string): Client => ({
  try: perRoute((name) => (input) => ask(url, token, name, input)),
  api: perRoute((name) => async (input?: Input) => replyOf(name, await ask(url, token, name, input))) as Client['api'],
});
