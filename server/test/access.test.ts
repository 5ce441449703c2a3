import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { roles, routes, type RouteName } from '@scholarship/domain';
import { allHandlers } from '../src/handlers';
import { access } from '../src/http/access';
import { useServer } from './support';

const t = useServer();
const names = Object.keys(routes) as RouteName[];
const unknown = () => ({ id: randomUUID(), requestId: randomUUID(), token: 'unknown' });

test('every route has an access rule and a handler, and nothing else does', () => {
  expect(Object.keys(access).sort()).toEqual([...names].sort());
  expect(Object.keys(allHandlers(t.ctx)).sort()).toEqual([...names].sort());
});

test('only signing in, invites, logos and signed links are public', () => {
  const open = names.filter((name) => access[name] === 'public').map((name) => routes[name].path);
  expect(open.filter((path) => !/^\/auth\/|\/:token$/.test(path)).sort()).toEqual(['/foundations/:id/logo', '/health']);
});

test('staff reach no chat route, and moderators no application', () => {
  const reachedBy = (role: string) =>
    names
      .filter((name) => access[name] !== 'public' && access[name].includes(role as never))
      .map((name) => routes[name].path);
  expect(reachedBy('staff').filter((path) => /^\/(chat|reports|blocks)/.test(path))).toEqual([]);
  expect(reachedBy('moderator').filter((path) => /^\/(applications|documents|interviews)/.test(path))).toEqual([]);
});

describe.each(names)('%s', (name) => {
  const rule = access[name];

  test('is open to its roles alone', async () => {
    const { status } = await t.guest.try[name]({ params: unknown() });
    expect(status === 401).toBe(rule !== 'public');
    for (const role of rule === 'public' ? [] : roles) {
      const caller = await t[role]();
      const answer = await caller.try[name]({ params: { ...unknown(), id: caller.user.foundationId ?? randomUUID() } });
      expect({ role, refused: answer.body.code === 'forbidden' }).toEqual({ role, refused: !rule.includes(role) });
      expect(answer.status).toBeLessThan(500);
    }
  });
});

describe('bad input', () => {
  const odd = ['\u0000', '\ud800', '', ' ', 'x'.repeat(30_000), -1, 1e308, null, true, [], [null], {}, '9999-99-99'];
  const callers = {} as Record<string, typeof t.guest>;
  beforeAll(async () => {
    for (const role of roles) callers[role] = await t[role]();
  });

  const keysOf = (schema: unknown) => Object.keys((schema as { shape?: object } | undefined)?.shape ?? {});
  const withInput = names.filter((name) => Object.keys(routes[name].schemas).length > 0);

  test.each(withInput)('never makes %s fail', async (name) => {
    const rule = access[name];
    const caller = rule === 'public' ? t.guest : callers[rule[0]!]!;
    const schemas: { body?: unknown; query?: unknown } = routes[name].schemas;
    for (const value of odd) {
      const body = schemas.body && Object.fromEntries(keysOf(schemas.body).map((key) => [key, value]));
      const queries = schemas.query
        ? keysOf(schemas.query).map((key) => ({ [key]: String(value).slice(0, 3000) }))
        : [{}];
      for (const query of queries) {
        const { status } = await caller.try[name]({ params: unknown(), body, query });
        expect({ query, failed: status >= 500 }).toEqual({ query, failed: false });
      }
    }
  });
});
