import { once } from 'node:events';
import { describe, expect, jest, test } from '@jest/globals';
import { limits, socketProtocol } from '@scholarship/domain';
import { WebSocket } from 'ws';
import { eventually, socketUrl, useServer } from './support';
import { chatMember, say } from './support/chat';

const t = useServer();

describe('the handshake', () => {
  test('takes the token from a browser’s subprotocols, and never from the URL', async () => {
    const { token } = await t.student();
    const browser = new WebSocket(socketUrl(t.url), [socketProtocol, `bearer.${token}`]);
    await once(browser, 'open');
    expect(browser.protocol).toBe(socketProtocol);
    await expect(once(new WebSocket(`${socketUrl(t.url)}?token=${token}`), 'open')).rejects.toThrow('401');
  });

  test('lets staff and non-members connect for notices, but not chat', async () => {
    const { general } = await chatMember(t);
    for (const [person, code] of [
      [await t.staff(), 'forbidden'],
      [await t.student(), 'not_member'],
    ] as const) {
      const socket = await t.socket(person);
      socket.send({ type: 'join', roomId: general });
      socket.send({ type: 'message', roomId: general, text: 'hello' });
      socket.send({ type: 'ping' });
      await socket.next('pong');
      expect(socket.frames).toMatchObject([{ code }, { code }]);
    }
  });
});

describe('rooms', () => {
  test('a message shows the nickname and nothing else of its author', async () => {
    const [author, reader] = [await chatMember(t), await chatMember(t)];
    await author.say('<b>Merhaba</b> 👋');
    const frame = await reader.socket.next('message');
    expect(frame.message).toMatchObject({
      authorId: author.user.id,
      authorName: 'Takma Ad',
      text: '<b>Merhaba</b> 👋',
    });
    expect(JSON.stringify(frame)).not.toMatch(/@|Test student/);
  });

  test('another university’s room cannot be joined, read, written to or reported in', async () => {
    const [insider, outsider] = [await chatMember(t, 'bir.edu.tr'), await chatMember(t, 'iki.edu.tr')];
    const roomId = insider.university;
    const { id: messageId } = await say(insider.socket, roomId, 'only for us');
    outsider.socket.send({ type: 'join', roomId });
    outsider.socket.send({ type: 'message', roomId, text: 'let me in' });
    outsider.socket.send({ type: 'report', messageId, reason: 'spam' });
    for (let n = 0; n < 3; n++) expect((await outsider.socket.next('error')).code).toBe('forbidden');
    expect((await outsider.try.listMessages({ params: { id: roomId } })).status).toBe(403);
    await say(insider.socket, roomId, 'still only for us');
    await insider.say('for everyone');
    expect(await outsider.hear()).toBe('for everyone');
  });

  test('a message sent again under its clientId is stored once', async () => {
    const author = await chatMember(t);
    const frame = { type: 'message', roomId: author.general, text: 'once', clientId: 'c1' } as const;
    const again = await t.socket(author);
    author.socket.send(frame);
    again.send(frame);
    const [first, second] = [await author.socket.next('message'), await again.next('message')];
    expect([first.clientId, second]).toEqual(['c1', first]);
    expect((await author.history()).filter((text) => text === 'once')).toHaveLength(1);
  });

  test('joining amid traffic gives every message once and in order, and history pages back', async () => {
    const members = [
      await chatMember(t, 'uc.edu.tr'),
      await chatMember(t, 'uc.edu.tr'),
      await chatMember(t, 'uc.edu.tr'),
    ];
    const reader = await chatMember(t, 'uc.edu.tr');
    const roomId = reader.university;
    for (const { socket } of members)
      for (let n = 0; n < 20; n++) socket.send({ type: 'message', roomId, text: `m${n}` });
    await members[0]!.socket.next('message');
    reader.socket.send({ type: 'join', roomId });
    const heard = (await reader.socket.next('joined')).messages.map(({ position }) => position);
    while (heard.at(-1) !== 60) heard.push((await reader.socket.next('message')).message.position);
    expect(heard).toEqual(heard.map((_, index) => heard[0]! + index));

    reader.socket.send({ type: 'join', roomId });
    const { messages, nextCursor } = await reader.socket.next('joined');
    const older = await reader.api.listMessages({ params: { id: roomId }, query: { cursor: nextCursor } });
    expect([...older.items, ...messages].map(({ position }) => position)).toEqual(
      Array.from({ length: 60 }, (_, n) => n + 1),
    );
    expect(older.nextCursor).toBeNull();
  });

  test('a message costs as many queries with twenty listeners as with one', async () => {
    const author = await chatMember(t);
    const queriesFor = async (text: string) => {
      const prepare = jest.spyOn(Object.getPrototypeOf(t.ctx.db._.session), 'prepareQuery');
      await author.say(text);
      const queries = prepare.mock.calls.filter(([query]) => (query as { sql: string }).sql.includes('chat_'));
      prepare.mockRestore();
      return queries.length;
    };
    const few = await queriesFor('few');
    for (let n = 0; n < 20; n++) await chatMember(t);
    expect([few > 0, await queriesFor('many')]).toEqual([true, few]);
  });

  test('leaving stops the messages on an open socket', async () => {
    const [leaver, other] = [await chatMember(t), await chatMember(t)];
    await leaver.api.leaveChat();
    await other.say('after leaving');
    leaver.socket.send({ type: 'ping' });
    await leaver.socket.next('pong');
    expect(leaver.socket.frames).toEqual([{ type: 'chatChanged' }]);
  });
});

