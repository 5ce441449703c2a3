import { randomUUID } from 'node:crypto';
import { describe, expect, test } from '@jest/globals';
import { sessionEndedCloseCode } from '@scholarship/domain';
import type { BusEvent } from '../src/db/bus';
import { reconnectCloseCode } from '../src/http/connection';
import { startServer } from '../src/server';
import { createClient, eventually, freshConfig, password, postgresUrl, useServer } from './support';
import { openPeriod, submitted } from './support/applications';
import { chatMember } from './support/chat';
import { administer } from './support/config';

const t = useServer({ logLevel: 'silent' });

test('a sign-out reaches the other server’s cache and sockets', async () => {
  const { url } = await t.sibling();
  const student = await t.student();
  await t.as(student, url).api.getMe();
  const socket = await t.socket(student, url);
  await student.api.signOut();
  expect(await socket.closed).toBe(sessionEndedCloseCode);
  expect((await t.as(student, url).try.getMe()).status).toBe(401);
});

test('a notice crosses servers, and one that cannot be read makes the app connect again and catch up', async () => {
  const [other, student, staff] = [await t.sibling(), await t.student(), await t.staff()];
  const params = { id: (await submitted(t, student, await openPeriod(t, staff))).id };
  const socket = await t.socket(student, other.url);
  await staff.api.updateNotes({ params, body: { staffNote: 'Merhaba' } });
  await eventually('the note', async () => (await socket.next('notice')).notice.kind === 'note');

  await t.ctx.bus.publish(t.ctx.db, { type: 'notices', items: [[student.user.id, 'not a UUID']] });
  expect(await socket.closed).toBe(reconnectCloseCode);
});

test('messages and blocks cross servers', async () => {
  const { url } = await t.sibling();
  const [here, there] = [await chatMember(t), await chatMember(t, 'ornek.edu.tr', url)];
  await here.say('across');
  expect(await there.hear()).toBe('across');
  await here.api.createBlock({ body: { userId: there.user.id } });
  await here.say('hidden');
  there.socket.send({ type: 'message', roomId: there.general, text: 'own' });
  expect(await there.hear()).toBe('own');
});

test('throttles are shared', async () => {
  const { email } = (await t.student()).user;
  for (let n = 0; n < 10; n++) await t.guest.try.signIn({ body: { email, password: 'wrong' } });
  expect((await createClient((await t.sibling()).url).try.signIn({ body: { email, password } })).status).toBe(429);
});

test('a bulk action’s notices all arrive, though one notification holds only 8,000 bytes', async () => {
  const items = Array.from({ length: 5000 }, (): [string, string] => [randomUUID(), randomUUID()]);
  const heard: BusEvent[] = [];
  (await t.sibling()).ctx.bus.subscribe((event) => void heard.push(event));
  await t.ctx.db.transaction((tx) => t.ctx.bus.publish(tx, { type: 'notices', items }));
  const arrived = () => heard.flatMap((event) => (event.type === 'notices' ? event.items : []));
  await eventually('every notice', () => arrived().length >= items.length);
  expect(arrived()).toEqual(items);
});

if (postgresUrl) {
  describe('on PostgreSQL', () => {
    test('servers that start together migrate once and agree on one key', async () => {
      const { config, remove } = await freshConfig();
      const servers = await Promise.all([1, 2, 3].map(() => startServer(config)));
      const fingerprints = new Set(servers.map(({ ctx }) => ctx.keys.fingerprint));
      await Promise.all(servers.map(({ stop }) => stop()));
      await remove();
      expect(fingerprints.size).toBe(1);
    });

    test('while the database is away requests get 503, and then everything recovers', async () => {
      const member = await chatMember(t);
      const name = new URL(t.ctx.config.databaseUrl!).pathname.slice(1);
      await administer(`alter database ${name} allow_connections false`);
      await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
      expect(await member.socket.closed).toBe(reconnectCloseCode);
      for (const answer of [await t.guest.try.health(), await member.try.getMe(), await member.try.leaveChat()]) {
        expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      }
      await expect(t.socket(member)).rejects.toThrow('503');

      await administer(`alter database ${name} allow_connections true`);
      await eventually('recovery', async () => (await t.guest.try.health()).status === 200);
      expect((await (await chatMember(t)).say('back')).text).toBe('back');
    });
  });
}
