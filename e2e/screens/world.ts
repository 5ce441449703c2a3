import { addDays, istanbulDay, istanbulInstant, socketPath, socketProtocol } from '@scholarship/domain';
import type { Demo } from '@scholarship/testing/demo';
import { once } from 'node:events';
import { WebSocket } from 'ws';

export const inDays = (days: number): string => addDays(istanbulDay(Date.now()), days);

async function say(demo: Demo, { token }, roomId: string, text: string) {
  const socket = new WebSocket(demo.url.replace('http', 'ws') + socketPath, [socketProtocol, `bearer.${token}`]);
  await once(socket, 'open');
  const answerTo = async (frame: object) => {
    socket.send(JSON.stringify({ ...frame, roomId }));
    const [answer] = await once(socket, 'message');
    return JSON.parse(String(answer));
  };
  await answerTo({ type: 'join' });
  const { message } = await answerTo({ type: 'message', text });
  socket.close();
  return message;
}

/** A conversation in General, with one report and one block. */
async function chat(demo: Demo) {
  const [member, peer, pest] = [await demo.student(), await demo.student(), await demo.student()];
  await demo.joinChat(member, 'Leylek');
  await demo.joinChat(peer, 'Kırlangıç');
  await demo.joinChat(pest, 'Karga');
  const [general, university] = (await member.api.listRooms()).items.map(({ id }) => ({ id }));
  await say(demo, peer, general.id, 'Transkripti e-Devlet’ten mi aldınız, öğrenci işlerinden mi?');
  await say(demo, member, general.id, 'e-Devlet’ten. Barkodlu PDF yeterli oldu.');
  const advert = await say(demo, pest, general.id, 'Ödev yapılır, uygun fiyat!');
  await say(demo, peer, general.id, 'Teşekkürler!');
  await member.api.createReport({ body: { messageId: advert.id, reason: 'spam' } });
  await member.api.createBlock({ body: { userId: pest.user.id } });
  return { member, peer, general, university };
}

/** A new student with a draft, at a foundation of their own. */
export async function drafting(demo: Demo, fields = {}) {
  const [student, { staff }] = [await demo.student(), await demo.foundation('Deneme Eğitim Vakfı')];
  const period = await demo.period(staff);
  const { id } = await demo.draft(student, period, fields);
  return { student, staff, id, period, form: { foundationId: period.foundationId, periodId: period.id } };
}

/** An invited student whose interview was then moved, and who is asked for a document. */
async function rescheduled(demo: Demo) {
  const [student, { staff }] = [await demo.student(), await demo.foundation('Örnek Kültür Vakfı')];
  const params = { id: (await demo.submitted(student, await demo.period(staff))).id };
  for (const days of [3, 4]) {
    const startsAt = istanbulInstant(inDays(days), '14:00').toISOString();
    await staff.api.setInterview({
      params,
      body: { startsAt, place: 'Çevrim içi', meetingUrl: 'https://example.org' },
    });
  }
  await staff.api.requestDocument({ params, body: { docType: 'residence', reason: 'Adresinizi doğrulayalım.' } });
  return { student, params };
}

/** The demo's sample data and what it lacks. Stops that change anything make their own records. */
export async function buildWorld(demo: Demo) {
  const [newcomer, scholar, staff, moderator] = await Promise.all(
    ['student', 'scholar', 'staff', 'moderator'].map((name) => demo.account(`${name}@example.com`)),
  );
  const own = (await scholar.api.listApplications()).items;
  const received = (await staff.api.listForReview({})).items;
  const idIn = (items) => (status: string) => ({ id: items.find((item) => item.status === status).id });
  return {
    demo,
    newcomer,
    scholar,
    staff,
    moderator,
    own: idIn(own),
    received: idIn(received),
    foundation: await scholar.api.getFoundation({ params: { id: staff.user.foundationId } }),
    bare: await demo.foundation('Yeni Kurulan Vakıf'),
    chat: await chat(demo),
    rescheduled: await rescheduled(demo),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
