import type { Person, TestServer, TestSocket } from '.';

export async function verify(t: TestServer, person: Person, eduEmail: string, nickname = 'Takma Ad') {
  await person.api.startVerification({ body: { eduEmail } });
  return person.try.confirmVerification({ body: { code: await t.mailedCode(eduEmail), nickname } });
}

export async function say(socket: TestSocket, roomId: string, text: string) {
  socket.send({ type: 'message', roomId, text });
  for (;;) {
    const { message } = await socket.next('message');
    if (message.text === text) return message;
  }
}

/** A verified student whose socket, at `url`, has joined General. */
export async function chatMember(t: TestServer, domain = 'ornek.edu.tr', url = t.url) {
  const person = await t.student();
  const eduEmail = person.user.email.replace('example.com', domain);
  await verify(t, person, eduEmail);
  const [general, university] = (await person.api.listRooms()).items.map(({ id }) => id) as [string, string];
  const socket = await t.socket(person, url);
  socket.send({ type: 'join', roomId: general });
  await socket.next('joined');
  return {
    ...person,
    eduEmail,
    general,
    university,
    socket,
    say: (text: string) => say(socket, general, text),
    hear: async () => (await socket.next('message')).message.text,
    history: async () => (await person.api.listMessages({ params: { id: general } })).items.map(({ text }) => text),
  };
}