describe('bad frames', () => {
  test('each gets an error, and the socket goes on working', async () => {
    const { socket, general: roomId, say } = await chatMember(t);
    const message = (text: string) => JSON.stringify({ type: 'message', roomId, text });
    const cases = [
      ['{', 'malformed'],
      ['null', 'malformed'],
      ['{"type":"dance"}', 'invalid'],
      [message(' \u0000 '), 'invalid'],
      [message('x'.repeat(limits.chatText + 1)), 'invalid'],
      [message('x'.repeat(limits.frameBytes)), 'too_large'],
    ] as const;
    for (const [frame, code] of cases) {
      socket.raw.send(frame);
      expect((await socket.next('error')).code).toBe(code);
    }
    expect((await say('🎓'.repeat(limits.chatText / 2))).text).toHaveLength(limits.chatText);
    socket.raw.send('x'.repeat(2 * limits.jsonBytes));
    expect(await socket.closed).toBe(1009);
  });

  test('a flood stops at the limit and does not silence others', async () => {
    const [flooder, other] = [await chatMember(t), await chatMember(t)];
    for (let n = 0; n < 45; n++) flooder.socket.send({ type: 'message', roomId: flooder.university, text: 'flood' });
    await eventually('every answer', () => flooder.socket.frames.length === 45);
    const errors = flooder.socket.frames.filter((frame) => frame.type === 'error');
    expect(errors).toHaveLength(45 - limits.chatMessagesPerMinute);
    expect(errors[0]).toMatchObject({ code: 'too_many', message: expect.stringContaining('30 messages') });
    expect((await other.say('calm')).text).toBe('calm');
  });
});

describe('blocks and reports', () => {
  test('Acceptance 12: after A blocks B, neither sees the other, live or in history', async () => {
    const [a, b, c] = [await chatMember(t), await chatMember(t), await chatMember(t)];
    a.socket.send({ type: 'block', userId: b.user.id });
    await a.socket.next('blocked');
    await a.say('from a');
    b.socket.send({ type: 'message', roomId: b.general, text: 'from b' });
    expect([await b.hear(), await c.hear(), await c.hear()]).toEqual(['from b', 'from a', 'from b']);
    await c.say('from c');
    expect(await a.hear()).toBe('from c');
    expect((await a.history()).slice(-2)).toEqual(['from a', 'from c']);
    expect(await b.history()).not.toContain('from a');

    expect((await a.api.listBlocks()).items).toMatchObject([{ blockedId: b.user.id, blockedName: 'Takma Ad' }]);
    await b.api.deleteBlock({ params: { id: a.user.id } });
    expect(await b.history()).not.toContain('from a');
    await a.api.deleteBlock({ params: { id: b.user.id } });
    expect(await b.history()).toContain('from a');
    expect((await a.try.createBlock({ body: { userId: a.user.id } })).status).toBe(422);
  });

  test('a report hides the message for its reporter, and reaches moderators with its context', async () => {
    const [author, reporter, moderator] = [await chatMember(t), await chatMember(t), await t.moderator()];
    const said = [];
    for (const text of ['a', 'b', 'c', 'd', 'reported', 'e']) said.push(await author.say(text));
    const messageId = said[4]!.id;
    for (let n = 0; n < 2; n++) await reporter.api.createReport({ body: { messageId, reason: 'spam' } });
    expect((await reporter.socket.next('removed')).messageId).toBe(messageId);
    expect(await reporter.history()).not.toContain('reported');

    const { items } = await moderator.api.listReports();
    expect(items.map(({ context }) => context.map(({ text }) => text))).toEqual([['b', 'c', 'd', 'reported', 'e']]);
    const resolve = (action: string) => moderator.try.resolveReport({ params: { id: items[0]!.id }, body: { action } });
    expect((await resolve('dismiss')).body.state).toBe('dismissed');
    expect((await resolve('remove')).body.code).toBe('report_closed');
    expect(await author.history()).toContain('reported');
  });

  test.each(['remove', 'suspend'])('%s takes effect on open sockets and closes the other reports', async (action) => {
    const [author, first, second, reader] = [
      await chatMember(t),
      await chatMember(t),
      await chatMember(t),
      await chatMember(t),
    ];
    const moderator = await t.moderator();
    const body = { messageId: (await author.say('offensive')).id, reason: 'harassment' };
    const { id } = await first.api.createReport({ body });
    await second.api.createReport({ body });
    await moderator.api.resolveReport({ params: { id }, body: { action } });
    expect((await reader.socket.next('removed')).messageId).toBe(body.messageId);
    expect(await reader.history()).not.toContain('offensive');
    expect((await moderator.api.listReports()).items).toEqual([]);

    author.socket.send({ type: 'message', roomId: author.general, text: 'again' });
    const answer = await author.socket.next(action === 'suspend' ? 'error' : 'message');
    expect(answer).toMatchObject(action === 'suspend' ? { code: 'suspended' } : { message: { text: 'again' } });
  });
});
